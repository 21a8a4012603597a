import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import {
  pausePlayback,
  type PlaybackSettings,
  type PlaybackState,
  playTrack,
  seekTrack,
  STOPPED_STATE,
  stopPlayback,
  type Track,
  usePlaybackStore,
} from './playback';

export interface Playback extends Pick<PlaybackState, 'status' | 'positionSec'> {
  /** The played fraction, 0 to 1. */
  progress: number;
  toggle: () => void;
  seek: (fraction: number) => void;
}

/** The state and controls of `track`, which stops when its screen loses focus or it unmounts. */
export function usePlayback(track: Track, settings?: PlaybackSettings): Playback {
  const { status, positionSec } = usePlaybackStore((state) =>
    state.trackId === track.id ? state : STOPPED_STATE,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (usePlaybackStore.getState().trackId === track.id) stopPlayback();
      },
      [track.id],
    ),
  );

  return {
    status,
    positionSec,
    progress: positionSec / Math.max(track.durationSec, 1),
    toggle: () => (status === 'paused' ? void playTrack(track, settings) : pausePlayback()),
    seek: (fraction) => seekTrack(track, fraction * track.durationSec),
  };
}
