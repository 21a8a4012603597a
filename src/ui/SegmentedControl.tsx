import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { TAB_LIST_ROLE } from './roles';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View {...TAB_LIST_ROLE} aria-label={label} style={styles.control}>
      <View style={styles.track} />
      <SlidingIndicator index={selectedIndex} count={options.length} color={tones.accent.solid} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSolid' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && (
              <Icon
                icon={option.icon}
                size={16}
                color={color}
                weight={isSelected ? 'fill' : 'regular'}
              />
            )}
            <Text
              variant="control"
              color={color}
              align="center"
              maxFontSizeMultiplier={options.length > 2 ? 1.3 : 1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  track: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
}));
