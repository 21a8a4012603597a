import type { ReactElement } from 'react';

import { ContactPicker } from '@/contacts/ContactPicker';
import { Page } from '@/ui/Page';
import { useCloseScreen } from '@/ui/useCloseScreen';

import { addParticipant } from '../actions/controlCall';
import { MAX_PARTY_COUNT } from '../state/selectors';
import { usePendingAction } from '../usePendingAction';
import { usePickerCall } from './usePickerCall';

export function AddParticipantScreen(): ReactElement | null {
  const call = usePickerCall();
  const { runAction } = usePendingAction();
  const closeScreen = useCloseScreen();
  if (!call) return null;

  const addNumber = (number: string) =>
    runAction(async () => {
      if (await addParticipant(call.id, number)) closeScreen();
    });

  return (
    <Page
      title="Add to call"
      subtitle={`${call.participants.length} of ${MAX_PARTY_COUNT} parties`}
      scroll={false}
    >
      <ContactPicker scope="dialable" onSelect={({ number }) => addNumber(number)} />
    </Page>
  );
}
