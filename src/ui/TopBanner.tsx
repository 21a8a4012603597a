import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FontScaleLimit } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii, spacing, type Tone, useTheme } from './theme';
import { Touchable } from './Touchable';

interface TopBannerProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
  /** A timer or status, at the end. */
  children: ReactNode;
}

/** The pill in `TopBannerLayout` that leads back to something in progress. */
export function TopBanner({
  icon,
  tone,
  title,
  detail,
  onPress,
  children,
}: TopBannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].solid;
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      style={[styles.banner, { backgroundColor }]}
      onPress={onPress}
    >
      <Icon icon={icon} color="onSolid" weight="fill" />
      <FontScaleLimit value={1.3}>
        <Text variant="callout" color="onSolid" numberOfLines={1} style={styles.title}>
          <Text variant="rowTitle">{title}</Text>
          {` · ${detail}`}
        </Text>
        {children}
      </FontScaleLimit>
      <Icon icon={CaretRightIcon} size={14} color="onSolid" weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  title: { flex: 1 },
});
