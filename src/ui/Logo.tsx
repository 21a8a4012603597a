import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from './theme';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { solid, onSolid } = useTheme().tones.accent;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={22} fill={solid} />
        <Path
          d="M22 26v-7h13a17 17 0 0 1 0 34H22v-7M16 36h14"
          fill="none"
          stroke={onSolid}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={36} cy={36} r={5.5} fill={onSolid} />
      </Svg>
    </View>
  );
}
