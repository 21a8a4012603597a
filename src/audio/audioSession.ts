import { type CallStoreState, useCallStore } from '@/calls/state/callStore';
import { selectHasLocalCall, selectRingingCalls } from '@/calls/state/selectors';
import { getAdapters } from '@/device/adapters';

/** A ringing call counts too: the system configures the session before it is answered. */
export function selectIsCallUsingAudio(state: CallStoreState): boolean {
  return selectHasLocalCall(state) || selectRingingCalls(state).length > 0;
}

export function isCallUsingAudio(): boolean {
  return selectIsCallUsingAudio(useCallStore.getState());
}

/** Lets other apps' audio resume, unless a call has taken the session over. */
export function releaseAudioSession(): void {
  if (isCallUsingAudio()) return;
  // iOS refuses while audio is still draining; the session then stays active, which is harmless.
  getAdapters()
    .audioSession.release()
    .catch(() => undefined);
}
