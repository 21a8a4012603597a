import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { api } from '@/api/client';
import { onSocketConnect } from '@/api/socketEvents';

import { combineCleanups } from './sessionService';
import { getDeviceId } from './sessionStore';

interface DeviceTokens {
  pushToken?: string;
  voipToken?: string;
}

const useDeviceTokens = create<DeviceTokens>(() => ({}));

export function updateDeviceTokens(tokens: DeviceTokens): void {
  useDeviceTokens.setState(tokens);
}

/** Keeps the server's record of this phone current. A failed update is repeated on reconnect. */
export function startDeviceRegistration(): () => void {
  let registeredTokens: DeviceTokens | undefined;
  // Requests are sequential, so that an old token never overwrites a new one.
  let lastRequest = Promise.resolve();

  async function sendRegistration() {
    const id = getDeviceId();
    const tokens = useDeviceTokens.getState();
    if (!id || tokens === registeredTokens) return;
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    const label = modelName ?? 'Mobile phone';
    await api.put('/devices/{id}', { path: { id }, body: { label, platform, ...tokens } });
    registeredTokens = tokens;
  }

  function registerDevice() {
    lastRequest = lastRequest
      .then(sendRegistration)
      .catch((error: unknown) => console.warn('Device registration failed', error));
  }

  registerDevice();
  return combineCleanups(
    useDeviceTokens.subscribe(registerDevice),
    onSocketConnect(registerDevice),
  );
}
