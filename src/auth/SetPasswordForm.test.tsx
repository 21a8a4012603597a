import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getRequestBodies, mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { TEST_SESSION } from '@/testing/session';

import { loadLastDomain } from './lastDomain';
import { getSession } from './sessionStore';
import { SetPasswordForm } from './SetPasswordForm';

async function submitPassword(newPassword: string) {
  renderScreen(<SetPasswordForm />, { url: '/?domain=company.test&userId=maya' });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482917');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await userEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

test('a valid code sets the password and signs in', async () => {
  mockApi.onPost('/auth/password/reset').reply(200, TEST_SESSION);
  await submitPassword('long password');
  await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
  expect(getRequestBodies('/auth/password/reset')).toEqual([
    { domain: 'company.test', userId: 'maya', code: '482917', newPassword: 'long password' },
  ]);
});

test('the domain is kept for the next sign-in', async () => {
  mockApi.onPost('/auth/password/reset').reply(200, TEST_SESSION);
  await submitPassword('long password');
  await waitFor(async () => expect(await loadLastDomain()).toBe('company.test'));
});

test('a short password is refused before it is sent', async () => {
  await submitPassword('short');
  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(mockApi.history).toHaveLength(0);
});

test('a refused code shows its error and keeps the password', async () => {
  mockApi.onPost('/auth/password/reset').reply(422, { fieldErrors: { code: 'Incorrect code' } });
  await submitPassword('long password');
  expect(await screen.findByText('Incorrect code')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('long password');
});
