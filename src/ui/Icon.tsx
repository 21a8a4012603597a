import type { IconProps as GlyphProps } from 'phosphor-react-native';
import { type ComponentType, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { resolveColor, useTheme, type ColorName } from './theme';

export type IconComponent = ComponentType<GlyphProps>;
export type IconWeight = GlyphProps['weight'];

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
}

/** A decorative Phosphor glyph. The enclosing control carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  weight,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={resolveColor(theme, color)} weight={weight} />
    </View>
  );
});
