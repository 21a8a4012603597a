import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from './theme';

interface ScreenFrameProps {
  /** False when a header draws behind the status bar and applies the inset itself. */
  insetTop?: boolean;
  children: ReactNode;
}

export function ScreenFrame({ insetTop = true, children }: ScreenFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: insetTop ? top : 0, paddingLeft: left, paddingRight: right };
  return <View style={[useStyles().frame, padding]}>{children}</View>;
}

const useStyles = createStyles((theme) => ({
  frame: { flex: 1, backgroundColor: theme.colors.background },
}));
