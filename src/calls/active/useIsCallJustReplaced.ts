import { useEffect, useState } from 'react';

import { useCallStore } from '../state/callStore';
import { selectForegroundCall, selectOngoingCalls } from '../state/selectors';

const REPLACEMENT_WINDOW_MS = 700;

/** True for a moment after the foreground call ends, when a tap is still meant for that call. */
export function useIsCallJustReplaced(): boolean {
  const [endedCallId, setEndedCallId] = useState<string>();

  useEffect(
    () =>
      useCallStore.subscribe((state, previousState) => {
        const previousCallId = selectForegroundCall(previousState)?.id;
        const isOngoing = selectOngoingCalls(state).some(({ id }) => id === previousCallId);
        if (previousCallId && !isOngoing) setEndedCallId(previousCallId);
      }),
    [],
  );

  useEffect(() => {
    if (!endedCallId) return;
    const timeoutId = setTimeout(() => setEndedCallId(undefined), REPLACEMENT_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, [endedCallId]);

  return endedCallId !== undefined;
}
