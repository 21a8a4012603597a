import { addMinutes } from 'date-fns/addMinutes';

import { expect, test } from '../support/fixtures';
import { getTab } from '../support/phone';
import { enterCode, fillAccount, submitNewPassword, submitSignIn } from './signInForm';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: credentials and the MFA code open Calls with "No calls yet"', async ({
  page,
  company,
  devConsole,
}) => {
  await submitSignIn(page, company.users.noah);
  await enterCode(page, await devConsole.waitForMailCode(company.users.noah));

  await expect(getTab(page, 'Calls')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('a wrong password shows "Incorrect credentials"', async ({ page, company }) => {
  await submitSignIn(page, { ...company.users.maya, password: 'wrong-password' });

  await expect(page.getByText('Incorrect credentials')).toBeVisible();
});

test('an expired code shows "Code expired", and a new code signs in', async ({
  page,
  company,
  devConsole,
}) => {
  const { noah } = company.users;
  await submitSignIn(page, noah);
  const expiredCode = await devConsole.waitForMailCode(noah);
  await devConsole.setClock(addMinutes(new Date(), 6));

  await enterCode(page, expiredCode);
  await expect(page.getByText('Code expired')).toBeVisible();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('Code expired')).toBeHidden();
  await enterCode(page, await devConsole.waitForMailCode(noah, 2));

  await expect(getTab(page, 'Calls')).toBeVisible();
});

test('a forgotten password is replaced with an emailed code', async ({
  page,
  company,
  devConsole,
}) => {
  const { maya } = company.users;
  await fillAccount(page, maya);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await submitNewPassword(page, await devConsole.waitForMailCode(maya));

  await expect(getTab(page, 'Calls')).toBeVisible();
});

test('an invitation code sets the first password', async ({ page, company, devConsole }) => {
  const { aisha } = company.users;
  await devConsole.post('/dev/invitations', { domain: aisha.domain, userId: aisha.userId });

  await page.getByRole('button', { name: 'I have an invitation' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome to Deskline' })).toBeVisible();
  await fillAccount(page, aisha);
  await submitNewPassword(page, await devConsole.waitForMailCode(aisha));

  await expect(getTab(page, 'Calls')).toBeVisible();
});
