import type { TokenStorageAdapter } from '@/device/tokenStorage';

import { storageKeys } from '../storageKeys';

export function createBrowserTokenStorage(): TokenStorageAdapter {
  return {
    read: async () => localStorage.getItem(storageKeys.session),
    write: async (value) => localStorage.setItem(storageKeys.session, value),
    clear: async () => localStorage.removeItem(storageKeys.session),
  };
}
