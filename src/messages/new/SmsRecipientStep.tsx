import { type ReactElement, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { ContactPicker } from '@/contacts/ContactPicker';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

interface SmsRecipientStepProps {
  lineLabel: string;
  isOpening: boolean;
  onSelect: (toNumber: string) => void;
  onBack: () => void;
}

export function SmsRecipientStep(props: SmsRecipientStepProps): ReactElement {
  const { lineLabel, isOpening, onSelect, onBack } = props;
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Page
      title="New SMS"
      subtitle={`From ${lineLabel}`}
      action={
        <Text variant="secondary" color="muted">
          {isOpening ? 'Opening…' : 'Step 2 of 2'}
        </Text>
      }
      onBack={onBack}
      scroll={false}
    >
      <ContactPicker scope="textable" onSelect={({ number }) => onSelect(number)} />
    </Page>
  );
}
