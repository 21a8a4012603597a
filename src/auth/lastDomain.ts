import AsyncStorage from '@react-native-async-storage/async-storage';

const LAST_DOMAIN_KEY = 'deskline.lastDomain';

export function saveLastDomain(domain: string): void {
  void AsyncStorage.setItem(LAST_DOMAIN_KEY, domain);
}

export function loadLastDomain(): Promise<string | null> {
  return AsyncStorage.getItem(LAST_DOMAIN_KEY);
}
