import { createAudioPlayer } from 'expo-audio';

/** Plays `url` in a loop and returns the function that stops it. */
export type PlayLoop = (url: string) => () => void;

export const playLoopInBrowser: PlayLoop = (url) => {
  const audio = new Audio(url);
  audio.loop = true;
  // play() rejects when the loop is stopped before the file has loaded.
  audio.play().catch(() => undefined);
  return () => audio.pause();
};

export const playLoopOnPhone: PlayLoop = (url) => {
  const player = createAudioPlayer(url, { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.remove();
  };
};
