import { requireNativeModule } from 'expo';
import { addVoIPPushTokenUpdatedListener, getVoIPPushToken } from 'expo-callkit-telecom';
import { openURL } from 'expo-linking';

import type { PermissionAdapter } from '../permission';
import { createAudioRouteAdapter } from './audioRoute';
import { registerCallTask } from './callTask';
import { createMicrophone } from './microphone';
import { createNativeWebRtc } from './nativeWebRtc';
import { createPromptPlayer } from './promptPlayer';
import { createSipAudioAdapter } from './sipAudio';
import { createSystemCallAdapter } from './systemCall';
import type { CallAdapters } from './types';

export function createCallAdapters(notifications: PermissionAdapter): CallAdapters {
  registerCallTask();
  return {
    systemCall: createSystemCallAdapter(notifications),
    // The native module registers for the token when it loads.
    voipToken: {
      get: () => getVoIPPushToken()?.token ?? null,
      subscribe(listener) {
        const subscription = addVoIPPushTokenUpdatedListener(listener);
        return () => subscription.remove();
      },
    },
    audioRoute: createAudioRouteAdapter(),
    callAudio: createSipAudioAdapter(createNativeWebRtc()),
    microphone: createMicrophone(),
    proximityLock: requireNativeModule('ProximityLock'),
    promptPlayer: createPromptPlayer(),
    phoneDialer: {
      async open(number) {
        await openURL(`tel:${number}`);
      },
    },
  };
}
