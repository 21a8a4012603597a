import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Player, PlayerOptions } from './types';

const UPDATE_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'playback';

// The auto-lock would send the app to the background, where expo-audio pauses the player.
function setKeepAwake(isEnabled: boolean): void {
  const updateKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
  updateKeepAwake(KEEP_AWAKE_TAG).catch((error: unknown) =>
    console.warn(`setKeepAwake(${isEnabled}) failed`, error),
  );
}

function isPaused({ isBuffering, timeControlStatus }: AudioStatus): boolean {
  return timeControlStatus === 'paused' && !isBuffering;
}

export function startPlayer({ url, startSec, rate, onProgress, onEnd }: PlayerOptions): Player {
  // Without keepAudioSessionActive, pausing for an incoming call would deactivate its session.
  const player = createAudioPlayer(url, {
    keepAudioSessionActive: true,
    updateInterval: UPDATE_INTERVAL_MS,
  });
  let phase: 'loading' | 'starting' | 'playing' | 'released' = 'loading';
  let pendingStartSec = startSec;
  const seekExactly = (positionSec: number) => player.seekTo(positionSec, 0, 0);

  async function playFromStartPosition(): Promise<void> {
    if (pendingStartSec > 0) await seekExactly(pendingStartSec);
    if (phase !== 'released') player.play();
  }

  setKeepAwake(true);
  player.shouldCorrectPitch = true;
  player.setPlaybackRate(rate);
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return onEnd('failed');
    if (status.didJustFinish) return onEnd('finished');
    if (status.playing) {
      phase = 'playing';
      onProgress(status.currentTime);
    } else if (phase === 'playing' && isPaused(status)) {
      onEnd('interrupted');
    } else if (phase === 'loading' && status.isLoaded) {
      phase = 'starting';
      playFromStartPosition().catch(() => phase !== 'released' && onEnd('failed'));
    }
  });

  return {
    seek(positionSec) {
      if (phase === 'loading') pendingStartSec = positionSec;
      else void seekExactly(positionSec);
    },
    setRate: (nextRate) => player.setPlaybackRate(nextRate),
    release() {
      phase = 'released';
      setKeepAwake(false);
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
