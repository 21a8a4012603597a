import { File } from 'expo-file-system';

import { createAudioSession } from './audioSession';
import { pickAudioFile } from './filePicker';
import { startPlayer } from './player';
import { useRecorder } from './recorder';
import type { AudioAdapters } from './types';

export function createAudioAdapters(): AudioAdapters {
  return {
    audioSession: createAudioSession(),
    startPlayer,
    useRecorder,
    deleteRecording({ uri }) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    pickAudioFile,
  };
}
