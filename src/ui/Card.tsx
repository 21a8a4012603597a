import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SurfaceContext } from './surface';
import { createStyles, radii, spacing, useTheme, type Tone } from './theme';

interface CardProps extends ViewProps {
  tone?: Tone;
  padded?: boolean;
}

export function Card({ tone, padded = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tint = tone && { backgroundColor: tones[tone].soft, borderColor: `${tones[tone].solid}66` };
  return (
    <SurfaceContext value="surface">
      <View style={[styles.card, padded && styles.padded, tint, style]} {...props} />
    </SurfaceContext>
  );
}

const useStyles = createStyles((theme) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
