import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Styles a string as a row's secondary line, and passes any other node through. */
export function RowDescription({ children, ...props }: TextProps): ReactNode {
  if (typeof children !== 'string') return children;
  if (!children) return null;
  return (
    <Text variant="secondary" color="muted" {...props}>
      {children}
    </Text>
  );
}
