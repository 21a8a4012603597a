import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface CircleProps extends ViewProps {
  size: number;
  fill?: string;
}

export function Circle({ size, fill, style, ...props }: CircleProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return <View style={[styles.circle, shape, style]} {...props} />;
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
