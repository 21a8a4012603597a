import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useButtonAppearance } from './buttonAppearance';
import { useHasLargeText } from './fontScale';
import { Icon, type IconComponent, type IconWeight } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii, resolveColor, spacing, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'neutral' | 'outline' | 'text';
  tone?: Tone;
  size?: 'large' | 'small';
  icon?: IconComponent;
  iconWeight?: IconWeight;
  trailingIcon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Shares a Row's width equally with its siblings. */
  flex?: boolean;
  haptic?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'solid',
  tone,
  size = 'large',
  icon,
  iconWeight,
  trailingIcon,
  loading,
  disabled,
  flex,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isMuted = disabled && variant === 'solid';
  const { container, color } = useButtonAppearance(
    isMuted ? 'neutral' : variant,
    isMuted ? undefined : tone,
  );
  // Side by side, large labels need the icon's width.
  const hasIcon = !(useHasLargeText() && flex) && !loading;
  const isLarge = size === 'large';
  const iconSize = isLarge ? 20 : 16;
  // Small buttons carry line glyphs such as Plus, whose fill weight is a solid square.
  const weight = iconWeight ?? (isLarge ? 'fill' : 'bold');
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.target, flex && styles.flex]}
      {...props}
    >
      <View style={[styles.pill, styles[size], flex && styles.narrow, container]}>
        {loading && <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />}
        {icon && hasIcon && <Icon icon={icon} size={iconSize} color={color} weight={weight} />}
        <Text
          variant={isLarge ? 'bodyStrong' : 'control'}
          color={color}
          align="center"
          maxFontSizeMultiplier={isLarge && !flex ? 1.5 : 1.4}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} weight="bold" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  flex: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  large: { minHeight: 48, gap: spacing.sm, paddingHorizontal: spacing.xxl },
  narrow: { paddingHorizontal: spacing.md },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14 },
});
