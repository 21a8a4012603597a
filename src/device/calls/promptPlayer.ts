import { type AudioPlayer, type AudioSource, createAudioPlayer } from 'expo-audio';

import type { CallAdapters } from './types';

export function createPromptPlayer(): CallAdapters['promptPlayer'] {
  let player: AudioPlayer | null = null;

  function playSource(source: AudioSource): void {
    // Without keepAudioSessionActive, the end of a prompt would stop a live call's microphone.
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
    player.replace(source);
    try {
      player.play();
    } catch (error) {
      // iOS throws when it cannot activate the audio session, as during a cellular call.
      console.warn('The prompt could not be played', error);
    }
  }

  return {
    play: playSource,
    playWaitingTone: () => playSource(require('../../../assets/call-waiting.wav')),
  };
}
