import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { triggerHaptic } from './haptics';
import { FADE_TIMING } from './motion';
import { createStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `scale` suits buttons; `highlight` gives a row the pressed colour. */
  feedback?: 'scale' | 'highlight';
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

export function Touchable({
  feedback = 'scale',
  haptic,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const pressableProps: Omit<TouchableProps, 'style'> = {
    role: 'button',
    ...props,
    onPress: (event) => {
      // The second half of a double tap can reach a screen that is already sliding away.
      if (navigation?.isFocused() === false) return;
      if (haptic) triggerHaptic();
      onPress?.(event);
    },
  };
  if (feedback === 'scale') return <ScalingPressable {...pressableProps} style={style} />;
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.highlighted]}
    />
  );
}

function ScalingPressable({
  onPressIn,
  onPressOut,
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed ? PRESSED_SCALE : 1, FADE_TIMING) }],
  }));
  return (
    <AnimatedPressable
      {...props}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        style,
        scaleStyle,
        isPressed && styles.dimmed,

        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles((theme) => ({
  highlighted: { backgroundColor: theme.colors.pressed },
  dimmed: { opacity: 0.75 },

  disabled: { opacity: 0.4 },
}));
