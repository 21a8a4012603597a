import { expect } from '../support/fixtures';
import { getButton, signOut } from '../support/phone';
import { callCustomer, CUSTOMER, expectConnected, test } from './support';

test('an answered call connects, can be minimized, and leaves a timeline', async ({
  company,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya);
  const caller = await phones.callDirectLine(company.users.maya);
  await expect(page.getByRole('dialog', { name: 'Incoming call' })).toContainText(
    CUSTOMER.formatted,
  );

  await getButton(page, 'Answer').click();
  await phones.expectToHear(caller, await phones.waitForMobile(company.users.maya));
  await getButton(page, 'Minimize').click();
  await page.getByRole('button', { name: 'Return to call' }).click();
  await expectConnected(page);
  await phones.hangUp(caller);

  await page.getByRole('button', { name: /\(202\) 555-0142.*Incoming/ }).click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'Answered on this phone',
  );
});

test('a call answered on the desk phone stops ringing and is not missed', async ({
  company,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya);
  const caller = await phones.callDirectLine(company.users.maya);
  await expect(getButton(page, 'Answer')).toBeVisible();

  await phones.answer({ kind: 'desk' });
  await expect(page.getByRole('button', { name: 'On desk phone' })).toBeVisible();
  await expect(getButton(page, 'Answer')).toBeHidden();
  await phones.hangUp(caller);

  await expect(page.getByRole('button', { name: CUSTOMER.formatted })).toHaveText([/Incoming/]);
});

test('call waiting holds the first call, and Swap returns to it', async ({
  company,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya);
  const customer = await callCustomer(page, phones);
  const mobile = await phones.waitForMobile(company.users.maya);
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
  devConsole,
  phones,
  signIn,
}) => {
  const { maya, aisha } = company.users;
  const { page, deviceId } = await signIn(maya);
  const callExtension = () =>
    devConsole.post('/dev/calls/desk', {
      domain: company.domain,
      extension: aisha.extension,
      to: maya.extension,
    });
  const listRingPushes = async () =>
    (await devConsole.listPushes({ deviceId })).filter(({ kind }) => kind === 'ring');
  await callExtension();
  await expect.poll(listRingPushes).toHaveLength(1);
  await getButton(page, 'Decline').click();
  await phones.waitForChannel({ kind: 'desk', number: maya.extension, state: 'ended' });

  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const pushesBeforeCall = await devConsole.listPushes({ deviceId });
  await callExtension();

  await phones.waitForChannel({ kind: 'desk', number: maya.extension, state: 'ringing' });
  expect(await devConsole.listPushes({ deviceId })).toEqual(pushesBeforeCall);
  await expect(page.getByRole('dialog', { name: 'Incoming call' })).toBeHidden();
});
