import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import { Circle } from './Circle';
import { Icon } from './Icon';
import { createStyles } from './theme';

export function SelectionMark({ selected }: { selected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Circle size={24} style={selected ? styles.selected : styles.unselected}>
      {selected && <Icon icon={CheckIcon} size={14} color="onSolid" weight="bold" />}
    </Circle>
  );
}

const useStyles = createStyles((theme) => ({
  selected: { backgroundColor: theme.tones.accent.solid },
  unselected: { borderWidth: 1.5, borderColor: theme.colors.inactive },
}));
