import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { IconButton } from '@/ui/IconButton';
import { PillButton } from '@/ui/PillButton';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import {
  type ContactFormValues,
  getNextLabel,
  MAX_NUMBER_COUNT,
  NUMBER_LABELS,
} from './contactForm';

export function NumberFields({ form }: { form: UseFormReturn<ContactFormValues> }): ReactElement {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'numbers' });
  const numbers = useWatch({ control, name: 'numbers' });
  const [labelIndex, setLabelIndex] = useState<number | null>(null);

  function selectLabel(label: string) {
    if (labelIndex !== null)
      form.setValue(`numbers.${labelIndex}.label`, label, { shouldDirty: true });
    setLabelIndex(null);
  }

  return (
    <Column gap="sm">
      <Text variant="secondaryStrong" color="muted">
        Phone numbers
      </Text>
      {fields.map((field, index) => {
        const { label } = numbers[index] ?? field;
        return (
          <Row key={field.id} gap="xs" align="flex-start">
            <Column flex>
              <FormTextField
                control={control}
                name={`numbers.${index}.e164`}
                label={`Phone number ${index + 1}`}
                hideLabel
                placeholder="Phone number"
                keyboardType="phone-pad"
                autoComplete="off"
              />
            </Column>
            <Row gap="xs" style={styles.controls}>
              <PillButton
                label={label}
                aria-label={`Label of number ${index + 1}: ${label}`}
                onPress={() => setLabelIndex(index)}
              />
              {fields.length > 1 && (
                <IconButton
                  icon={MinusCircleIcon}
                  label={`Remove number ${index + 1}`}
                  variant="plain"
                  tone="danger"
                  onPress={() => remove(index)}
                />
              )}
            </Row>
          </Row>
        );
      })}
      {fields.length < MAX_NUMBER_COUNT && (
        <Row>
          <Button
            label="Add a number"
            variant="text"
            size="small"
            icon={PlusIcon}
            onPress={() =>
              append(
                { label: getNextLabel(numbers), e164: '' },
                { focusName: `numbers.${fields.length}.e164` },
              )
            }
          />
        </Row>
      )}
      <Sheet
        isOpen={labelIndex !== null}
        onClose={() => setLabelIndex(null)}
        title="Label"
        padded={false}
      >
        {NUMBER_LABELS.map((label) => (
          <SelectRow
            key={label}
            title={label}
            selected={label === numbers[labelIndex ?? 0]?.label}
            onPress={() => selectLabel(label)}
          />
        ))}
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { minHeight: 48, paddingLeft: spacing.xs } });
