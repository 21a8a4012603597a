import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { IncomingCallCard } from './incoming/IncomingCallCard';
import { useCallStore } from './state/callStore';
import { selectInAppRingingCall } from './state/selectors';

// The request is state, not a router call, because a call can be answered before any screen exists.
function useCallScreenRequest(): void {
  const isRequested = useCallStore((state) => state.isCallScreenRequested);
  const pathname = usePathname();

  useEffect(() => {
    if (!isRequested) return;
    useCallStore.setState({ isCallScreenRequested: false });
    if (pathname === '/dialer') router.replace('/call');
    else if (pathname.startsWith('/call/')) router.dismissTo('/call');
    else if (pathname !== '/call') router.push('/call');
  }, [isRequested, pathname]);
}

/** Floats above every signed-in screen. */
export function CallOverlay(): ReactElement | null {
  useCallScreenRequest();
  const ringingCall = useCallStore(selectInAppRingingCall);
  return ringingCall ? <IncomingCallCard key={ringingCall.id} call={ringingCall} /> : null;
}
