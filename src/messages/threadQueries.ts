import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getPagedItems, toInfiniteQueryOptions } from '@/api/usePagedQuery';

import { MESSAGES_KEY } from './messageQueries';
import { acknowledgeDeliveries } from './receipts';
import type { Thread } from './types';

const THREAD_KEY = ['thread'];
// The offline cache is one storage value, which Android limits to 2 MB.
const MAX_CACHED_THREAD_COUNT = 15;

export const threadListOptions = {
  queryKey: ['threads'],
  async fetchPage(cursor: string | undefined) {
    const page = await api.get('/threads', { query: { cursor } });
    void acknowledgeDeliveries(page.items);
    return page;
  },
};

export function useUnreadMessageCount(): number | undefined {
  return useInfiniteQuery({
    ...toInfiniteQueryOptions(threadListOptions),
    select: ({ pages }) => pages[0]?.unreadCount,
  }).data;
}

export function getListedThreads(): Thread[] {
  return getPagedItems({ queryKey: threadListOptions.queryKey, exact: true });
}

export function getCachedThread(threadId: string): Thread | undefined {
  return queryClient.getQueryData([...THREAD_KEY, threadId]);
}

export function cacheThread(thread: Thread): void {
  queryClient.setQueryData([...THREAD_KEY, thread.id], thread);
}

export function useThread(threadId: string) {
  return useQuery({
    queryKey: [...THREAD_KEY, threadId],
    queryFn: () => api.get('/threads/{id}', { path: { id: threadId } }),
    initialData: () => getListedThreads().find(({ id }) => id === threadId),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(threadListOptions.queryKey)?.dataUpdatedAt,
  });
}

/** Drops the messages of the threads that were updated least recently. */
function trimCache(): void {
  const cache = queryClient.getQueryCache();
  for (const queryKey of [MESSAGES_KEY, THREAD_KEY]) {
    cache
      .findAll({ queryKey, type: 'inactive', fetchStatus: 'idle' })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_CACHED_THREAD_COUNT)
      .forEach((query) => cache.remove(query));
  }
}

export function refreshThreads(): void {
  trimCache();
  void queryClient.invalidateQueries({ queryKey: threadListOptions.queryKey });
  void queryClient.invalidateQueries({ queryKey: THREAD_KEY });
}
