import { createMessage, createThread } from '@/testing/messages';

import { previewThread } from './preview';

const state = { entries: [], ownUserId: 'user-1' };
const draft = { text: 'Almost\ndone' };

test.each([
  [{}, {}, 'Message 1'],
  [{}, { senderId: 'user-1' }, 'You: Message 1'],
  [{ memberIds: ['user-1', 'user-202', 'user-204'] }, {}, 'Daniel: Message 1'],
  [{}, { text: null, imageSize: { width: 1, height: 1 } }, 'Photo'],
])('previews thread %j with message %j', (threadValues, messageValues, expectedText) => {
  const thread = createThread({ ...threadValues, lastMessage: createMessage(1, messageValues) });

  expect(previewThread(thread, state).text).toBe(expectedText);
});

test('shows a draft unless there is an unread message', () => {
  const thread = createThread({ lastMessage: createMessage(1) });

  expect(previewThread(thread, { ...state, draft })).toMatchObject({ text: 'Almost done' });
  expect(previewThread({ ...thread, unread: 1 }, { ...state, draft }).text).toBe('Message 1');
});

test('shows a failure before anything else', () => {
  const failure = { message: 'Refused', isRefused: true };
  const entries = [{ id: 'entry', threadId: 'thread-1', createdAt: '', text: 'Hello', failure }];

  const preview = previewThread(createThread({ unread: 1 }), { ...state, entries, draft });

  expect(preview).toMatchObject({ notice: 'Not sent', text: 'Hello' });
});
