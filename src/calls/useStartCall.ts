import { startCall } from './actions/startCall';
import { useCallStore } from './state/callStore';

/** Starts a call from any screen. `startCall` shows its own errors and opens Active Call. */
export function useStartCall(): { startCall: typeof startCall; isStarting: boolean } {
  const isStarting = useCallStore((state) => state.isDialing);
  return { startCall, isStarting };
}
