import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from './theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  flex,
  wrap,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && styles.flex, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flex: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
