import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { IconButton } from '@/ui/IconButton';
import { PillButton } from '@/ui/PillButton';
import { useIsCompact } from '@/ui/useIsCompact';

import type { ContactFormValues } from './contactForm';

interface NumberFieldProps {
  control: Control<ContactFormValues>;
  index: number;
  label: string;
  onEditLabel: () => void;
  onRemove?: () => void;
}

export function NumberField({
  control,
  index,
  label,
  onEditLabel,
  onRemove,
}: NumberFieldProps): ReactElement {
  const isStacked = useIsCompact();
  const Container = isStacked ? Column : Row;
  const position = index + 1;
  return (
    <Container gap={isStacked ? undefined : 'sm'} align={isStacked ? 'stretch' : 'flex-start'}>
      <Column flex={!isStacked}>
        <FormTextField
          control={control}
          name={`numbers.${index}.e164`}
          label={`Phone number ${position}`}
          hideLabel
          placeholder="Phone number"
          keyboardType="phone-pad"
          autoComplete="off"
        />
      </Column>
      <Row justify="space-between" style={styles.controls}>
        <Column style={styles.label}>
          <PillButton
            label={label}
            aria-label={`Label of number ${position}: ${label}`}
            onPress={onEditLabel}
          />
        </Column>
        {onRemove && (
          <IconButton
            icon={MinusCircleIcon}
            label={`Remove number ${position}`}
            variant="plain"
            tone="danger"
            onPress={onRemove}
          />
        )}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 92 }, controls: { minHeight: 48 } });
