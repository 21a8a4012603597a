import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useButtonAppearance } from './buttonAppearance';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'neutral' | 'solid' | 'outline';
  tone?: Tone;
  disabled?: boolean;
}

export function ActionTile({
  icon,
  label,
  variant = 'neutral',
  tone,
  ...props
}: ActionTileProps): ReactElement {
  const { container, color } = useButtonAppearance(variant, tone);
  return (
    <Touchable aria-label={label} style={[styles.tile, container]} {...props}>
      <Icon icon={icon} size={22} color={color} weight="fill" />
      <Text variant="secondaryStrong" color={color} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});
