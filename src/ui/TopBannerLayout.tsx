import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from './theme';

interface TopBannerLayoutProps {
  banner: ReactNode;
  children: ReactNode;
}

/** Draws `banner` under the status bar and takes over the top inset from `children`. */
export function TopBannerLayout({ banner, children }: TopBannerLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={[styles.layout, { paddingTop: insets.top }]}>
      <View style={styles.banner}>{banner}</View>
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  layout: { flex: 1, backgroundColor: theme.colors.background },
  banner: { paddingHorizontal: spacing.lg },
}));
