import type { ReactElement } from 'react';

import { Circle } from './Circle';
import { useTheme, type Tone } from './theme';

export function Dot({ tone, size = 10 }: { tone: Tone; size?: number }): ReactElement {
  const { colors, tones } = useTheme();
  return <Circle size={size} fill={tone === 'neutral' ? colors.inactive : tones[tone].text} />;
}
