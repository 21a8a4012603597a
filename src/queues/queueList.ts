import type { Schemas } from '@/api/types';

export type Queue = Schemas['QueueSchema'];
export type AgentStatus = Schemas['AgentStatusSchema'];
export type AgentState = AgentStatus['state'];
export type QueueList = Schemas['QueueList'];

export const STATE_LABELS: Record<AgentState, string> = {
  ready: 'Ready',
  notReady: 'Not ready',
  wrapUp: 'Wrap-up',
};

const LONG_WAIT_RATIO = 0.6;

function selectNewer<Item extends { version: number }>(item: Item, other?: Item | null): Item {
  return other && other.version > item.version ? other : item;
}

/** `list`, with each queue and the status replaced where `other` has a later version of it. */
export function mergeNewer(list: QueueList, other: QueueList): QueueList {
  const findOther = (queue: Queue) => other.items.find(({ id }) => id === queue.id);
  return {
    items: list.items.map((queue) => selectNewer(queue, findOther(queue))),
    agentStatus: list.agentStatus
      ? selectNewer(list.agentStatus, other.agentStatus)
      : other.agentStatus,
  };
}

export function listAssignedQueues({ items, agentStatus }: QueueList): Queue[] {
  return items.filter(({ id }) => agentStatus?.assignedQueueIds.includes(id));
}

/** Whether a wait of `waitSec` is close to sending the caller to voicemail. */
export function isLongWait(queue: Queue, waitSec: number): boolean {
  return waitSec >= queue.maxWaitSec * LONG_WAIT_RATIO;
}

/** "Ready · 4 waiting", counting the queues that the agent is signed in to. */
export function summarizeAgentStatus({ items, agentStatus }: QueueList): string | undefined {
  if (!agentStatus?.assignedQueueIds.length) return undefined;
  if (agentStatus.signedInQueueIds.length === 0) return 'Signed out';
  const waitingCallCount = items
    .filter(({ id }) => agentStatus.signedInQueueIds.includes(id))
    .reduce((sum, queue) => sum + queue.waiting, 0);
  const label = STATE_LABELS[agentStatus.state];
  return waitingCallCount > 0 ? `${label} · ${waitingCallCount} waiting` : label;
}
