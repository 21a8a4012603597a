import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { currentUserQuery, getCurrentUser } from '@/auth/currentUser';
import { applyCall, useCallStore } from '@/calls/state/callStore';
import { mockApi } from '@/testing/api';
import { createCall } from '@/testing/calls/factories';
import { establishCall, startCallService } from '@/testing/calls/service';
import { pressButton } from '@/testing/interactions';
import { renderRoutes } from '@/testing/render';
import { TEST_USER } from '@/testing/session';
import { confirmAction } from '@/ui/dialog';
import { Sheet } from '@/ui/Sheet';

import { SignedInLayout } from './SignedInLayout';

const BANNER = { name: /^Return to call/ };

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <Text>Sheet content</Text>
    </Sheet>
  );
}

function renderApp(url: string) {
  const routes = {
    '(app)/_layout': SignedInLayout,
    '(app)/contacts': SheetScreen,
    '(app)/settings/profile': () => <Text>Profile</Text>,
    '(app)/call/index': () => <Text>Active Call</Text>,
  };
  renderRoutes(routes, url);
}

beforeEach(startCallService);

test('the banner leads from a screen outside the tabs to the call, which has none', async () => {
  await establishCall();
  useCallStore.setState({ isCallScreenRequested: false });
  renderApp('/settings/profile');

  await pressButton(BANNER.name);

  expect(screen.getByText('Active Call')).toBeOnTheScreen();
  expect(screen.queryByRole('button', BANNER)).toBeNull();
});

test('a dialed call has no banner before Active Call opens', async () => {
  renderApp('/settings/profile');

  await act(async () => {
    useCallStore.setState({ pendingJoinCount: 1 });
    applyCall(createCall({ state: 'dialing' }));
  });

  expect(screen.queryByRole('button', BANNER)).toBeNull();
});

test('the banner appears when the user leaves Active Call', async () => {
  renderApp('/settings/profile');
  await establishCall();

  await act(async () => router.back());

  expect(screen.getByRole('button', BANNER)).toBeOnTheScreen();
});

test('an open sheet does not cover the next screen', async () => {
  renderApp('/contacts');
  await screen.findByText('Sheet content');

  await act(async () => router.push('/settings/profile'));

  expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).toBeNull();
});

test('an open dialog is cancelled when Active Call opens', async () => {
  renderApp('/settings/profile');
  await act(async () => void confirmAction({ title: 'Sign out?', confirmLabel: 'Sign out' }));

  await establishCall();

  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(screen.getByText('Active Call')).toBeOnTheScreen();
});

test("navigation picks up an administrator's change to the user", async () => {
  renderApp('/contacts');
  mockApi.onGet('/me').reply(200, { ...TEST_USER, contactCenterEnabled: true });
  queryClient.setQueryData(currentUserQuery.queryKey, TEST_USER, { updatedAt: 1 });

  await act(async () => router.push('/settings/profile'));

  await waitFor(() => expect(getCurrentUser()?.contactCenterEnabled).toBe(true));
});
