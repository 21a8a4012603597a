import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { currentUserQuery, useCurrentUser } from '@/auth/currentUser';

import { mergeNewer, type QueueList } from './queueList';

export const QUEUES_KEY = ['queues'];

export function getCachedQueues(): QueueList | undefined {
  return queryClient.getQueryData(QUEUES_KEY);
}

/** Stores the parts of `changes` that are newer than the cached ones. */
export function storeChanges(changes: QueueList): void {
  queryClient.setQueryData<QueueList>(QUEUES_KEY, (list) => list && mergeNewer(list, changes));
}

async function fetchQueues({ signal }: { signal: AbortSignal }): Promise<QueueList> {
  const initialList = getCachedQueues();
  try {
    const response = await api.get('/queues', { signal });
    const latestList = getCachedQueues();
    // An event that arrived during the request may be newer than the response.
    return latestList && latestList !== initialList ? mergeNewer(response, latestList) : response;
  } catch (error) {
    if (hasErrorCode(error, 'contact_center_disabled')) {
      void queryClient.invalidateQueries({ queryKey: currentUserQuery.queryKey });
    }
    throw error;
  }
}

/** All of the company's queues and the user's status. `data` is undefined with the module off. */
export function useQueues() {
  const { contactCenterEnabled } = useCurrentUser();
  const query = useQuery({
    queryKey: QUEUES_KEY,
    queryFn: fetchQueues,
    enabled: contactCenterEnabled,
    // Events cover only the user's own queues.
    staleTime: 0,
  });
  return { ...query, data: contactCenterEnabled ? query.data : undefined };
}
