import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatarTone, getInitials } from './avatarAppearance';
import { Circle } from './Circle';
import { Dot } from './Dot';
import { IconCircle } from './IconCircle';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { fonts, radii, spacing, useTheme, type Tone } from './theme';

interface AvatarProps {
  /** A missing name or a phone number draws the unknown-person glyph. */
  name?: string | null;
  size?: number;
  group?: boolean;
  ringTone?: Tone;
  presenceTone?: Tone;
  /** Overrides the colour behind the presence dot, which defaults to the enclosing container's. */
  surface?: 'background' | 'surface';
}

const PRESENCE_RING_WIDTH = 3;

/** Decorative: the name and the presence state must also appear as text beside it. */
export function Avatar({
  name,
  size = 40,
  group,
  ringTone,
  presenceTone,
  surface,
}: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const enclosingSurface = useContext(SurfaceContext);
  const dotSize = Math.round(Math.max(10, size * 0.22));
  return (
    <View aria-hidden style={ringTone && [styles.ring, { borderColor: tones[ringTone].text }]}>
      {group ? (
        <IconCircle icon={UsersThreeIcon} tone="accent" size={size} />
      ) : (
        <Initials name={name ?? ''} size={size} />
      )}
      {presenceTone && (
        <Circle
          size={dotSize + 2 * PRESENCE_RING_WIDTH}
          fill={colors[surface ?? enclosingSurface]}
          style={styles.presence}
        >
          <Dot tone={presenceTone} size={dotSize} />
        </Circle>
      )}
    </View>
  );
}

function Initials({ name, size }: { name: string; size: number }): ReactElement {
  const { soft, onSoft } = useTheme().tones[getAvatarTone(name)];
  const initials = getInitials(name);
  if (!initials) return <IconCircle icon={UserIcon} size={size} />;
  const font = { color: onSoft, fontSize: size * 0.36, lineHeight: size / 2 };
  return (
    <Circle size={size} fill={soft}>
      <Text allowFontScaling={false} style={[styles.initials, font]}>
        {initials}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.xs, borderWidth: 2, borderRadius: radii.full },
  presence: { position: 'absolute', right: -2, bottom: -2 },
  initials: { fontFamily: fonts.bold },
});
