import { useCallStore } from '@/calls/state/callStore';
import { selectOngoingCalls } from '@/calls/state/selectors';

/** Whether the user has a call on any device, the desk phone included. */
export function useIsOnCall(): boolean {
  return useCallStore((state) => selectOngoingCalls(state).length > 0);
}
