import { describeTimeZone, searchTimeZones } from './timeZones';

const kolkata = { name: 'Asia/Kolkata', utcOffsetMin: 330 };
const saoPaulo = { name: 'America/Sao_Paulo', utcOffsetMin: -180 };
const utc = { name: 'UTC', utcOffsetMin: 0 };

test.each([
  [kolkata, 'Asia · GMT+5:30'],
  [saoPaulo, 'America · GMT−3'],
  [utc, 'GMT'],
])('%j is described as %s', (zone, expectedText) => {
  expect(describeTimeZone(zone)).toBe(expectedText);
});

test('search ignores case, accents and underscores', () => {
  expect(searchTimeZones([kolkata, saoPaulo], 'são pa', [])).toEqual([saoPaulo]);
});

test('pinned zones come first, then the rest by city', () => {
  expect(searchTimeZones([saoPaulo, kolkata, utc], '', ['UTC'])).toEqual([utc, kolkata, saoPaulo]);
});
