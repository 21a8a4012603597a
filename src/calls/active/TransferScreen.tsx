import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { PhoneTransferIcon } from 'phosphor-react-native/src/icons/PhoneTransfer';
import { type ReactElement, useState } from 'react';

import { ContactPicker } from '@/contacts/ContactPicker';
import { useRemoteParty } from '@/contacts/names';
import { useQueueTargets } from '@/queues/useQueueTargets';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { Page } from '@/ui/Page';
import { Sheet } from '@/ui/Sheet';
import { useCloseScreen } from '@/ui/useCloseScreen';

import { transferCall, type TransferMode } from '../actions/controlCall';
import type { Call } from '../state/callStore';
import { useCallParty } from '../useCallParty';
import { usePendingAction } from '../usePendingAction';
import { usePickerCall } from './usePickerCall';

export function TransferScreen(): ReactElement | null {
  const call = usePickerCall();
  return call ? <TransferPage call={call} /> : null;
}

function TransferPage({ call }: { call: Call }): ReactElement {
  const caller = useCallParty(call);
  const [selection, setSelection] = useState({ number: '', name: null as string | null });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const target = useRemoteParty(selection.number, selection.name);
  const queueTargets = useQueueTargets();
  const { runAction } = usePendingAction();
  const closeScreen = useCloseScreen();

  async function submitTransfer(mode: TransferMode): Promise<void> {
    setIsSheetOpen(false);
    const isAccepted = await transferCall(call.id, selection.number, mode);
    // A blind transfer ends the call, which closes this screen.
    if (isAccepted && mode === 'attended') closeScreen();
  }

  return (
    <Page title="Transfer to" subtitle={`${caller.title} is still on the line`} scroll={false}>
      <ContactPicker
        scope="dialable"
        pinnedTargets={queueTargets}
        onSelect={(selectedTarget) => {
          setSelection(selectedTarget);
          setIsSheetOpen(true);
        }}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`Transfer to ${target.title}`}
        subtitle={target.name ? target.detail : undefined}
      >
        <MenuGroup>
          <MenuRow
            icon={ChatsCircleIcon}
            label="Attended"
            description={`Talk first, while ${caller.shortTitle} waits on hold.`}
            onPress={() => runAction(() => submitTransfer('attended'))}
          />
          <MenuRow
            icon={PhoneTransferIcon}
            label="Blind"
            description={`Connect ${caller.shortTitle} now and end your call.`}
            onPress={() => runAction(() => submitTransfer('blind'))}
          />
        </MenuGroup>
      </Sheet>
    </Page>
  );
}
