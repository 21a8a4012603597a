import { countSegments, measureText } from './length';

test.each([
  ['160 letters', 'a'.repeat(160), 1],
  ['161 letters', 'a'.repeat(161), 2],
  ['81 brackets', '['.repeat(81), 2],
  ['69 brackets and a Cyrillic letter', `${'['.repeat(69)}ж`, 1],
  ['35 emoji', '🚀'.repeat(35), 1],
  ['36 emoji', '🚀'.repeat(36), 2],
])('counts the segments of %s', (_, text, expectedCount) => {
  expect(countSegments(text)).toBe(expectedCount);
});

test.each([
  ['chat', 4000],
  ['sms', 1600],
] as const)('limits %s to %i code points', (kind, maxLength) => {
  expect(measureText(kind, '🚀'.repeat(maxLength)).isTooLong).toBe(false);
  expect(measureText(kind, 'a'.repeat(maxLength + 1)).isTooLong).toBe(true);
});

test('shows the counter for any SMS, and for a chat only near the limit', () => {
  expect(measureText('sms', 'Hello').counter).toBe('1 segment · 5/1,600');
  expect(measureText('chat', 'Hello').counter).toBeNull();
  expect(measureText('chat', 'a'.repeat(3900)).counter).toBe('3,900/4,000');
});
