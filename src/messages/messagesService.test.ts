import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { dispatchSocketEvent } from '@/api/socketEvents';
import { toInfiniteQueryOptions } from '@/api/usePagedQuery';
import { getAdapters } from '@/device/adapters';
import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { createMessage, createThread, MESSAGES_URL } from '@/testing/messages';
import { signInTestUser } from '@/testing/session';

import { updateDraft } from './drafts';
import { findCachedMessage, getMessageListOptions } from './messageQueries';
import { messagesService } from './messagesService';
import { enqueueMessage } from './outbox/outbox';
import { acknowledgeDeliveries } from './receipts';
import type { Message } from './types';

const listOptions = toInfiniteQueryOptions(getMessageListOptions('thread-1'));
const getCached = (sequence: number) => findCachedMessage('thread-1', `message-${sequence}`);
const receiveMessage = (message: Message) =>
  dispatchSocketEvent('message', { threadId: message.threadId, message });

let stopService: (() => void) | undefined;

beforeEach(() => {
  signInTestUser();
  mockApi.onGet(MESSAGES_URL).reply(200, { items: [createMessage(1)], nextCursor: null });
  stopService = messagesService.start?.();
});

afterEach(() => stopService?.());

test('a late event does not restore an earlier status', async () => {
  await queryClient.fetchInfiniteQuery(listOptions);

  receiveMessage(createMessage(2, { version: 2, status: 'delivered' }));
  receiveMessage(createMessage(2, { version: 1, status: 'sent' }));

  expect(getCached(2)?.status).toBe('delivered');
});

test('a response that predates an event does not drop its message', async () => {
  const fetching = queryClient.fetchInfiniteQuery(listOptions);

  receiveMessage(createMessage(2));
  await fetching;

  expect([getCached(1)?.sequence, getCached(2)?.sequence]).toEqual([1, 2]);
});

test('an event after a reconnection leaves the list due for a refetch', async () => {
  await queryClient.fetchInfiniteQuery(listOptions);
  await queryClient.invalidateQueries();

  receiveMessage(createMessage(5));

  expect(queryClient.getQueryState(listOptions.queryKey)?.isInvalidated).toBe(true);
});

test("an image message is fetched for this device's URLs", async () => {
  await queryClient.fetchInfiniteQuery(listOptions);
  const message = createMessage(2, { imageSize: { width: 4, height: 3 } });
  mockApi.onGet(`${MESSAGES_URL}/message-2`).reply(200, { ...message, imageUrl: 'https://a.test' });

  receiveMessage(message);

  await waitFor(() => expect(getCached(2)?.imageUrl).toBe('https://a.test'));
});

test('delivery is reported only for messages that were downloaded', async () => {
  await acknowledgeDeliveries([
    createThread({ lastMessage: createMessage(2, { status: 'sent' }) }),
  ]);

  expect(getRequestBodies('/threads/thread-1/receipts')).toEqual([{ sequence: 1, isRead: false }]);
});

test('sign-out erases drafts, the outbox and their images', async () => {
  setOnline(false);
  updateDraft('thread-1', { text: 'Private draft' });
  enqueueMessage('thread-1', { text: 'Private message' });

  await messagesService.clear?.();

  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toContain('Private');
  expect(getAdapters().imageStore.clear).toHaveBeenCalled();
});
