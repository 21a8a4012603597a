import type { CallStoreState } from '../state/callStore';
import { selectLocalCalls } from '../state/selectors';
import { closeAudio, recoverAudio } from './audioSession';

/** Keeps the audio channel open exactly while this phone has a call. */
export function syncAudio(state: CallStoreState, previousState: CallStoreState): void {
  if (state.pendingJoinCount > 0) return;
  const localCalls = selectLocalCalls(state);
  if (localCalls.length === 0) {
    if (state.audioStatus !== 'idle') closeAudio();
    return;
  }

  // A call with no channel follows an app restart or a lost response.
  const hasNoChannel = state.audioStatus === 'idle';
  const hasServerLostChannel = localCalls.some(
    (call) => call.isReconnecting && !previousState.calls[call.id]?.isReconnecting,
  );
  if (hasNoChannel || (hasServerLostChannel && state.audioStatus === 'connected')) recoverAudio();
}
