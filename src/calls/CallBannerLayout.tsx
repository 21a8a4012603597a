import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { TopBannerLayout } from '@/ui/TopBannerLayout';

import { ReturnToCallBanner } from './ReturnToCallBanner';
import { type Call, useCallStore } from './state/callStore';
import { selectForegroundCall } from './state/selectors';

interface CallBannerLayoutProps {
  routeName: string;
  children: ReactNode;
}

/** A new call gets no banner until the user leaves its screen, so nothing shifts as that opens. */
function useBannerCall(): Call | undefined {
  const call = useCallStore(selectForegroundCall);
  const isOpening = useCallStore(
    (state) => state.pendingJoinCount > 0 || state.isCallScreenRequested,
  );
  const isCovered = usePathname().startsWith('/call') || isOpening;
  const [wasShown, setWasShown] = useState(false);
  const isShown = call !== undefined && (wasShown || !isCovered);
  if (isShown !== wasShown) setWasShown(isShown);
  return isShown ? call : undefined;
}

/** Puts the return-to-call banner on a screen, unless it is one of the call's own screens. */
export function CallBannerLayout({ routeName, children }: CallBannerLayoutProps): ReactElement {
  const call = useBannerCall();
  const banner = call && !routeName.startsWith('call/') ? <ReturnToCallBanner call={call} /> : null;
  return <TopBannerLayout banner={banner}>{children}</TopBannerLayout>;
}
