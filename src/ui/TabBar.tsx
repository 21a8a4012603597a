import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import type { IconComponent } from './Icon';
import { TAB_LIST_ROLE } from './roles';
import { SlidingIndicator } from './SlidingIndicator';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './tabBarLayout';
import { Text } from './Text';
import { createStyles, radii, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

export interface TabItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  tabs: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const marginHorizontal = useIsCompact() ? spacing.sm : spacing.lg;
  const activeIndex = tabs.findIndex((tab) => tab.key === activeKey);
  return (
    <View {...TAB_LIST_ROLE} aria-label="Main" style={[styles.bar, { bottom, marginHorizontal }]}>
      <TabBarBackground />
      <SlidingIndicator index={activeIndex} count={tabs.length} color={colors.capsule} />
      {tabs.map((tab) => (
        <Tab
          key={tab.key}
          tab={tab}
          isActive={tab.key === activeKey}
          onPress={() => onSelect(tab.key)}
        />
      ))}
    </View>
  );
}

function TabBarBackground(): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  if (isLiquidGlassAvailable()) return <GlassView style={styles.background} />;
  return (
    <BlurView tint={scheme} intensity={60} style={styles.background}>
      <View style={[styles.background, styles.tint]} />
    </BlurView>
  );
}

interface TabProps {
  tab: TabItem;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ tab, isActive, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { label, icon: Glyph, badgeCount = 0 } = tab;
  const color = isActive ? tones.accent.onSoft : colors.text;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden>
        <Glyph size={22} color={color} weight={isActive ? 'fill' : 'regular'} />
      </View>
      <Text variant="micro" numberOfLines={1} allowFontScaling={false} style={{ color }}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  tint: { borderWidth: 1, borderColor: theme.colors.border, backgroundColor: theme.colors.glass },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.full,
  },
  badge: { position: 'absolute', top: spacing.xxs, left: '50%', marginLeft: spacing.sm },
}));
