import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getRequestBodies, mockApi } from '@/testing/api';
import { getCurrentUrl, renderScreen } from '@/testing/render';
import { TEST_SESSION } from '@/testing/session';

import { MfaScreen } from './MfaScreen';
import { getSession } from './sessionStore';

const getCodeField = () => screen.getByLabelText('6-digit code');

function enterCode() {
  renderScreen(<MfaScreen />, { path: 'mfa', url: '/mfa?challengeId=c1&resendAfterSec=30' });
  fireEvent.changeText(getCodeField(), '482 917');
}

async function resendExpiredCode() {
  mockApi.onPost('/auth/mfa').reply(401, { code: 'code_expired', message: 'Code expired' });
  enterCode();
  await screen.findByText('Code expired');
  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
}

test('the sixth digit submits the code', async () => {
  mockApi.onPost('/auth/mfa').reply(200, TEST_SESSION);
  enterCode();
  await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
  expect(getRequestBodies('/auth/mfa')).toEqual([{ challengeId: 'c1', code: '482917' }]);
});

test('a wrong code is cleared for another attempt', async () => {
  mockApi.onPost('/auth/mfa').reply(401, { code: 'invalid_code', message: 'Incorrect code' });
  enterCode();
  await screen.findByText('Incorrect code');
  expect(getCodeField()).toHaveDisplayValue('');
});

test('after "No connection", Verify sends the same code', async () => {
  mockApi.onPost('/auth/mfa').networkErrorOnce().onPost('/auth/mfa').reply(200, TEST_SESSION);
  enterCode();
  await screen.findByText('No connection');
  await userEvent.press(screen.getByRole('button', { name: 'Verify' }));
  await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
});

test('a new code clears the expired one and restarts the resend delay', async () => {
  mockApi.onPost('/auth/mfa/resend').reply(200, { challengeId: 'c1', resendAfterSec: 30 });
  await resendExpiredCode();
  expect(await screen.findByText(/You can ask for a new code in/)).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('');
});

test('an expired challenge returns to Sign-in', async () => {
  mockApi.onPost('/auth/mfa/resend').reply(401, { code: 'challenge_expired', message: 'Expired' });
  await resendExpiredCode();
  await waitFor(() => expect(getCurrentUrl()).toBe('/sign-in'));
});
