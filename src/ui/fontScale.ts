import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** The default `maxFontSizeMultiplier` of each Text inside. Bars that do not scroll lower it. */
export const FontScaleLimit = createContext(2);

/** Returns true when text is large enough that layouts should stack or drop decoration. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
