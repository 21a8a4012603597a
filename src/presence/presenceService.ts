import { api } from '@/api/client';
import { onOnlineChange } from '@/api/connectivity';
import { useReachabilityStore } from '@/api/reachability';
import { onSocketConnect, onSocketEvent } from '@/api/socketEvents';
import { combineCleanups, type SessionService } from '@/auth/sessionService';

import { applyPresences, usePresenceStore } from './presenceStore';

const RETRY_DELAY_MS = 5000;

function startPresenceSync(): () => void {
  const controller = new AbortController();
  let since: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Fetches what changed since the previous sync, which covers the events that were missed. */
  async function syncPresence() {
    clearTimeout(retryTimer);
    try {
      const changes = await api.get('/presence', { query: { since }, signal: controller.signal });
      since = changes.nextSince;
      applyPresences(changes.items);
      usePresenceStore.setState({ isLive: true });
    } catch {
      if (!controller.signal.aborted) retryTimer = setTimeout(syncPresence, RETRY_DELAY_MS);
    }
  }

  return combineCleanups(
    onSocketConnect(syncPresence),
    onSocketEvent('presence', ({ items }) => applyPresences(items)),
    onOnlineChange((isOnline) => {
      if (!isOnline) usePresenceStore.setState({ isLive: false });
    }),
    useReachabilityStore.subscribe(({ isUnreachable }) => {
      if (isUnreachable) usePresenceStore.setState({ isLive: false });
    }),
    () => {
      controller.abort();
      clearTimeout(retryTimer);
    },
  );
}

export const presenceService: SessionService = {
  start: startPresenceSync,
  clear: () => usePresenceStore.setState(usePresenceStore.getInitialState()),
};
