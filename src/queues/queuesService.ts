import { queryClient } from '@/api/queryClient';
import { onSocketEvent } from '@/api/socketEvents';
import type { Schemas } from '@/api/types';
import type { SessionService } from '@/auth/sessionService';

import { getCachedQueues, QUEUES_KEY, storeChanges } from './queries';

async function refetchQueues(): Promise<void> {
  // A first request that is still running would be reused, and may predate the event.
  await queryClient.cancelQueries({ queryKey: QUEUES_KEY });
  await queryClient.invalidateQueries({ queryKey: QUEUES_KEY });
}

function applyEvent({ queue, agentStatus }: Schemas['QueueEvent']): void {
  const list = getCachedQueues();
  if (!list || (queue && !list.items.some(({ id }) => id === queue.id))) void refetchQueues();
  else storeChanges({ items: queue ? [queue] : [], agentStatus });
}

export const queuesService = {
  start: () => onSocketEvent('queue', applyEvent),
} satisfies SessionService;
