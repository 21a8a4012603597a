import type { LocalFile } from '../uploads';

export type AudioOutput = 'speaker' | 'earpiece';

/** The phone has one audio session. Do not call these methods while a call uses it. */
export interface AudioSessionAdapter {
  configure(mode: AudioOutput | 'recording'): Promise<void>;
  release(): Promise<void>;
}

export interface PlayerOptions {
  url: string;
  startSec: number;
  rate: number;
  onProgress(positionSec: number): void;
  /** `interrupted` means that the system paused it, for example when headphones disconnect. */
  onEnd(reason: 'finished' | 'interrupted' | 'failed'): void;
}

export interface Player {
  seek(positionSec: number): void;
  setRate(rate: number): void;
  /** Stops the audio and the callbacks. */
  release(): void;
}

export interface Recorder {
  start(): Promise<void>;
  /** `levelDb` is in dBFS, from -160 to 0. */
  getStatus(): { durationSec: number; levelDb: number };
  stop(): Promise<LocalFile>;
}

export interface PickedFile extends LocalFile {
  sizeBytes?: number;
}

export interface AudioAdapters {
  audioSession: AudioSessionAdapter;
  startPlayer(options: PlayerOptions): Player;
  /** A hook, because expo-audio releases its recorder with the component. */
  useRecorder(): Recorder;
  deleteAudioFile(file: LocalFile): void;
  /** Resolves to null if the user cancels. */
  pickAudioFile(): Promise<PickedFile | null>;
}
