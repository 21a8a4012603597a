import { addMinutes } from 'date-fns/addMinutes';

import { enterCode, fillAccount, submitSignIn } from '../auth/signInForm';
import { test } from './support';

test('auth', async ({ page, company, devConsole, capture, press }) => {
  const { noah } = company.users;
  await page.goto('/');
  await capture('auth/sign-in', 'Forgot password?');
  await submitSignIn(page, { ...noah, password: 'wrong-password' });
  await capture('auth/sign-in-error', 'Incorrect credentials');

  await submitSignIn(page, noah);
  await capture('auth/mfa', 'Enter your code');
  await enterCode(page, '000000');
  await capture('auth/mfa-error', 'Incorrect code');
  await devConsole.setClock(addMinutes(new Date(), 6));
  await enterCode(page, await devConsole.waitForMailCode(noah));
  await capture('auth/mfa-expired', 'Code expired');
  await press('Back');

  await press('I have an invitation');
  await capture('auth/invitation', 'Welcome to Deskline');
  await press('Back');

  await fillAccount(page, noah);
  await press('Forgot password');
  await capture('auth/forgot-password', 'Reset your password');
  await press('Send code');
  await press('Save and sign in');
  await capture('auth/reset-password-invalid', 'Check your email');
});

test('auth: revoked session', async ({ page, company, signIn, capture }) => {
  const { api, deviceId } = await signIn(company.users.maya);
  await api.delete(`/devices/${deviceId}`);
  await page.reload();
  await capture('auth/sign-in-revoked', 'You were signed out');
});
