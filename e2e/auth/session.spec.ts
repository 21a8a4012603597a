import type { Schemas } from '@/api/types';

import { storageKeys } from '../../dev/storageKeys';
import { expect, test } from '../support/fixtures';
import { getTab, restartOffline, signOut, waitForCachedText } from '../support/phone';
import { submitSignIn } from './signInForm';

test('a rejected access token is refreshed silently', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya);
  // Until the screens render, the browser's URL is not the route that a reload should open.
  await expect(getTab(page, 'Calls')).toBeVisible();
  await page.evaluate((key) => {
    const session = JSON.parse(localStorage.getItem(key) ?? '');
    localStorage.setItem(key, JSON.stringify({ ...session, accessToken: 'expired' }));
  }, storageKeys.session);

  const [response] = await Promise.all([page.waitForResponse('**/auth/refresh'), page.reload()]);

  expect(response.status()).toBe(200);
  await expect(getTab(page, 'Calls')).toBeVisible();
});

test('a phone that is signed out remotely returns to Sign-in', async ({
  company,
  createApiClient,
  signIn,
}) => {
  const { page, deviceId } = await signIn(company.users.maya);
  const otherPhone = await createApiClient(company.users.maya);

  await otherPhone.delete(`/devices/${deviceId}`);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test("the next user's sign-in leaves nothing of the previous user", async ({
  company,
  createApiClient,
  signIn,
}) => {
  const { maya, daniel } = company.users;
  const { page, deviceId } = await signIn(maya);
  await waitForCachedText(page, maya.email);

  await signOut(page);
  await submitSignIn(page, daniel);
  await waitForCachedText(page, `"userId":"${daniel.userId}"`);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(deviceId);
  const mayaApi = await createApiClient(maya);
  const devices = await mayaApi.get<Schemas['DeviceListSchema']>('/devices');
  expect(devices.items.map((device) => device.id)).not.toContain(deviceId);
});

test('the app opens offline from its cache', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya);
  await expect(getTab(page, 'Calls')).toBeVisible();
  await waitForCachedText(page, company.users.maya.email);

  await restartOffline(page);

  await expect(getTab(page, 'Calls')).toBeVisible();
});
