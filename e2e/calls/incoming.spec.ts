import type { Schemas } from '@/api/types';

import { expect } from '../support/fixtures';
import { getButton, signOut } from '../support/phone';
import { CUSTOMER, expectConnected, getIncomingCard, test } from './support';

test('an answered call stays connected while it is minimized', async ({
  incomingCall: { page, caller },
  company,
  phones,
}) => {
  await getButton(page, 'Answer').click();

  await getButton(page, 'Minimize').click();

  await phones.expectToHear(caller, await phones.waitForMobile(company.users.maya));
  await page.getByRole('button', { name: 'Return to call' }).click();
  await expectConnected(page);
});

test("an answered call's timeline names this phone", async ({
  incomingCall: { page, caller },
  phones,
}) => {
  await getButton(page, 'Answer').click();
  await expectConnected(page);

  await phones.hangUp(caller);

  await page.getByRole('button', { name: /\(202\) 555-0142.*Incoming/ }).click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'Answered on this phone',
  );
});

test('a call answered on the desk phone stops ringing and is not missed', async ({
  incomingCall: { page, caller },
  phones,
}) => {
  await phones.answer({ kind: 'desk' });
  await expect(page.getByRole('button', { name: 'On desk phone' })).toBeVisible();
  await expect(getIncomingCard(page)).toBeHidden();

  await phones.hangUp(caller);

  await expect(page.getByRole('button', { name: CUSTOMER.formatted })).toHaveText([/Incoming/]);
});

test('call waiting holds the first call, and Swap returns to it', async ({
  activeCall: { page, customer, mobile },
  company,
  phones,
}) => {
  const secondCaller = await phones.callDirectLine(company.users.maya, '+12025550177');

  await getButton(page, 'Hold and answer').click();
  await phones.expectToHear(mobile, secondCaller);
  await phones.expectHoldMusic(customer);

  await getButton(page, 'Swap').click();
  await phones.expectToHear(mobile, customer);
  await phones.expectHoldMusic(secondCaller);
  await expect(page.getByRole('group', { name: 'Held call' })).toContainText('(202) 555-0177');
});

test('acceptance 12: a signed-out phone is not notified of calls', async ({
  company,
  createApiClient,
  devConsole,
  phones,
  signIn,
}) => {
  const { maya, aisha } = company.users;
  const { page, deviceId } = await signIn(maya);
  // The push to a phone that stays signed in shows that the call's pushes have been sent.
  const otherPhone = await createApiClient(maya);
  const { items: devices } = await otherPhone.get<Schemas['DeviceListSchema']>('/devices');
  const otherDeviceId = devices.find(({ isCurrent }) => isCurrent)?.id ?? '';
  const registration = { label: 'Other phone', platform: 'android', voipToken: otherDeviceId };
  await otherPhone.put(`/devices/${otherDeviceId}`, registration);
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await devConsole.pauseClock();
  await phones.callFromDesk(aisha, maya.extension);

  await expect
    .poll(() => devConsole.listPushes({ deviceId: otherDeviceId }))
    .toMatchObject([{ kind: 'ring' }]);
  expect(await devConsole.listPushes({ deviceId })).toEqual([]);
  await expect(getIncomingCard(page)).toBeHidden();
});
