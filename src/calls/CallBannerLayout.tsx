import type { ReactElement, ReactNode } from 'react';

import { TopBannerLayout } from '@/ui/TopBannerLayout';

import { ReturnToCallBanner } from './ReturnToCallBanner';
import { useCallStore } from './state/callStore';
import { selectForegroundCall } from './state/selectors';

interface CallBannerLayoutProps {
  routeName: string;
  children: ReactNode;
}

/** Puts the return-to-call banner on a screen, unless it is one of the call's own screens. */
export function CallBannerLayout({ routeName, children }: CallBannerLayoutProps): ReactElement {
  const call = useCallStore(selectForegroundCall);
  const banner = call && !routeName.startsWith('call/') ? <ReturnToCallBanner call={call} /> : null;
  return <TopBannerLayout banner={banner}>{children}</TopBannerLayout>;
}
