import type { QueryKey } from '@tanstack/react-query';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getPagedItems, updatePagedItems } from '@/api/usePagedQuery';

import type { Message } from './types';

export const MESSAGES_KEY = ['messages'];

/** With `endSequence`, the list starts at that message instead of the newest one. */
export function getMessageListOptions(threadId: string, endSequence?: number) {
  return {
    queryKey: [...MESSAGES_KEY, threadId, endSequence ?? 'latest'],
    fetchPage: (cursor: string | undefined) =>
      api.get('/threads/{id}/messages', {
        path: { id: threadId },
        query: { cursor: cursor ? Number(cursor) : endSequence },
      }),
    meta: { persist: endSequence === undefined },
  };
}

export function fetchMessage(threadId: string, messageId: string): Promise<Message> {
  return api.get('/threads/{id}/messages/{message_id}', {
    path: { id: threadId, message_id: messageId },
  });
}

/** Keeps the higher version of a known message. Only the first page takes a new one. */
function mergeMessage(items: Message[], message: Message, isFirstPage: boolean): Message[] {
  if (items.some(({ id }) => id === message.id)) {
    return items.map((item) =>
      item.id === message.id && item.version < message.version ? message : item,
    );
  }
  const isOlderThanPage = message.sequence < (items.at(-1)?.sequence ?? 0);
  if (!isFirstPage || isOlderThanPage) return items;
  return [message, ...items].sort((first, second) => second.sequence - first.sequence);
}

function writeMessage(queryKey: QueryKey, message: Message): void {
  const isInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated;
  updatePagedItems<Message>(queryKey, (items, index) => mergeMessage(items, message, index === 0));
  // A write marks the list as fresh, which would hide the messages missed while disconnected.
  if (isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

export function cacheMessage(message: Message): void {
  const { queryKey } = getMessageListOptions(message.threadId);
  writeMessage(queryKey, message);
  // A response that is in transit predates this message, and replaces the pages on arrival.
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query && query.state.fetchStatus !== 'idle') {
    query.promise?.then(
      () => writeMessage(queryKey, message),
      () => undefined,
    );
  }
}

export function findCachedMessage(threadId: string, messageId: string): Message | undefined {
  const { queryKey } = getMessageListOptions(threadId);
  return getPagedItems<Message>({ queryKey, exact: true }).find(({ id }) => id === messageId);
}
