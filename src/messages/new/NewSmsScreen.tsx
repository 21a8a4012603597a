import { useLocalSearchParams } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { type ReactElement, useState } from 'react';

import { useApiMutation } from '@/api/useApiMutation';
import { useCurrentUser } from '@/auth/currentUser';
import { useRemoteParty } from '@/contacts/names';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

import { getListedThreads } from '../threadQueries';
import { openSms, useShowThread } from './openThread';
import { listSmsNumbers } from './smsNumbers';
import { SmsNumberPicker } from './SmsNumberPicker';
import { SmsRecipientStep } from './SmsRecipientStep';

export function NewSmsScreen(): ReactElement {
  const { to } = useLocalSearchParams<{ to?: string }>();
  const recipient = useRemoteParty(to ?? '');
  // A person who has been texted before keeps hearing from the same number.
  const [lastUsedNumber] = useState(
    () => getListedThreads().find(({ toNumber }) => toNumber === to)?.fromNumber,
  );
  const numbers = listSmsNumbers(useCurrentUser(), lastUsedNumber);
  const [chosenNumber, setChosenNumber] = useState<string>();
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  const line = numbers.find(({ e164 }) => e164 === chosenNumber) ?? numbers[0];
  const opening = useApiMutation({
    mutationFn: (pair: [from: string, to: string]) => openSms(...pair),
    onSuccess: useShowThread(),
  });

  if (!line) {
    return (
      <Page title="New SMS" backIcon="close" scroll={false}>
        <EmptyState
          icon={ChatTextIcon}
          title="No SMS numbers"
          message="Ask your administrator for a business number that can send texts."
        />
      </Page>
    );
  }
  const openThread = (toNumber: string) => opening.mutate([line.e164, toNumber]);
  if (isChoosingRecipient) {
    const showNumbers = () => setIsChoosingRecipient(false);
    return (
      <SmsRecipientStep
        lineLabel={line.label}
        isOpening={opening.isPending}
        onSelect={openThread}
        onBack={showNumbers}
      />
    );
  }
  return (
    <Page
      title="New SMS"
      subtitle={to && `To ${recipient.title}`}
      action={
        !to && (
          <Text variant="secondary" color="muted">
            Step 1 of 2
          </Text>
        )
      }
      backIcon="close"
      scroll={false}
      footer={
        <Button
          label={to ? 'Next: write message' : 'Next: choose recipient'}
          loading={opening.isPending}
          onPress={() => (to ? openThread(to) : setIsChoosingRecipient(true))}
        />
      }
    >
      <SmsNumberPicker numbers={numbers} selectedNumber={line.e164} onSelect={setChosenNumber} />
    </Page>
  );
}
