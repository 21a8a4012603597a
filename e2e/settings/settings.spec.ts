import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const getRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

test('a status and its note show in More', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/more' });
  await getRow(page, 'Available').click();
  await page.getByRole('radio', { name: /^Busy/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Stock check');

  await getRow(page, 'Save').click();

  await expect(getRow(page, 'Busy')).toContainText('Stock check');
});

test('a notification switch shows in More', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/more' });
  await getRow(page, 'Notifications').click();

  await page.getByRole('switch', { name: 'Chat messages' }).click();

  await getRow(page, 'Back').click();
  await expect(getRow(page, 'Notifications')).toContainText('Custom');
});

test('the time zone is saved', async ({ company, signIn }) => {
  const { page, api } = await signIn(company.users.maya, { path: '/settings/profile' });
  await getRow(page, 'Time zone').click();
  await page.getByRole('searchbox').fill('new york');

  await page.getByRole('radio', { name: /^New York/ }).click();

  await expect(getRow(page, 'Time zone')).toContainText('New York');
  expect(await api.get('/me')).toMatchObject({ timeZone: 'America/New_York' });
});

test('another phone is signed out remotely', async ({ company, signIn, openClient }) => {
  const { page: lostPhone } = await openClient(company.users.maya);
  const { page } = await signIn(company.users.maya, { path: '/settings/devices' });

  await getRow(page, 'Sign out ').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getRow(lostPhone, 'Sign in')).toBeVisible();
  await expect(getRow(page, 'Sign out ')).toHaveCount(0);
});

test('the password changes only with the current one', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/settings/password' });
  const currentPassword = page.getByLabel('Current password');
  await page.getByLabel('New password').fill('a longer passphrase');

  await currentPassword.fill('incorrect');
  await getRow(page, 'Change password').click();
  await expect(currentPassword).toHaveAttribute('aria-invalid', 'true');

  await currentPassword.fill(company.users.maya.password);
  await getRow(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
});
