import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactElement } from 'react';

import { formatTimer } from '@/format/duration';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { resumeCall } from '../actions/controlCall';
import type { Call } from '../state/callStore';
import { useCallParty } from '../useCallParty';
import { useElapsedSec } from '../useElapsedSec';
import { usePendingAction } from '../usePendingAction';

/** The user's other call. It offers Swap unless it is waiting for a transfer. */
export function HeldCallCard({ call }: { call: Call }): ReactElement {
  const { title, name, isGroup } = useCallParty(call);
  const { isPending, runAction } = usePendingAction();
  const holdLabel = `On hold ${formatTimer(useElapsedSec(call.heldAt))}`;
  const isTransferring = call.state === 'transferring';
  const hasLargeText = useHasLargeText();
  const hasChip = !useIsCompact() && isTransferring;

  return (
    <Card role="group" aria-label="Held call">
      <Row gap="md">
        {!hasLargeText && <Avatar name={name} group={isGroup} size={44} />}
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" color={hasChip ? 'muted' : 'warning'} tabular>
            {hasChip ? 'Hearing hold music' : holdLabel}
          </Text>
        </Column>
        {hasChip && <Chip tone="warning" icon={PauseIcon} label={holdLabel} />}
        {!isTransferring && (
          <Button
            haptic
            label="Swap"
            size="small"
            icon={ArrowsDownUpIcon}
            loading={isPending}
            onPress={() => runAction(() => resumeCall(call.id))}
          />
        )}
      </Row>
    </Card>
  );
}
