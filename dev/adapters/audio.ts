import { pickAudioFile } from '@/device/audio/filePicker';
import { useRecorder } from '@/device/audio/recorder';
import type { AudioAdapters, Player, PlayerOptions } from '@/device/audio/types';

function startBrowserPlayer({ url, startSec, rate, onProgress, onEnd }: PlayerOptions): Player {
  const audio = new Audio(url);
  const listeners = new AbortController();
  const { signal } = listeners;
  audio.currentTime = startSec;
  audio.playbackRate = rate;
  audio.addEventListener('timeupdate', () => onProgress(audio.currentTime), { signal });
  audio.addEventListener('ended', () => onEnd('finished'), { signal });
  audio.addEventListener('error', () => onEnd('failed'), { signal });
  // A browser refuses to play before the user's first gesture on the page.
  audio.play().catch(({ name }: Error) => name === 'NotAllowedError' && onEnd('interrupted'));
  return {
    seek: (positionSec) => void (audio.currentTime = positionSec),
    setRate: (nextRate) => void (audio.playbackRate = nextRate),
    release() {
      listeners.abort();
      audio.pause();
    },
  };
}

/** expo-audio's recorder and the document picker run in a browser as they are. */
export function createBrowserAudioAdapters(): AudioAdapters {
  return {
    audioSession: { configure: async () => undefined, release: async () => undefined },
    startPlayer: startBrowserPlayer,
    useRecorder,
    deleteAudioFile: ({ uri }) => URL.revokeObjectURL(uri),
    pickAudioFile,
  };
}
