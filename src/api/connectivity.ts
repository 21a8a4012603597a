import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getAdapters } from '@/device/adapters';

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onOnlineChange(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Makes the device's network state and app state drive TanStack Query. */
export function watchConnectivity(): void {
  onlineManager.setEventListener(getAdapters().connectivity.onChange);
  focusManager.setEventListener(onForeground);
}
