import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** The options of a store that the messages service loads at sign-in. */
export function getPersistOptions<State>(name: string) {
  return {
    name: `deskline.${name}`,
    storage: createJSONStorage<State>(() => AsyncStorage),
    skipHydration: true,
  };
}
