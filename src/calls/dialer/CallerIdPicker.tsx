import { BuildingOfficeIcon } from 'phosphor-react-native/src/icons/BuildingOffice';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { type ReactElement, useState } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { Chip } from '@/ui/Chip';
import { Column } from '@/ui/Flex';
import { PillButton } from '@/ui/PillButton';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

interface CallerIdPickerProps {
  callerId: string | undefined;
  onChange: (callerId: string) => void;
}

export function CallerIdPicker({ callerId, onChange }: CallerIdPickerProps): ReactElement {
  const { businessNumbers, company, numbers } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = useIsCompact();
  const lines = businessNumbers.flatMap((e164) => numbers.filter((line) => line.e164 === e164));
  const selectedLine = lines.find(({ e164 }) => e164 === callerId);

  if (!selectedLine) {
    return (
      <Text variant="secondary" color="muted" align="center">
        You can call extensions. Ask your administrator for a business number to call outside.
      </Text>
    );
  }

  const lineText = `${selectedLine.label} · ${formatPhoneNumber(selectedLine.e164, company.region)}`;
  return (
    <>
      <PillButton
        aria-label={`Calling from ${lineText}`}
        prefix={isCompact ? 'From' : 'Calling from'}
        label={lineText}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Calling from"
        subtitle="People see this number, never your mobile."
        padded={false}
      >
        <Column role="radiogroup" aria-label="Business numbers">
          {lines.map(({ e164, label, isPrimary }) => (
            <SelectRow
              key={e164}
              icon={isPrimary ? BuildingOfficeIcon : PhoneIcon}
              title={label}
              titleAccessory={isPrimary && <Chip label="Primary" />}
              subtitle={formatPhoneNumber(e164, company.region)}
              selected={e164 === callerId}
              onPress={() => {
                onChange(e164);
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
