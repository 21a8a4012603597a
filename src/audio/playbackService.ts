import type { SessionService } from '@/auth/sessionService';
import { useCallStore } from '@/calls/state/callStore';

import { selectIsCallUsingAudio } from './audioSession';
import { pausePlayback, stopPlayback } from './playback';

export const playbackService = {
  start: () =>
    useCallStore.subscribe((state) => {
      if (selectIsCallUsingAudio(state)) pausePlayback();
    }),
  clear: stopPlayback,
} satisfies SessionService;
