import debounce from 'lodash.debounce';

import { queryClient } from '@/api/queryClient';
import { onSocketEvent } from '@/api/socketEvents';
import { combineCleanups, type SessionService } from '@/auth/sessionService';
import { getAdapters } from '@/device/adapters';

import { useDraftStore } from './drafts';
import { fetchMessage, MESSAGES_KEY } from './messageQueries';
import { confirmMessage, startOutbox } from './outbox/outbox';
import { useOutboxStore } from './outbox/outboxStore';
import { refreshThreads } from './threadQueries';
import type { Message } from './types';

const REFRESH_DELAY_MS = 150;
const MAX_REFRESH_DELAY_MS = 2_000;

async function applyMessage(message: Message): Promise<void> {
  const { threadId, id, imageSize } = message;
  try {
    // An event has no image URLs, because they are signed for one device.
    confirmMessage(imageSize ? await fetchMessage(threadId, id) : message);
  } catch {
    await queryClient.invalidateQueries({ queryKey: [...MESSAGES_KEY, threadId] });
  }
}

function startMessaging(): () => void {
  void useDraftStore.persist.rehydrate();
  const scheduleRefresh = debounce(refreshThreads, REFRESH_DELAY_MS, {
    maxWait: MAX_REFRESH_DELAY_MS,
  });
  return combineCleanups(
    startOutbox(),
    onSocketEvent('message', ({ message }) => {
      if (message) void applyMessage(message);
      scheduleRefresh();
    }),
    // A send can succeed while the socket is down.
    useOutboxStore.subscribe((state, previousState) => {
      if (state.entries.length < previousState.entries.length) scheduleRefresh();
    }),
    scheduleRefresh.cancel,
  );
}

async function clearMessages(): Promise<void> {
  useOutboxStore.setState({ entries: [] });
  useDraftStore.setState({ drafts: {} });
  await getAdapters().imageStore.clear();
}

export const messagesService: SessionService = { start: startMessaging, clear: clearMessages };
