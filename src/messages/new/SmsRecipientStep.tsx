import type { ReactElement } from 'react';

import { ContactPicker } from '@/contacts/ContactPicker';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { useAndroidBack } from '@/ui/useAndroidBack';

interface SmsRecipientStepProps {
  lineLabel: string;
  isOpening: boolean;
  onSelect: (toNumber: string) => void;
  onBack: () => void;
}

export function SmsRecipientStep(props: SmsRecipientStepProps): ReactElement {
  const { lineLabel, isOpening, onSelect, onBack } = props;
  useAndroidBack(onBack);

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
