import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { api } from '@/api/client';
import { restoreSession } from '@/auth/sessionStore';
import { getAdapters } from '@/device/adapters';
import { mockApi } from '@/testing/api';
import { renderRoutes } from '@/testing/render';
import { signInTestUser, TEST_SESSION } from '@/testing/session';

import { AppStack } from './AppStack';
import { RootLayout } from './RootLayout';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

function renderApp() {
  const routes = {
    _layout: RootLayout,
    '(app)/_layout': AppStack,
    '(app)/index': () => <Text>Calls</Text>,
    '(auth)/_layout': AppStack,
    '(auth)/sign-in': () => <Text>Sign-in</Text>,
  };
  renderRoutes(routes, '/');
}

test('a rejected refresh opens Sign-in', async () => {
  signInTestUser();
  renderApp();
  await screen.findByText('Calls');

  mockApi.onAny().reply(401);
  await act(() => Promise.allSettled(Array.from({ length: 5 }, () => api.get('/me'))));

  expect(await screen.findByText('Sign-in')).toBeOnTheScreen();
});

test('a locked keychain offers Retry instead of Sign-in', async () => {
  const { tokenStorage } = getAdapters();
  await tokenStorage.write(JSON.stringify(TEST_SESSION));
  jest.mocked(tokenStorage.read).mockRejectedValueOnce(new Error('User interaction not allowed'));
  await restoreSession();
  renderApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Calls')).toBeOnTheScreen();
});
