import { getAdapters } from '@/device/adapters';
import type { AudioAdapters, Player, PlayerOptions } from '@/device/audio/types';

export const RECORDED_FILE = { uri: 'file:///take.m4a', name: 'take.m4a', mimeType: 'audio/mp4' };

export function createTestAudioAdapters(): AudioAdapters {
  const recorder = {
    start: jest.fn(async () => undefined),
    getStatus: jest.fn(() => ({ durationSec: 0, levelDb: -20 })),
    stop: jest.fn(async () => RECORDED_FILE),
  };
  return {
    audioSession: {
      configure: jest.fn(async () => undefined),
      release: jest.fn(async () => undefined),
    },
    startPlayer: jest.fn(() => ({ seek: jest.fn(), setRate: jest.fn(), release: jest.fn() })),
    useRecorder: () => recorder,
    deleteAudioFile: jest.fn(),
    pickAudioFile: jest.fn(async () => null),
  };
}

/** The most recently started player, with the options that it received. */
export function getLastPlayer(): Player & PlayerOptions {
  const { lastCall, results } = jest.mocked(getAdapters().startPlayer).mock;
  if (!lastCall) throw new Error('startPlayer() was not called');
  return { ...lastCall[0], ...results.at(-1)?.value };
}
