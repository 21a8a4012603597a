import { type AudioPlayer, type AudioSource, createAudioPlayer } from 'expo-audio';

import type { CallAdapters } from './types';

export function createPromptPlayer(): CallAdapters['promptPlayer'] {
  let player: AudioPlayer | null = null;

  function play(source: AudioSource): void {
    // Without keepAudioSessionActive, the end of a prompt would stop a live call's microphone.
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
    player.replace(source);
    player.play();
  }

  return { play, playWaitingTone: () => play(require('../../../assets/call-waiting.wav')) };
}
