import { useLocalSearchParams } from 'expo-router';

import type { Account } from './forms';

/** The domain and user ID that the user typed on the previous screen. */
export function useAccountParams(): Account {
  const { domain = '', userId = '' } = useLocalSearchParams<Partial<Account>>();
  return { domain, userId };
}
