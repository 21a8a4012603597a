import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { toInfiniteQueryOptions } from '@/api/usePagedQuery';
import { getCurrentUser } from '@/auth/currentUser';

import { findCachedMessage, getMessageListOptions } from './messageQueries';
import type { Thread } from './types';

/** A failure needs no report: the next reconnection or visit sends the receipt again. */
function ignoreFailure(): undefined {}

export async function sendReceipt(threadId: string, sequence: number, isRead: boolean) {
  const options = { path: { id: threadId }, body: { sequence, isRead } };
  await api.post('/threads/{id}/receipts', options).catch(ignoreFailure);
}

function isAwaitingDelivery({ kind, lastMessage }: Thread): boolean {
  return (
    kind === 'chat' &&
    lastMessage?.status === 'sent' &&
    lastMessage.senderId !== getCurrentUser()?.id
  );
}

/** Downloads the chats that have undelivered messages, then reports that this phone has them. */
export async function acknowledgeDeliveries(threads: Thread[]): Promise<void> {
  for (const { id, lastMessage } of threads.filter(isAwaitingDelivery)) {
    const staleTime = lastMessage && findCachedMessage(id, lastMessage.id) ? Infinity : 0;
    const options = { ...toInfiniteQueryOptions(getMessageListOptions(id)), staleTime };
    const data = await queryClient.fetchInfiniteQuery(options).catch(ignoreFailure);
    const newestMessage = data?.pages[0]?.items[0];
    if (newestMessage) await sendReceipt(id, newestMessage.sequence, false);
  }
}
