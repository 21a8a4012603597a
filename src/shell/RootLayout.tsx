import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { queryClient } from '@/api/queryClient';
import { restoreSession, useSessionStore } from '@/auth/sessionStore';
import { ErrorState } from '@/ui/ErrorState';
import { Screen } from '@/ui/Screen';
import { UiProvider } from '@/ui/UiProvider';

import { AppStack } from './AppStack';

function RootNavigator() {
  const status = useSessionStore((state) => state.status);

  useEffect(() => {
    if (status !== 'restoring') hideSplashScreen();
  }, [status]);

  if (status === 'restoring') return null;
  if (status === 'locked') {
    return (
      <Screen>
        <ErrorState
          title="Can't open your account"
          message="Unlock your phone, then try again."
          onRetry={restoreSession}
        />
      </Screen>
    );
  }
  return (
    <AppStack>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </AppStack>
  );
}

export function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <RootNavigator />
      </UiProvider>
    </QueryClientProvider>
  );
}
