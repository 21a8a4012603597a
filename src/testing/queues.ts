import type { AgentStatus, Queue, QueueList } from '@/queues/queueList';

export function createQueue(overrides: Partial<Queue> = {}): Queue {
  return {
    id: 'support',
    name: 'Support',
    extension: '500',
    waiting: 0,
    oldestEnteredAt: null,
    maxWaitSec: 300,
    agentIds: ['user-1'],
    version: 1,
    ...overrides,
  };
}

function createAgentStatus(overrides: Partial<AgentStatus> = {}): AgentStatus {
  return {
    userId: 'user-1',
    state: 'ready',
    reason: null,
    stateChangedAt: new Date().toISOString(),
    wrapUpEndsAt: null,
    assignedQueueIds: ['support'],
    signedInQueueIds: ['support'],
    version: 1,
    ...overrides,
  };
}

export function createQueueList(
  status: Partial<AgentStatus> = {},
  items = [createQueue()],
): QueueList {
  return { items, agentStatus: createAgentStatus(status) };
}
