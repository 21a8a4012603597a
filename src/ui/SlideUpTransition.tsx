import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Makes the enclosing screen enter from the bottom, or fade in under Reduce Motion. */
export function SlideUpTransition(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  return <Stack.Screen options={{ animation }} />;
}
