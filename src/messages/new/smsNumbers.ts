import type { User } from '@/auth/currentUser';
import { normalizeText } from '@/contacts/search';

export type BusinessNumber = User['numbers'][number];

/** Matches the label, or the digits of a query that has no letters. */
export function filterNumbers(numbers: BusinessNumber[], query: string): BusinessNumber[] {
  const text = normalizeText(query);
  const digits = /[a-z]/.test(text) ? '' : text.replace(/\D/g, '').replace(/^0(?=\d{5})/, '');
  return numbers.filter(
    ({ label, e164 }) => normalizeText(label).includes(text) || (digits && e164.includes(digits)),
  );
}

/** `preferredNumber` comes first, then the numbers that the user also calls from. */
export function listSmsNumbers(user: User, preferredNumber?: string | null): BusinessNumber[] {
  const getRank = ({ e164, allowsVoice }: BusinessNumber) =>
    e164 === preferredNumber ? -1 : Number(!allowsVoice);
  return user.numbers
    .filter(({ allowsSms }) => allowsSms)
    .sort((first, second) => getRank(first) - getRank(second));
}
