import type { ViewStyle } from 'react-native';

import { useControlFill } from './surface';
import { useTheme, type ColorName, type Tone } from './theme';

export type ButtonVariant = 'solid' | 'neutral' | 'outline' | 'text' | 'plain';

interface ButtonAppearance {
  container: ViewStyle;
  color: ColorName;
}

export function useButtonAppearance(variant: ButtonVariant, tone?: Tone): ButtonAppearance {
  const { colors, tones } = useTheme();
  const controlFill = useControlFill();
  switch (variant) {
    case 'solid':
      return { container: { backgroundColor: tones[tone ?? 'accent'].solid }, color: 'onSolid' };
    case 'neutral':
      return { container: { backgroundColor: controlFill }, color: tone ?? 'text' };
    case 'outline':
      return {
        container: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
        color: tone ?? 'text',
      };
    case 'text':
      return { container: {}, color: tone ?? 'accent' };
    case 'plain':
      return { container: {}, color: tone ?? 'muted' };
  }
}
