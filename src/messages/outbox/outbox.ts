import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/api/ApiError';
import { isOnline, onForeground, onOnlineChange } from '@/api/connectivity';
import { onSocketConnect } from '@/api/socketEvents';
import { combineCleanups } from '@/auth/sessionService';
import { getErrorMessage } from '@/ui/errorMessage';

import { cacheMessage } from '../messageQueries';
import type { Message, MessageContent } from '../types';
import { type OutboxEntry, removeEntry, setFailure, useOutboxStore } from './outboxStore';
import { postEntry } from './postEntry';

const MIN_RETRY_DELAY_MS = 3_000;
const MAX_RETRY_DELAY_MS = 60_000;
const TRANSIENT_STATUSES = [401, 408, 429];

/** The state of one signed-in run. A request that outlives its run changes nothing. */
interface OutboxRun {
  busyThreadIds: Set<string>;
  retryDelayMs: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let currentRun: OutboxRun | undefined;

function isTransient(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.isRetryable || TRANSIENT_STATUSES.includes(error.status ?? 0);
}

function findNextEntry(threadId: string): OutboxEntry | undefined {
  const { entries } = useOutboxStore.getState();
  return entries.find((entry) => entry.threadId === threadId && !entry.failure?.isRefused);
}

function scheduleRetry(run: OutboxRun): void {
  clearTimeout(run.retryTimer);
  run.retryTimer = setTimeout(flushOutbox, run.retryDelayMs);
  run.retryDelayMs = Math.min(2 * run.retryDelayMs, MAX_RETRY_DELAY_MS);
}

/** Resolves to whether the thread's next entry may be sent now. */
async function sendEntry(run: OutboxRun, entry: OutboxEntry): Promise<boolean> {
  if (entry.failure) setFailure(entry.id, undefined);
  try {
    const message = await postEntry(entry);
    if (run === currentRun) confirmMessage(message);
    run.retryDelayMs = MIN_RETRY_DELAY_MS;
  } catch (error) {
    if (run !== currentRun) return false;
    // The socket can confirm a message whose response was lost.
    if (!useOutboxStore.getState().entries.some(({ id }) => id === entry.id)) return true;
    const isRefused = !isTransient(error);
    if (isRefused || isOnline())
      setFailure(entry.id, { message: getErrorMessage(error), isRefused });
    if (!isRefused) scheduleRetry(run);
    return isRefused;
  }
  return run === currentRun;
}

async function drainThread(run: OutboxRun, threadId: string): Promise<void> {
  if (run.busyThreadIds.has(threadId)) return;
  run.busyThreadIds.add(threadId);
  let entry = findNextEntry(threadId);
  while (entry && (await sendEntry(run, entry))) entry = findNextEntry(threadId);
  run.busyThreadIds.delete(threadId);
}

/** Sends each thread's entries one at a time. Threads do not wait for each other. */
function flushOutbox(): void {
  if (!currentRun || !isOnline()) return;
  for (const { threadId } of useOutboxStore.getState().entries) {
    void drainThread(currentRun, threadId);
  }
}

/** Replaces the outbox entry of `message`, if it has one, with the stored message. */
export function confirmMessage(message: Message): void {
  cacheMessage(message);
  if (message.clientId) removeEntry(message.clientId);
}

export function enqueueMessage(threadId: string, content: MessageContent): void {
  const entry = { ...content, id: randomUUID(), threadId, createdAt: new Date().toISOString() };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  flushOutbox();
}

export function retryEntry(entryId: string): void {
  setFailure(entryId, undefined);
  flushOutbox();
}

/** Loads the stored entries and sends them whenever it can. Returns the stop function. */
export function startOutbox(): () => void {
  const run: OutboxRun = { busyThreadIds: new Set(), retryDelayMs: MIN_RETRY_DELAY_MS };
  let isStopped = false;
  void Promise.resolve(useOutboxStore.persist.rehydrate()).then(() => {
    if (isStopped) return;
    currentRun = run;
    flushOutbox();
  });
  function stopRun() {
    isStopped = true;
    currentRun = undefined;
    clearTimeout(run.retryTimer);
  }
  const triggers = [onOnlineChange, onSocketConnect, onForeground];
  return combineCleanups(stopRun, ...triggers.map((subscribe) => subscribe(flushOutbox)));
}
