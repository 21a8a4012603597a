import { restartQueries } from '@/api/queryUpdates';
import { onSocketEvent } from '@/api/socketEvents';
import type { Schemas } from '@/api/types';
import type { SessionService } from '@/auth/sessionService';

import { getCachedQueues, QUEUES_KEY, storeChanges } from './queries';

function applyEvent({ queue, agentStatus }: Schemas['QueueEvent']): void {
  const list = getCachedQueues();
  const isUnknownQueue = queue && !list?.items.some(({ id }) => id === queue.id);
  if (!list || isUnknownQueue) void restartQueries(QUEUES_KEY);
  else storeChanges({ items: queue ? [queue] : [], agentStatus });
}

export const queuesService = {
  start: () => onSocketEvent('queue', applyEvent),
} satisfies SessionService;
