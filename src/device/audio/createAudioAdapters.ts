import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';

import { createAudioSession } from './audioSession';
import { pickAudioFile } from './filePicker';
import { startPlayer } from './player';
import { useRecorder } from './recorder';
import type { AudioAdapters, Recorder } from './types';

// The auto-lock would send the app to the background, where expo-audio pauses the recording.
function useRecorderWithScreenOn(): Recorder {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return useRecorder();
}

export function createAudioAdapters(): AudioAdapters {
  return {
    audioSession: createAudioSession(),
    startPlayer,
    useRecorder: useRecorderWithScreenOn,
    deleteAudioFile({ uri }) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    pickAudioFile,
  };
}
