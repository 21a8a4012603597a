import * as SecureStore from 'expo-secure-store';

export interface TokenStorageAdapter {
  /** Rejects while the keychain is locked, which does not mean that no value is stored. */
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

const STORAGE_KEY = 'deskline.session';

export function createTokenStorage(): TokenStorageAdapter {
  // An incoming call starts the app while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  return {
    read: () => SecureStore.getItemAsync(STORAGE_KEY, options),
    write: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, options),
    clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, options),
  };
}
