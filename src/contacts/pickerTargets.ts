import { parsePhoneNumber } from '@/format/phoneNumber';
import type { IconComponent } from '@/ui/Icon';

import { type Contact, isE164, isExtension } from './contact';
import { canAddNumber } from './contactForm';
import { normalizeText, searchContacts } from './search';

/**
 * `dialable` is any extension or number, and `textable` is full numbers only.
 * `personal` is one row for each personal contact that can take another number.
 */
export type PickerScope = 'coworkers' | 'dialable' | 'textable' | 'personal';

export interface PickerTarget {
  /** The user ID for a co-worker's extension; the contact ID in the `personal` scope. */
  key: string;
  number: string;
  name: string | null;
  label: string | null;
  userId: string | null;
  /** Replaces the avatar of a target that is not a person. */
  icon?: IconComponent;
}

interface PickerSearch {
  query: string;
  scope: PickerScope;
  region: string;
  pinnedTargets?: readonly PickerTarget[];
}

function getContactTargets(contact: Contact, scope: PickerScope): PickerTarget[] {
  const { id, name, extension, presenceUserId: userId } = contact;
  if (scope === 'personal') {
    const { e164 = '', label = null } = contact.numbers[0] ?? {};
    return canAddNumber(contact) ? [{ key: id, number: e164, name, label, userId }] : [];
  }
  if (extension && scope !== 'textable') {
    return [{ key: id, number: extension, name, label: null, userId }];
  }
  if (scope === 'coworkers') return [];
  return contact.numbers
    .map(({ e164, label }, index) => ({ key: `${id}:${index}`, number: e164, name, label, userId }))
    .filter(({ number }) => isE164(number));
}

function parseTypedNumber(query: string, scope: PickerScope, region: string): string | null {
  if (scope === 'coworkers' || scope === 'personal') return null;
  if (isExtension(query.trim())) return scope === 'dialable' ? query.trim() : null;
  return parsePhoneNumber(query, region);
}

function matchesQuery({ name, number }: PickerTarget, query: string): boolean {
  return normalizeText(`${name} ${number}`).includes(normalizeText(query));
}

/** The matching pinned targets and contacts' numbers, and the typed number if none of them has it. */
export function findPickerTargets(
  contacts: Contact[],
  { query, scope, region, pinnedTargets = [] }: PickerSearch,
): PickerTarget[] {
  const targets = [
    ...pinnedTargets.filter((target) => matchesQuery(target, query)),
    ...searchContacts(contacts, query).flatMap(({ contact }) => getContactTargets(contact, scope)),
  ];
  const number = parseTypedNumber(query, scope, region);
  if (!number || targets.some((target) => target.number === number)) return targets;
  const typedTarget = { key: number, number, name: null, label: null, userId: null };
  // A few digits are more often the start of a listed number than an unlisted extension.
  return isExtension(number) ? [...targets, typedTarget] : [typedTarget, ...targets];
}
