import type { AudioRoute, AudioRouteAdapter } from '@/device/calls/types';

import { storageKeys } from '../../storageKeys';

/** Reports the requested route. A name in localStorage simulates a Bluetooth headset. */
export function createFakeAudioRoute(): AudioRouteAdapter {
  const listeners = new Set<(route: AudioRoute) => void>();

  function setSpeakerOn(isSpeakerOn: boolean): void {
    const name = localStorage.getItem(storageKeys.headsetName);
    const route: AudioRoute = { isSpeakerOn, headset: name ? { kind: 'bluetooth', name } : null };
    listeners.forEach((listener) => listener(route));
  }

  return {
    setSpeakerOn,
    subscribe(listener) {
      listeners.add(listener);
      setSpeakerOn(false);
      return () => listeners.delete(listener);
    },
  };
}
