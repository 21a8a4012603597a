import type { Contact } from './contact';
import { memoizeByReference } from './memoizeByReference';

export interface SearchEntry {
  contact: Contact;
  normalizedName: string;
  /** The extension and numbers, separated by spaces. */
  numberText: string;
  letter: string;
}

export const OTHER_LETTER = '#';

// Unicode does not decompose these letters into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Removes case, accents and apostrophes. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200e\u200f\u202a-\u202e\u2066-\u2069'’]/g, '')
    .replace(/[æđıłøœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .trim();
}

const getEntry = memoizeByReference((contact: Contact): SearchEntry => {
  const normalizedName = normalizeText(contact.name);
  const numbers = contact.numbers.map(({ e164 }) => e164.replace(/\D/g, ''));
  return {
    contact,
    normalizedName,
    numberText: [contact.extension, ...numbers].join(' '),
    letter: /^[a-z]/.test(normalizedName) ? normalizedName.charAt(0).toUpperCase() : OTHER_LETTER,
  };
});

function compareEntries(first: SearchEntry, second: SearchEntry): number {
  const sectionOrder =
    Number(first.letter === OTHER_LETTER) - Number(second.letter === OTHER_LETTER);
  if (sectionOrder !== 0 || first.normalizedName === second.normalizedName) return sectionOrder;
  return first.normalizedName < second.normalizedName ? -1 : 1;
}

/** Sorted from A to Z, then the names that start with another character. */
const getSearchIndex = memoizeByReference((contacts: Contact[]) =>
  contacts.map(getEntry).sort(compareEntries),
);

function includesAll(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

/**
 * Matches all words of `query` in the name, or its digits in the extension or a number.
 * Matches at the start of a word or an extension come first.
 */
export function searchContacts(contacts: Contact[], query: string): SearchEntry[] {
  const text = normalizeText(query);
  if (!text) return getSearchIndex(contacts);
  const words = text.split(/\s+/);
  const isNumber = /^(ext\.?|x)?[^a-z]+$/.test(text);
  // Leading zeros are a national or international prefix, which E.164 omits.
  const digits = isNumber ? text.replace(/\D/g, '').replace(/^0+(?=\d{3})/, '') : '';
  const wordStart = ` ${words[0]}`;
  const prefixMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];
  for (const entry of getSearchIndex(contacts)) {
    const { normalizedName, numberText } = entry;
    const isNumberMatch = digits !== '' && numberText.includes(digits);
    if (!isNumberMatch && !includesAll(normalizedName, words)) continue;
    const isPrefixMatch = digits
      ? numberText.startsWith(digits)
      : normalizedName.startsWith(text) || normalizedName.includes(wordStart);
    (isPrefixMatch ? prefixMatches : otherMatches).push(entry);
  }
  return prefixMatches.concat(otherMatches);
}
