import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { type ReactElement, useState } from 'react';

import { useElapsedSec } from '@/calls/useElapsedSec';
import { formatDuration } from '@/format/duration';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useIsCompact } from '@/ui/useIsCompact';

import { useSetStatus } from './mutations';
import { type AgentState, type AgentStatus, STATE_LABELS } from './queueList';
import { getReasonIcon, ReasonSheet } from './ReasonSheet';
import { useIsOnCall } from './useIsOnCall';
import { WrapUpCard } from './WrapUpCard';

const STATE_OPTIONS = [
  { value: 'ready', label: STATE_LABELS.ready, icon: CheckCircleIcon },
  { value: 'notReady', label: STATE_LABELS.notReady, icon: MinusCircleIcon },
  { value: 'wrapUp', label: STATE_LABELS.wrapUp, icon: NotePencilIcon },
] as const;
const COMPACT_STATE_OPTIONS = STATE_OPTIONS.map(({ icon, ...option }) => option);

function getHint({ state, signedInQueueIds }: AgentStatus, isOnCall: boolean): string | undefined {
  if (signedInQueueIds.length === 0) return 'Sign in to a queue to start taking its calls.';
  if (state === 'ready' && isOnCall)
    return 'You won’t get another queue call until this call ends.';
  if (state === 'ready') return 'You’ll get calls from the queues you’re signed in to.';
  if (state === 'notReady') return 'You won’t get queue calls. Direct calls still ring.';
  return undefined;
}

function describeDuration({ state, signedInQueueIds }: AgentStatus, elapsedSec: number): string {
  if (signedInQueueIds.length === 0) return 'Signed out';
  const minuteCount = Math.floor(elapsedSec / 60);
  const duration = minuteCount > 0 ? `for ${formatDuration(minuteCount * 60)}` : 'just now';
  return `${STATE_LABELS[state]} ${duration}`;
}

export function StatusSection({ status }: { status: AgentStatus }): ReactElement {
  const isCompact = useIsCompact();
  const isOnCall = useIsOnCall();
  const elapsedSec = useElapsedSec(status.stateChangedAt);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending, variables } = useSetStatus();

  function selectState(state: AgentState): void {
    if (state === 'notReady') setIsSheetOpen(true);
    else mutate({ state });
  }

  function selectReason(reason: string): void {
    setIsSheetOpen(false);
    mutate({ state: 'notReady', reason });
  }

  return (
    <Section
      title="My status"
      detail={status.wrapUpEndsAt ? undefined : describeDuration(status, elapsedSec)}
      footer={getHint(status, isOnCall)}
    >
      <SegmentedControl
        label="My status"
        options={isCompact ? COMPACT_STATE_OPTIONS : STATE_OPTIONS}
        value={isPending ? variables.state : status.state}
        onChange={selectState}
      />
      {status.reason ? (
        <MenuGroup>
          <MenuRow
            icon={getReasonIcon(status.reason)}
            label={status.reason}
            value="Reason"
            onPress={() => setIsSheetOpen(true)}
          />
        </MenuGroup>
      ) : null}
      {status.wrapUpEndsAt ? (
        <WrapUpCard endsAt={status.wrapUpEndsAt} onEnd={() => selectState('ready')} />
      ) : null}
      <ReasonSheet
        isOpen={isSheetOpen}
        selectedReason={status.reason}
        onSelect={selectReason}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
