import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { getAdapters } from '@/device/adapters';

import { getPersistOptions } from '../persistOptions';
import type { MessageContent } from '../types';

export interface OutboxEntry extends MessageContent {
  /** The idempotency key, which the stored message has as its `clientId`. */
  id: string;
  threadId: string;
  createdAt: string;
  /** A refused entry waits for Retry and is skipped; any other holds back the later ones. */
  failure?: { message: string; isRefused: boolean };
}

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
}

function mergeStoredState(storedState: unknown, { entries }: OutboxState): OutboxState {
  const storedEntries = (storedState as OutboxState | undefined)?.entries ?? [];
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  return { entries: [...storedEntries, ...entries.filter(({ id }) => !storedIds.has(id))] };
}

export const useOutboxStore = create<OutboxState>()(
  persist((): OutboxState => ({ entries: [] }), {
    ...getPersistOptions<OutboxState>('outbox'),
    merge: mergeStoredState,
  }),
);

/** Upload fractions by entry ID. They change too often to be persisted. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

export function useOutboxEntries(threadId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.threadId === threadId)),
  );
}

export function setFailure(entryId: string, failure: OutboxEntry['failure']): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === entryId ? { ...entry, failure } : entry)),
  }));
}

export function removeEntry(entryId: string): void {
  const { entries } = useOutboxStore.getState();
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) return;
  useOutboxStore.setState({ entries: entries.filter((other) => other !== entry) });
  if (entry.image) void getAdapters().imageStore.deleteImage(entry.image.id);
}
