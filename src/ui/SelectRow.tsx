import type { ReactElement } from 'react';

import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { createStyles, radii, spacing } from './theme';

interface SelectRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'titleAccessory' | 'disabled' | 'aria-label'
> {
  selected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** Exposes the row as a checkbox instead of a radio button. */
  multiple?: boolean;
}

export function SelectRow({ selected, icon, multiple, ...props }: SelectRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      haptic
      subtitleLines={2}
      leading={
        icon && (
          <IconCircle icon={icon} tone={selected ? 'accent' : 'neutral'} emphasized={selected} />
        )
      }
      trailing={<SelectionMark selected={selected} />}
      style={[styles.row, selected && styles.selected, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createStyles((theme) => ({
  row: {
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginVertical: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: theme.tones.accent.soft },
  disabled: { opacity: 0.4 },
}));
