import type { SessionService } from '@/auth/sessionService';
import { useCallStore } from '@/calls/state/callStore';

import { runDeferredRelease, selectIsCallUsingAudio } from './audioSession';
import { pausePlayback, stopPlayback } from './playback';

export const playbackService = {
  start: () =>
    useCallStore.subscribe((state) => {
      if (selectIsCallUsingAudio(state)) pausePlayback();
      else runDeferredRelease();
    }),
  clear: stopPlayback,
} satisfies SessionService;
