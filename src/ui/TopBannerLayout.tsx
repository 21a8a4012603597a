import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';

interface TopBannerLayoutProps {
  banner: ReactNode;
  children: ReactNode;
}

/**
 * Draws `banner` under the status bar and adds its height to the top inset of `children`.
 * They keep the window's frame, from which keyboard avoidance is calculated.
 */
export function TopBannerLayout({ banner, children }: TopBannerLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top + bannerHeight }),
    [insets, bannerHeight],
  );
  return (
    <View style={styles.layout}>
      <View
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={[styles.banner, { top: insets.top }]}
      >
        {banner}
      </View>
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  banner: { position: 'absolute', left: spacing.lg, right: spacing.lg, zIndex: 1 },
});
