import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** Returns true on a narrow screen, or when large text leaves as little room as one. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
