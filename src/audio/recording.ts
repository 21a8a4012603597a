import type { LocalFile } from '@/device/uploads';
import { clamp } from '@/ui/clamp';

export const MIN_RECORDING_SEC = 3;
export const MAX_RECORDING_SEC = 120;

// Room noise is below it and speech above, on phone microphones.
const NOISE_FLOOR_DB = -55;

export interface Recording {
  /** Unique to each recording; the idempotency key of its upload. */
  id: string;
  status: 'idle' | 'starting' | 'recording' | 'stopping' | 'recorded';
  durationSec: number;
  amplitudes: number[];
  /** Set only in the `recorded` status. */
  file: LocalFile | null;
}

export const EMPTY_RECORDING: Recording = {
  id: '',
  status: 'idle',
  durationSec: 0,
  amplitudes: [],
  file: null,
};

/** Maps a level in dBFS to a bar height from 0 to 1. */
export function convertLevelToAmplitude(levelDb: number): number {
  return clamp(1 - levelDb / NOISE_FLOOR_DB, 0, 1) ** 1.5;
}

/** The file of a finished recording that is long enough to save. */
export function getSavableFile({ file, durationSec }: Recording): LocalFile | null {
  return durationSec >= MIN_RECORDING_SEC ? file : null;
}
