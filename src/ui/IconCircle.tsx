import type { ReactElement } from 'react';

import { Circle } from './Circle';
import type { IconComponent } from './Icon';
import { useTheme, type Tone } from './theme';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon: Glyph,
  tone = 'neutral',
  size = 40,
}: IconCircleProps): ReactElement {
  const { soft, onSoft } = useTheme().tones[tone];
  return (
    <Circle aria-hidden size={size} fill={soft}>
      <Glyph size={Math.round(size / 2)} color={onSoft} weight="fill" />
    </Circle>
  );
}
