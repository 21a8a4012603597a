import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { SLIDE_TIMING } from './motion';
import { radii, spacing } from './theme';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  color: string;
}

/** The pill behind the selected one of `count` equal-width items. */
export function SlidingIndicator({
  index,
  count,
  color,
}: SlidingIndicatorProps): ReactElement | null {
  const position = useDerivedValue(() => withTiming(index, SLIDE_TIMING), [index]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.value * 100}%` }],
  }));
  if (index < 0) return null;
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.pill, { width: `${100 / count}%`, backgroundColor: color }, slideStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: spacing.xs, pointerEvents: 'none' },
  pill: { height: '100%', borderRadius: radii.full },
});
