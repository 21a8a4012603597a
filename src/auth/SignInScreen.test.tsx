import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/api/client';
import { getAdapters } from '@/device/adapters';
import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { getCurrentUrl, renderScreen } from '@/testing/render';
import { signInTestUser, TEST_SESSION } from '@/testing/session';

import { getSession } from './sessionStore';
import { SignInScreen } from './SignInScreen';
import { signOut } from './useSignOut';

const pressSignIn = () => userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

async function submitCredentials() {
  renderScreen(<SignInScreen />);
  fireEvent.changeText(screen.getByLabelText('Company domain'), ' company.test ');
  fireEvent.changeText(screen.getByLabelText('User ID'), 'maya ');
  fireEvent.changeText(screen.getByLabelText('Password'), ' secret ');
  await pressSignIn();
}

test('empty fields show their errors and send nothing', async () => {
  renderScreen(<SignInScreen />);
  await pressSignIn();
  expect(await screen.findAllByText(/^Enter your/)).toHaveLength(3);
  expect(mockApi.history).toHaveLength(0);
});

test('the domain and user ID are trimmed, and the password is not', async () => {
  mockApi.onPost('/auth/login').reply(200, TEST_SESSION);
  await submitCredentials();
  await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
  expect(getRequestBodies('/auth/login')).toEqual([
    { domain: 'company.test', userId: 'maya', password: ' secret ' },
  ]);
});

test('a sign-in asks for the notification permission', async () => {
  mockApi.onPost('/auth/login').reply(200, TEST_SESSION);
  await submitCredentials();
  await waitFor(() => expect(getAdapters().notifications.requestPermission).toHaveBeenCalled());
});

test('an MFA challenge opens the code screen without a session', async () => {
  const challenge = { mfaRequired: true, challengeId: 'c1', maskedEmail: 'm', resendAfterSec: 30 };
  mockApi.onPost('/auth/login').reply(200, challenge);
  await submitCredentials();
  await waitFor(() => expect(getCurrentUrl()).toMatch(/^\/mfa\?.*challengeId=c1/));
  expect(getSession()).toBeNull();
});

test('a 401 shows "Incorrect credentials" and causes no refresh', async () => {
  mockApi.onPost('/auth/login').reply(401, { message: 'Incorrect credentials' });
  await submitCredentials();
  expect(await screen.findByText('Incorrect credentials')).toBeOnTheScreen();
  expect(mockApi.history).toHaveLength(1);
});

test.each([
  ['offline', () => setOnline(false)],
  ['a network failure', () => mockApi.onPost('/auth/login').networkError()],
  ['a timeout', () => mockApi.onPost('/auth/login').timeout()],
])('%s shows "No connection" and keeps the input', async (_, arrangeFailure) => {
  arrangeFailure();
  await submitCredentials();
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(' secret ');
});

test("the last sign-in's domain is filled in", async () => {
  await AsyncStorage.setItem('deskline.lastDomain', 'company.test');
  renderScreen(<SignInScreen />);
  expect(await screen.findByDisplayValue('company.test')).toBeOnTheScreen();
});

test('a rejected refresh is explained', async () => {
  signInTestUser();
  mockApi.onAny().reply(401);
  await api.get('/me').catch(() => undefined);

  renderScreen(<SignInScreen />);

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test("the user's own sign-out needs no explanation", async () => {
  signInTestUser();
  mockApi.onAny().reply(401);
  await signOut();

  renderScreen(<SignInScreen />);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText('You were signed out')).toBeNull();
});
