import fc from 'fast-check';

import { formatDuration, formatTimer } from './duration';

test.each([
  [0, '0 s'],
  [48.9, '48 s'],
  [120, '2 min'],
  [252, '4 min 12 s'],
  [3600, '1 h'],
  [3930, '1 h 5 min'],
])('formatDuration(%d) returns %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('formatTimer pads the minutes on request', () => {
  expect(formatTimer(42)).toBe('0:42');
  expect(formatTimer(42, { padMinutes: true })).toBe('00:42');
});

test('formatTimer shows a negative duration from clock skew as zero', () => {
  expect(formatTimer(-3)).toBe('0:00');
});

test('formatTimer output parses back to the duration', () => {
  const parseTimer = (text: string) =>
    text.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
  fc.assert(
    fc.property(fc.nat(100_000), (durationSec) => {
      expect(parseTimer(formatTimer(durationSec))).toBe(durationSec);
    }),
    { seed: 1 },
  );
});
