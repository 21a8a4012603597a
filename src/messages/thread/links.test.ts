import fc from 'fast-check';

import { splitLinks } from './links';

test('finds web addresses, email addresses and phone numbers', () => {
  const spans = splitLinks('See example.com/a, mail a@example.com or call (202) 555-0142.', 'US');

  expect(spans.flatMap(({ url, phoneNumber }) => url ?? phoneNumber ?? [])).toEqual([
    'https://example.com/a',
    'mailto:a@example.com',
    '+12025550142',
  ]);
});

test.each(['file:///private/a', 'deskline://threads', 'Order 12345'])(
  'keeps %s as text',
  (text) => {
    expect(splitLinks(text, 'US')).toEqual([{ text }]);
  },
);

test('the spans of any text join to that text', () => {
  const parts = ['https://example.com/', '2025550142', '+44 20 7946 0018', ' ', '\n', '🚀', '('];
  const texts = fc.string({ unit: fc.oneof(fc.constantFrom(...parts), fc.string()) });
  const joinSpans = (text: string) => splitLinks(text, 'US').map((span) => span.text);
  fc.assert(
    fc.property(texts, (text) => joinSpans(text).join('') === text),
    { seed: 1 },
  );
});
