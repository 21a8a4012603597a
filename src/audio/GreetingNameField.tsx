import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';
import { requireText } from '@/ui/requireText';

const NAME_RULES = requireText('Enter a name.');

interface GreetingNameFieldProps {
  control: Control<{ name: string }>;
  hint?: string;
  onSubmit: () => void;
}

export function GreetingNameField({ onSubmit, ...props }: GreetingNameFieldProps): ReactElement {
  return (
    <FormTextField
      name="name"
      rules={NAME_RULES}
      label="Name"
      placeholder="For example, Out of office"
      autoFocus
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...props}
    />
  );
}
