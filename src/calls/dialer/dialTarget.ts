import { AsYouType, parseDigits } from 'libphonenumber-js/min/es6';

import { isExtension } from '@/contacts/contact';
import { parsePhoneNumber, toDefaultCountry } from '@/format/phoneNumber';

export interface DialTarget {
  kind: 'emergency' | 'starCode' | 'extension' | 'number';
  value: string;
}

export interface DialPlan {
  region: string;
  emergencyNumbers: string[];
}

const MAX_INPUT_LENGTH = 32;
// Applies until the signed-in user is loaded.
const DEFAULT_DIAL_PLAN: DialPlan = { region: '', emergencyNumbers: ['911', '112'] };

/** Reduces typed or pasted `text` to keypad characters. */
export function toDialInput(text: string, region: string): string {
  // In "555-0142 ext. 12", the digits after the letters are not part of the number.
  const embeddedNumber = /[a-z]/i.test(text) ? parsePhoneNumber(text, region) : null;
  const keys = [...text.normalize('NFKC')]
    .map((character) => ('*#+'.includes(character) ? character : parseDigits(character)))
    .join('');
  return (embeddedNumber ?? keys).slice(0, MAX_INPUT_LENGTH);
}

/** Returns null when `text` cannot be dialed. */
export function parseDialTarget(text: string, dialPlan = DEFAULT_DIAL_PLAN): DialTarget | null {
  const input = toDialInput(text, dialPlan.region);
  if (dialPlan.emergencyNumbers.includes(input)) return { kind: 'emergency', value: input };
  if (input.startsWith('*')) return { kind: 'starCode', value: input };
  if (isExtension(input)) return { kind: 'extension', value: input };
  const number = /^\+?\d+$/.test(input) ? parsePhoneNumber(input, dialPlan.region) : null;
  return number ? { kind: 'number', value: number } : null;
}

/** Groups the digits of a phone number as it is typed. Extensions and star codes stay as typed. */
export function formatDialInput(input: string, region: string): string {
  if (!/^(\+\d+|\d{7,})$/.test(input)) return input;
  return new AsYouType(toDefaultCountry(region)).input(input);
}
