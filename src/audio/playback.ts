import { create } from 'zustand';

import { isOnline } from '@/api/connectivity';
import { resolveMediaUrl } from '@/api/mediaUrl';
import { getAdapters } from '@/device/adapters';
import type { AudioOutput, Player } from '@/device/audio/types';
import { showToast } from '@/ui/toast';

import { isCallUsingAudio, releaseAudioSession } from './audioSession';

export interface Track {
  id: string;
  audioUrl: string;
  durationSec: number;
  /** Fetches a newly signed `audioUrl`, since signatures expire. */
  refreshUrl?: () => Promise<string | undefined>;
}

export interface PlaybackSettings {
  rate: number;
  output: AudioOutput;
}

export interface PlaybackState {
  trackId: string | null;
  status: 'paused' | 'loading' | 'playing';
  positionSec: number;
}

export const STOPPED_STATE: PlaybackState = { trackId: null, status: 'paused', positionSec: 0 };
const DEFAULT_SETTINGS: PlaybackSettings = { rate: 1, output: 'speaker' };
const END_MARGIN_SEC = 0.5;

/** One track plays at a time, in the whole app. */
export const usePlaybackStore = create<PlaybackState>(() => STOPPED_STATE);

let player: Player | null = null;
let settings = DEFAULT_SETTINGS;
// Every pause increments it, which cancels a start that is still awaiting a step.
let generation = 0;

// The screen turns off at the ear, so that a cheek cannot press Delete.
function syncProximityLock(): void {
  getAdapters().proximityLock.setEnabled(player !== null && settings.output === 'earpiece');
}

function releasePlayer(): void {
  generation += 1;
  if (!player) return;
  player.release();
  player = null;
  syncProximityLock();
}

export function pausePlayback(): void {
  if (usePlaybackStore.getState().status === 'paused') return;
  releasePlayer();
  releaseAudioSession();
  usePlaybackStore.setState({ status: 'paused' });
}

export function stopPlayback(): void {
  pausePlayback();
  usePlaybackStore.setState(STOPPED_STATE);
}

function reportFailure(track: Track): void {
  pausePlayback();
  showToast({
    message: isOnline() ? "Couldn't play the audio" : "You're offline",
    tone: 'danger',
    action: { label: 'Retry', onPress: () => void playTrack(track, settings) },
  });
}

function openPlayer(url: string, onFailure: () => void): void {
  player = getAdapters().startPlayer({
    url: resolveMediaUrl(url),
    startSec: usePlaybackStore.getState().positionSec,
    rate: settings.rate,
    onProgress: (positionSec) => usePlaybackStore.setState({ status: 'playing', positionSec }),
    onEnd(reason) {
      const handlers = { finished: stopPlayback, interrupted: pausePlayback, failed: onFailure };
      handlers[reason]();
    },
  });
  syncProximityLock();
}

async function retryWithNewUrl(track: Track): Promise<void> {
  releasePlayer();
  const startGeneration = generation;
  const url = await track.refreshUrl?.().catch(() => undefined);
  if (generation !== startGeneration) return;
  if (url) openPlayer(url, () => reportFailure(track));
  else reportFailure(track);
}

/** Plays `track` from where it was paused, in place of any other track. */
export async function playTrack(track: Track, nextSettings = DEFAULT_SETTINGS): Promise<void> {
  if (isCallUsingAudio()) return showToast({ message: 'Finish your call to listen to this' });
  releasePlayer();
  settings = nextSettings;
  const startGeneration = generation;
  usePlaybackStore.setState(({ trackId, positionSec }) => {
    const isResuming = trackId === track.id && positionSec < track.durationSec - END_MARGIN_SEC;
    return { trackId: track.id, status: 'loading', positionSec: isResuming ? positionSec : 0 };
  });
  try {
    await getAdapters().audioSession.configure(settings.output);
    if (generation === startGeneration) openPlayer(track.audioUrl, () => retryWithNewUrl(track));
  } catch {
    reportFailure(track);
  }
}

export function seekTrack(track: Track, positionSec: number): void {
  if (usePlaybackStore.getState().trackId !== track.id) stopPlayback();
  player?.seek(positionSec);
  usePlaybackStore.setState({ trackId: track.id, positionSec });
}

/** Applies the settings to the track that is playing, if there is one. */
export function applyPlaybackSettings(nextSettings: PlaybackSettings): void {
  const hasNewOutput = nextSettings.output !== settings.output;
  settings = nextSettings;
  player?.setRate(settings.rate);
  if (!player || !hasNewOutput) return;
  syncProximityLock();
  getAdapters()
    .audioSession.configure(settings.output)
    .catch(() => showToast({ message: "Couldn't switch the speaker", tone: 'danger' }));
}
