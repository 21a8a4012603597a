import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';

/** Set by a scaffold that covers or already clears the bottom edge of its content. */
export const BottomInsetContext = createContext<number | null>(null);

/** Returns the padding that scrolling content needs to end above the home bar or tab bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomInsetContext) ?? insets.bottom + spacing.lg;
}
