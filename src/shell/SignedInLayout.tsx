import { useQuery } from '@tanstack/react-query';

import { currentUserQuery } from '@/auth/currentUser';
import { useSessionStore } from '@/auth/sessionStore';
import { CallBannerLayout } from '@/calls/CallBannerLayout';
import { CallOverlay } from '@/calls/CallOverlay';
import { useNotificationRouting } from '@/notifications/useNotificationRouting';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';

import { AppStack } from './AppStack';
import { useProvisioningRefresh } from './useProvisioningRefresh';

/** The signed-in screens. Overlays that float above all of them follow the stack. */
function SignedInScreens() {
  useNotificationRouting();
  useProvisioningRefresh();
  return (
    <>
      <AppStack
        screenLayout={({ route, children }) => (
          <CallBannerLayout routeName={route.name}>{children}</CallBannerLayout>
        )}
      />
      <CallOverlay />
    </>
  );
}

/** Renders the screens once the user is known, so that `useCurrentUser` always has a value. */
function CurrentUserGate() {
  const userQuery = useQuery(currentUserQuery);
  if (userQuery.data) return <SignedInScreens />;
  return (
    <Screen>
      <QueryState query={userQuery}>{null}</QueryState>
    </Screen>
  );
}

export function SignedInLayout() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  // The screens unmount before the cache is cleared, even while the exit animation runs.
  return isSignedIn ? <CurrentUserGate /> : null;
}
