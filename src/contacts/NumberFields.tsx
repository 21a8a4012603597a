import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import {
  type ContactFormValues,
  getNextLabel,
  MAX_NUMBER_COUNT,
  NUMBER_LABELS,
} from './contactForm';
import { NumberField } from './NumberField';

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
      {fields.map((field, index) => (
        <NumberField
          key={field.id}
          control={control}
          index={index}
          label={(numbers[index] ?? field).label}
          onEditLabel={() => setLabelIndex(index)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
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
