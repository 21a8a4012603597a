import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
      <DialogHost />
    </>
  );
}
