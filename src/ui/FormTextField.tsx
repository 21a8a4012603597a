import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>['rules'];
}

/** A TextField bound to react-hook-form. Move the focus with the form's `setFocus`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
