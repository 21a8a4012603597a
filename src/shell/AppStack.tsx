import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useTheme } from '@/ui/theme';

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
