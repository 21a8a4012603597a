import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioSessionAdapter } from './types';

const configure: AudioSessionAdapter['configure'] = (mode) =>
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    // iOS offers the earpiece only in its play-and-record category.
    allowsRecording: mode !== 'speaker',
    shouldRouteThroughEarpiece: mode === 'earpiece',
  });

export function createAudioSession(): AudioSessionAdapter {
  return {
    configure,
    // Android must leave its communication mode; deactivating there would disable every player.
    release: () => (Platform.OS === 'ios' ? setIsAudioActiveAsync(false) : configure('speaker')),
  };
}
