import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles, radii, spacing } from './theme';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface ChoiceProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** Exposes the choice as a checkbox instead of a radio button. */
  multiple?: boolean;
  shape?: 'tile' | 'circle';
  'aria-label'?: string;
}

export function Choice({
  label,
  selected,
  icon,
  multiple,
  shape = 'tile',
  ...props
}: ChoiceProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isTile = shape === 'tile';
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      haptic
      hitSlop={isTile ? 0 : spacing.xs}
      style={[styles.choice, styles[shape], selected && styles.selected]}
      {...props}
    >
      {icon && (
        <Icon
          icon={icon}
          size={18}
          color={selected ? 'accent' : 'muted'}
          weight={selected ? 'fill' : 'regular'}
        />
      )}
      <Text
        variant={isTile ? 'control' : 'secondaryStrong'}
        maxFontSizeMultiplier={isTile ? 1.5 : 1.2}
        style={[isTile && styles.tileLabel, selected && styles.selectedLabel]}
      >
        {label}
      </Text>
      {isTile && selected && !isCompact && (
        <Icon icon={CheckIcon} size={14} color="accent" weight="bold" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',

    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  tile: {
    minHeight: 48,
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  circle: {
    // Seven circles fit a 320 pt screen at 36 pt; hitSlop extends each to 44.
    minWidth: 36,
    maxWidth: 52,
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selected: { borderColor: theme.tones.accent.text, backgroundColor: theme.tones.accent.soft },
  tileLabel: { flex: 1 },
  selectedLabel: { color: theme.tones.accent.onSoft },
}));
