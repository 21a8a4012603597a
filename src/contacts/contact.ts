import type { Schemas } from '@/api/types';
import { formatPhoneNumber } from '@/format/phoneNumber';

export type Contact = Schemas['ContactSchema'];
export type ContactNumber = Schemas['ContactNumberSchema'];

export function isE164(number: string): boolean {
  return /^\+\d+$/.test(number);
}

export function isExtension(number: string): boolean {
  return /^\d{2,6}$/.test(number);
}

export function formatDialNumber(number: string, region: string): string {
  return isExtension(number) ? `Ext. ${number}` : formatPhoneNumber(number, region);
}

export function formatContactNumber({ e164, extension }: ContactNumber, region: string): string {
  return formatPhoneNumber(e164, region) + (extension ? ` ext. ${extension}` : '');
}

/** A co-worker's extension, else the first number. */
export function getCallNumber(contact: Contact): string | undefined {
  return contact.extension ?? contact.numbers[0]?.e164;
}

/** The number most likely to receive a text message. */
export function getTextNumber(contact: Contact): string | undefined {
  const numbers = contact.numbers.filter(({ e164 }) => isE164(e164));
  return (numbers.find(({ label }) => /mobile|iphone/i.test(label)) ?? numbers[0])?.e164;
}
