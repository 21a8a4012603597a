import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

/** A round, captioned button that shares its Row equally. */
export function CallControl(props: IconButtonProps): ReactElement {
  const size = useIsShortWindow() ? 52 : 64;
  return <IconButton size={size} caption={props.label} haptic style={styles.control} {...props} />;
}

const styles = StyleSheet.create({ control: { flex: 1 } });
