import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

const useStyles = createStyles((theme) => ({
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
