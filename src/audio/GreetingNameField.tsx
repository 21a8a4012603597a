import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';

interface GreetingNameFieldProps {
  control: Control<{ name: string }>;
  hint?: string;
  onSubmit: () => void;
}

export function GreetingNameField({ onSubmit, ...props }: GreetingNameFieldProps): ReactElement {
  return (
    <FormTextField
      name="name"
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
