import { queryClient } from '@/api/queryClient';
import type { SessionService } from '@/auth/sessionService';
import { type CallStoreState, useCallStore } from '@/calls/state/callStore';

import { HISTORY_KEY } from './queries';

function countEndedCalls({ calls }: CallStoreState): number {
  return Object.values(calls).filter((call) => call.state === 'ended').length;
}

/** Refetches the history whenever a call ends, since the server writes its record then. */
export const historyService = {
  start: () =>
    useCallStore.subscribe((state, previousState) => {
      if (countEndedCalls(state) <= countEndedCalls(previousState)) return;
      void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    }),
} satisfies SessionService;
