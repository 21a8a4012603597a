import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { TAB_BAR_HEIGHT, useTabBarOffset } from './tabBarLayout';
import { spacing, useTheme } from './theme';

const OVERHANG = spacing.lg;
const FADE_HEIGHT = OVERHANG + spacing.md;

/** Fades a list into the background, so that no row shows beside or below the tab bar. */
export function TabBarFade(): ReactElement {
  const gradientId = useId();
  const { background } = useTheme().colors;
  const height = useTabBarOffset() + TAB_BAR_HEIGHT + OVERHANG;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={FADE_HEIGHT / height} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
