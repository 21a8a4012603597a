import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_TIMING } from './motion';
import { createStyles, MIN_TOUCH_SIZE, radii } from './theme';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_TRAVEL = 18;

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, FADE_TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      haptic
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, slideStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 44,
    padding: 3,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: theme.colors.inactive,
    backgroundColor: theme.colors.control,
  },
  trackOn: { borderColor: theme.tones.accent.solid, backgroundColor: theme.tones.accent.solid },
  thumb: { width: 18, height: 18, borderRadius: radii.full, backgroundColor: theme.colors.muted },
  thumbOn: { backgroundColor: theme.tones.accent.onSolid },
}));
