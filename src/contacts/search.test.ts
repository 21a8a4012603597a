import fc from 'fast-check';

import { createContact, createCoworker } from '@/testing/contacts';

import { findSectionIndex, insertSectionLetters } from './listItems';
import { searchContacts } from './search';

const contacts = [
  createContact('Søren O’Neill', { Work: '+442079460018' }),
  createCoworker('José Álvarez', '234', '+14155550129'),
  createContact('3D Prints'),
  createContact('émile Roy'),
  createCoworker('Aisha Bello', '202'),
];

const findNames = (query: string) =>
  searchContacts(contacts, query).map(({ contact }) => contact.name);

test.each([
  ['JOSE', ['José Álvarez']],
  ['alvarez jo', ['José Álvarez']],
  ['Aïsha', ['Aisha Bello']],
  ["soren o'neill", ['Søren O’Neill']],
  ['202', ['Aisha Bello']],
  ['ext. 234', ['José Álvarez']],
  ['(415) 555-01', ['José Álvarez']],
  ['020 7946', ['Søren O’Neill']],
  ['e', ['émile Roy', 'Aisha Bello', 'José Álvarez', 'Søren O’Neill']],
  ['3d', ['3D Prints']],
  ['.*', []],
])('searching for %s finds %j', (query, expectedNames) => {
  expect(findNames(query)).toEqual(expectedNames);
});

test('any name finds its own contact', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(searchContacts([createContact(name)], name)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

describe('sections', () => {
  const items = insertSectionLetters(searchContacts(contacts, ''));

  test('ignore case and accents, and end with other characters', () => {
    expect(items.filter((item) => typeof item === 'string')).toEqual(['A', 'E', 'J', 'S', '#']);
  });

  test('a letter without contacts leads to the next section', () => {
    expect(items[findSectionIndex(items, 'F')]).toBe('J');
  });

  test('a letter past the end leads to the last section', () => {
    expect(items[findSectionIndex(items.slice(0, -2), 'Z')]).toBe('S');
  });
});
