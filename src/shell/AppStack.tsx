import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { useTheme } from '@/ui/theme';

type AppStackProps = Pick<ComponentProps<typeof Stack>, 'children' | 'screenLayout'>;

/** A stack whose screens draw their own headers. */
export function AppStack({ children, screenLayout }: AppStackProps) {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // On iOS 26 the default also goes back on a drag that is meant for a slider or a photo.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
}
