import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { CallAdapters } from './types';

export function createPromptPlayer(): CallAdapters['promptPlayer'] {
  let player: AudioPlayer | null = null;
  return {
    play(url) {
      // Without keepAudioSessionActive, the end of a prompt would stop a live call's microphone.
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
      player.replace(url);
      player.play();
    },
  };
}
