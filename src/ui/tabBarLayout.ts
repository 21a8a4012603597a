import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';

export const TAB_BAR_HEIGHT = 64;

/** Returns the distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS inset is mostly empty space above the home bar; Android's can be a button bar.
  const offset = Platform.OS === 'ios' ? bottom - spacing.md : bottom + spacing.sm;
  return Math.max(offset, spacing.lg);
}
