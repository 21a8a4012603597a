import { createMessage } from '@/testing/messages';

import { buildBubbles } from './bubbles';

const CHAT = { ownUserId: 'user-1', isSms: false };
const createEntry = (id: string) => ({ id, threadId: 'thread-1', createdAt: '2027-01-11T17:01Z' });

test('groups one sender within five minutes, and labels a new day or hour', () => {
  const times = ['11T09:00', '11T09:04', '11T09:09', '11T23:59', '12T00:00'];
  const messages = times.map((time, index) => createMessage(index, { sentAt: `2027-01-${time}` }));

  const bubbles = buildBubbles(messages.reverse(), [], CHAT).reverse();

  expect(bubbles.map(({ startsGroup }) => startsGroup)).toEqual([true, false, true, true, true]);
  expect(bubbles.map(({ showsTime }) => showsTime)).toEqual([true, false, false, true, true]);
});

test('shows an entry once when its message is already stored', () => {
  const message = createMessage(1, { senderId: 'user-1', clientId: 'first' });

  const bubbles = buildBubbles([message], [createEntry('first'), createEntry('second')], CHAT);

  expect(bubbles.map(({ key, status }) => [key, status])).toEqual([
    ['second', 'sending'],
    ['first', 'delivered'],
  ]);
});

test('shows the status of each failure and of the last other outgoing message', () => {
  const statuses = ['failed', 'sent', 'failed', 'delivered'] as const;
  const messages = statuses.map((status, index) => createMessage(9 - index, { status }));

  const bubbles = buildBubbles(messages, [], { ...CHAT, isSms: true });

  expect(bubbles.map(({ showsStatus }) => showsStatus)).toEqual([true, true, true, false]);
});
