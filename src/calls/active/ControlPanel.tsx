import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/ui/Flex';
import { SurfaceContext } from '@/ui/surface';
import { createStyles, radii, spacing } from '@/ui/theme';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

export function ControlPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const gap = useIsShortWindow() ? 'md' : 'xl';
  const padding = { paddingTop: spacing[gap], paddingBottom: bottom + spacing[gap] };
  return (
    <SurfaceContext value="surface">
      <Column gap={gap} style={[styles.panel, padding]}>
        {children}
      </Column>
    </SurfaceContext>
  );
}

const useStyles = createStyles((theme) => ({
  panel: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
