import { type RecordingOptions, RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useMemo } from 'react';

import type { Recorder } from './types';

const SILENCE_DB = -160;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(
    () => ({
      async start() {
        // iOS writes to a new file only if the options are passed again.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
      },
      getStatus() {
        const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        return { durationSec: durationMillis / 1000, levelDb: metering };
      },
      async stop() {
        await recorder.stop();
        if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
        return { uri: recorder.uri, name: 'recording.m4a', mimeType: 'audio/mp4' };
      },
    }),
    [recorder],
  );
}
