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

let isReleaseDeferred = false;

/** Lets other apps' audio resume. While a call uses the session, the release is deferred. */
export function releaseAudioSession(): void {
  isReleaseDeferred = isCallUsingAudio();
  if (isReleaseDeferred) return;
  // iOS refuses while audio is still draining; the session then stays active, which is harmless.
  getAdapters()
    .audioSession.release()
    .catch(() => undefined);
}

/** Without it, expo-audio on Android restores the earpiece mode at every return to the app. */
export function runDeferredRelease(): void {
  if (isReleaseDeferred) releaseAudioSession();
}
