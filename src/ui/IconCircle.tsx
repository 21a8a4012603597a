import type { ReactElement } from 'react';

import { Circle } from './Circle';
import type { IconComponent } from './Icon';
import { useTheme, type Tone } from './theme';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  /** A stronger fill, for a circle that sits on its own soft tone. */
  emphasized?: boolean;
}

export function IconCircle({
  icon: Glyph,
  tone = 'neutral',
  size = 40,
  emphasized,
}: IconCircleProps): ReactElement {
  const { solid, soft, onSoft } = useTheme().tones[tone];
  return (
    <Circle aria-hidden size={size} fill={emphasized ? `${solid}55` : soft}>
      <Glyph size={Math.round(size / 2)} color={onSoft} weight="fill" />
    </Circle>
  );
}
