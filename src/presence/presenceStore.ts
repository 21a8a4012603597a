import { create } from 'zustand';

import type { Schemas } from '@/api/types';

export type Presence = Schemas['PresenceSchema'];
export type PresenceState = Presence['state'];
export type VisiblePresence = Pick<Presence, 'state' | 'note'>;

interface PresenceStore {
  byUserId: ReadonlyMap<string, Presence>;
  /** False until the first sync and while offline, when the stored states may be wrong. */
  isLive: boolean;
}

const NEVER_CONNECTED: VisiblePresence = { state: 'offline', note: null };

export const usePresenceStore = create<PresenceStore>(() => ({
  byUserId: new Map(),
  isLive: false,
}));

/** Stores each presence unless a later version is known, so the order of arrival is irrelevant. */
export function applyPresences(presences: Presence[]): void {
  const byUserId = new Map(usePresenceStore.getState().byUserId);
  for (const presence of presences) {
    const knownVersion = byUserId.get(presence.userId)?.version ?? -1;
    if (presence.version > knownVersion) byUserId.set(presence.userId, presence);
  }
  usePresenceStore.setState({ byUserId });
}

/** Undefined while unknown. The caller re-renders only when this user's presence changes. */
export function usePresence(userId: string | null | undefined): VisiblePresence | undefined {
  return usePresenceStore(({ byUserId, isLive }) =>
    userId && isLive ? (byUserId.get(userId) ?? NEVER_CONNECTED) : undefined,
  );
}
