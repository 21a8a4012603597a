import { queryClient } from '@/api/queryClient';
import { onSocketEvent } from '@/api/socketEvents';
import { combineCleanups, type SessionService } from '@/auth/sessionService';
import { type CallStoreState, useCallStore } from '@/calls/state/callStore';

import { HISTORY_KEY } from './queries';

function countEndedCalls({ calls }: CallStoreState): number {
  return Object.values(calls).filter((call) => call.state === 'ended').length;
}

function refetchHistory(): void {
  void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

/** The server writes a record when a call ends, and marks it when the caller leaves a voicemail. */
export const historyService = {
  start: () =>
    combineCleanups(
      useCallStore.subscribe((state, previousState) => {
        if (countEndedCalls(state) > countEndedCalls(previousState)) refetchHistory();
      }),
      onSocketEvent('voicemail', ({ change }) => change === 'received' && refetchHistory()),
    ),
} satisfies SessionService;
