import { getInitials } from './avatarAppearance';

it.each([
  ['Elena Marsh', 'EM'],
  ['  maya  ', 'M'],
  ['Mary Jane van der Berg', 'MB'],
  ['E\u0301mile Zola', 'ÉZ'],
  ['🎉 Tom Whitaker (work)', 'TW'],
  ['(628) 555-0173', ''],
  ['', ''],
])('derives the initials of %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
