import { createContext, useContext } from 'react';

import { useTheme } from './theme';

/** The colour that a container paints behind its children. */
export const SurfaceContext = createContext<'background' | 'surface'>('background');

/** Returns the neutral fill that is visible against the enclosing container. */
export function useControlFill(): string {
  const { colors } = useTheme();
  return useContext(SurfaceContext) === 'surface' ? colors.control : colors.controlOnBackground;
}
