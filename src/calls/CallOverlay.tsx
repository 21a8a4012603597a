import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { resolveDialog } from '@/ui/dialog';

import { IncomingCallCard } from './incoming/IncomingCallCard';
import { useCallStore } from './state/callStore';
import { selectInAppRingingCall } from './state/selectors';

// The request is state, not a router call, because a call can be answered before any screen exists.
function useCallScreenRequest(): void {
  const isRequested = useCallStore((state) => state.isCallScreenRequested);
  const pathname = usePathname();

  useEffect(() => {
    if (!isRequested) return;
    Keyboard.dismiss();
    resolveDialog(false);
    if (pathname === '/call') useCallStore.setState({ isCallScreenRequested: false });
    else if (pathname === '/dialer') router.replace('/call');
    else if (pathname.startsWith('/call/')) router.dismissTo('/call');
    else router.push('/call');
  }, [isRequested, pathname]);
}

/** Sheets and dialogs are drawn above the incoming call card, and would block its buttons. */
function useOverlayDismissal(ringingCallId: string | undefined): void {
  const { dismissAll } = useBottomSheetModal();
  useEffect(() => {
    if (!ringingCallId) return;
    dismissAll();
    resolveDialog(false);
  }, [ringingCallId, dismissAll]);
}

/** Floats above every signed-in screen. */
export function CallOverlay(): ReactElement | null {
  useCallScreenRequest();
  const ringingCall = useCallStore(selectInAppRingingCall);
  useOverlayDismissal(ringingCall?.id);
  return ringingCall ? <IncomingCallCard key={ringingCall.id} call={ringingCall} /> : null;
}
