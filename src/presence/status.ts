import { useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { useIsServerUnreachable } from '@/api/reachability';
import type { Schemas } from '@/api/types';
import { useCurrentUser } from '@/auth/currentUser';

import { applyPresences, usePresence, type VisiblePresence } from './presenceStore';

export type Status = Schemas['StatusSchema'];

const STATUS_KEY = ['status'];

/** The state and note that the user chose, which a call overrides while it lasts. */
export function useStatus() {
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: ({ signal }) => api.get('/presence/status', { signal }),
    staleTime: 0,
  });
}

export async function saveStatus(status: Status): Promise<void> {
  const presence = await api.put('/presence/status', { body: status });
  queryClient.setQueryData<Status>(STATUS_KEY, { state: status.state, note: presence.note });
  applyPresences([presence]);
}

/** What co-workers see. Until that is known, it is what they are about to see. */
export function useOwnPresence(): VisiblePresence {
  const presence = usePresence(useCurrentUser().id);
  const { data: status } = useStatus();
  const isOnline = useIsOnline();
  const isUnreachable = useIsServerUnreachable();
  if (!isOnline || isUnreachable) return { state: 'offline', note: status?.note ?? null };
  return presence ?? status ?? { state: 'available', note: null };
}
