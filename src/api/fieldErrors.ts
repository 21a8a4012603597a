import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from './ApiError';

export type FormErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Shows the server's field errors beside the form's fields. Returns whether any matched. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: FormErrorTarget<Values>,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const fieldErrors = Object.entries(error.fieldErrors) as [Path<Values>, string][];
  const matchingErrors = fieldErrors.filter(([name]) => form.getValues(name) !== undefined);
  matchingErrors.forEach(([name, message], index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return matchingErrors.length > 0;
}
