import type { Contact } from './contact';
import { OTHER_LETTER, type SearchEntry } from './search';

export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_LETTER];

/** A section's letter, or a contact. */
export type ContactListItem = string | Contact;

export function insertSectionLetters(entries: SearchEntry[]): ContactListItem[] {
  return entries.flatMap<ContactListItem>(({ letter, contact }, index) =>
    letter === entries[index - 1]?.letter ? contact : [letter, contact],
  );
}

/** The section of `letter`, else the next one that exists, else the last one. */
export function findSectionIndex(items: ContactListItem[], letter: string): number {
  const index = items.findIndex(
    (item) =>
      typeof item === 'string' && INDEX_LETTERS.indexOf(item) >= INDEX_LETTERS.indexOf(letter),
  );
  return index >= 0 ? index : items.findLastIndex((item) => typeof item === 'string');
}
