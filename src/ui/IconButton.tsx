import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useButtonAppearance } from './buttonAppearance';
import { Circle } from './Circle';
import { Icon, type IconComponent, type IconWeight } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing, type Tone } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: 'neutral' | 'solid' | 'plain';
  tone?: Tone;
  size?: number;
  weight?: IconWeight;
  /** Makes the button a toggle, drawn solid while true. */
  selected?: boolean;
  caption?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  tone,
  size = 40,
  weight = 'fill',
  selected,
  caption,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { container, color } = useButtonAppearance(selected ? 'solid' : variant, tone);
  const iconSize = Math.round(Math.max(Math.min(size / 2, 20), size * 0.41));
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      haptic={selected !== undefined}
      style={[styles.target, style]}
      {...props}
    >
      <Circle size={size} style={container}>
        <Icon icon={icon} size={iconSize} color={color} weight={weight} />
      </Circle>
      {caption ? (
        <Text variant="secondaryStrong" align="center" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
