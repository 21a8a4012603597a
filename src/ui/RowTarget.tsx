import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

/** The content area of a row: a button if it has `onPress`, otherwise a plain view. */
export function RowTarget(props: TouchableProps): ReactElement {
  if (props.onPress) return <Touchable feedback="highlight" {...props} />;
  return <View style={props.style}>{props.children}</View>;
}
