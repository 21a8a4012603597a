import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';

/** A scrolling, keyboard-aware screen without a header. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame>
      <ScrollArea>{children}</ScrollArea>
    </ScreenFrame>
  );
}
