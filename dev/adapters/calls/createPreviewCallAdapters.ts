import { createPromptPlayer } from '@/device/calls/promptPlayer';
import { createSipAudioAdapter } from '@/device/calls/sipAudio';
import type { CallAdapters } from '@/device/calls/types';
import { showToast } from '@/ui/toast';

import { getPushToken } from '../../push/notifications';
import { createFakePermission } from '../permission';
import { createFakeAudioRoute } from './audioRoute';
import { createBrowserWebRtc } from './browserWebRtc';
import { createDevCallAudio } from './callAudio';
import { playLoopInBrowser } from './loopPlayers';
import { createFakeSystemCall } from './systemCall';

export function createPreviewCallAdapters(): CallAdapters {
  return {
    systemCall: createFakeSystemCall(),
    // One token serves alerts and calls, as on Android.
    voipToken: { get: getPushToken, subscribe: () => () => undefined },
    audioRoute: createFakeAudioRoute(),
    callAudio: createDevCallAudio(createSipAudioAdapter(createBrowserWebRtc()), playLoopInBrowser),
    microphone: createFakePermission('microphone'),
    proximityLock: { setEnabled: () => undefined },
    promptPlayer: createPromptPlayer(),
    phoneDialer: {
      open: async (number) =>
        showToast({ message: `A phone would open its dialer for ${number}.` }),
    },
  };
}
