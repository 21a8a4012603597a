import { api } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/useApiMutation';

import { storeChanges } from './queries';

// Quick changes reach the server in order.
const sharedOptions = { onSuccess: storeChanges, scope: { id: 'queues' } };

export function useSetSignedIn(id: string) {
  return useApiMutation({
    mutationFn: (isSignedIn: boolean) =>
      api.put('/queues/{id}/sign-in', { path: { id }, body: { isSignedIn } }),
    ...sharedOptions,
  });
}

export function useSetStatus() {
  return useApiMutation({
    mutationFn: (body: Schemas['AgentStatusRequest']) => api.put('/queues/agent-status', { body }),
    ...sharedOptions,
  });
}

export function useExtendWrapUp() {
  return useApiMutation({
    mutationFn: (wrapUpEndsAt: string) =>
      api.post('/queues/agent-status/extend-wrap-up', { body: { wrapUpEndsAt } }),
    ...sharedOptions,
  });
}
