import * as Calls from 'expo-callkit-telecom';

import type { AudioRoute, AudioRouteAdapter } from './types';

const HEADSET_KINDS: Partial<Record<string, 'bluetooth' | 'wired'>> = {
  bluetoothA2DP: 'bluetooth',
  bluetoothHFP: 'bluetooth',
  bluetoothLE: 'bluetooth',
  carAudio: 'bluetooth',
  headphones: 'wired',
  usbAudio: 'wired',
};

function findHeadset(ports: Calls.AudioPort[]): AudioRoute['headset'] {
  for (const { portType, portName } of ports) {
    const kind = HEADSET_KINDS[portType];
    if (kind) return { kind, name: portName };
  }
  return null;
}

export function createAudioRouteAdapter(): AudioRouteAdapter {
  return {
    setSpeakerOn: Calls.setAudioSessionPortOverride,
    subscribe(listener) {
      let headset: AudioRoute['headset'] = null;
      const subscription = Calls.addAudioRouteChangedListener(
        ({ currentRoute: { outputs }, availableRoutes }) => {
          const isSpeakerOn = outputs.some(({ portType }) => portType === 'builtInSpeaker');
          // iOS lists only the current route, so the last headset is kept while the speaker is on.
          if (availableRoutes || !isSpeakerOn) {
            headset = findHeadset([...outputs, ...(availableRoutes ?? [])]);
          }
          listener({ isSpeakerOn, headset });
        },
      );
      return () => subscription.remove();
    },
  };
}
