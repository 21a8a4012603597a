import type { Schemas } from '@/api/types';

import { type Contact, formatContactNumber } from './contact';

export type ContactFormValues = Schemas['ContactRequest'] & { email: string };

export const NUMBER_LABELS = ['Mobile', 'Work', 'Home', 'Main', 'Other'];
export const MAX_NUMBER_COUNT = 10;

export function getNextLabel(numbers: { label: string }[]): string {
  return (
    NUMBER_LABELS.find((label) => numbers.every((number) => number.label !== label)) ?? 'Other'
  );
}

export function getFormValues(
  { name, numbers, email }: Pick<Contact, 'name' | 'numbers' | 'email'>,
  region: string,
): ContactFormValues {
  return {
    name,
    numbers: numbers.map((number) => ({
      label: number.label,
      e164: formatContactNumber(number, region),
    })),
    email: email ?? '',
  };
}

export function canAddNumber({ source, numbers }: Contact): boolean {
  return source === 'personal' && numbers.length < MAX_NUMBER_COUNT;
}

export function appendNumber(numbers: Contact['numbers'], e164: string): Contact['numbers'] {
  return [...numbers, { label: getNextLabel(numbers), e164, extension: null }];
}
