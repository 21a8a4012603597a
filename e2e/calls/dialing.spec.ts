import { getDirectLine } from '../support/DevConsole';
import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';
import { CUSTOMER, dial, expectConnected, getIncomingCard, pressKeys, test } from './support';

test.beforeEach(({ devConsole }) => devConsole.pauseClock());

test('acceptance 2: the far end sees the chosen line, and the call is recorded', async ({
  company,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya);
  await getButton(page, 'Dialer').click();
  await pressKeys(page, '2025550142');
  await page.getByRole('button', { name: 'Calling from' }).click();
  await page.getByRole('radio', { name: 'Direct line' }).click();
  await getButton(page, 'Call').click();

  const customer = await phones.answer({ number: CUSTOMER.number });
  expect(customer.callerIdNumber).toBe(getDirectLine(company.users.maya));
  await expectConnected(page);
  await getButton(page, 'End').click();

  await phones.waitForChannel({ id: customer.id, state: 'ended' });
  await expect(page.getByRole('button', { name: /\(202\) 555-0142.*Outgoing/ })).toHaveCount(1);
});

test('acceptance 3: dialing 204 rings that user', async ({ company, openClient, signIn }) => {
  const daniel = await openClient(company.users.daniel);
  const { page } = await signIn(company.users.maya);

  await dial(page, '204');

  await expect(getIncomingCard(daniel.page)).toContainText('Maya Okafor');
});

test('Call back on a missed call dials the extension', async ({ company, phones, signIn }) => {
  const { maya, aisha } = company.users;
  const { page } = await signIn(maya);
  const caller = await phones.callFromDesk(aisha, maya.extension);
  await expect(getIncomingCard(page)).toBeVisible();
  await phones.hangUp(caller);
  await page.getByRole('button', { name: /Aisha Bello.*Missed · Ext. 202/ }).click();

  await getButton(page, 'Call back').click();

  const desk = await phones.waitForChannel({
    kind: 'desk',
    number: aisha.extension,
    state: 'ringing',
  });
  expect(desk.callerIdNumber).toBe(maya.extension);
});

test('acceptance 3: 999 plays "Extension not found"', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya);
  const promptResponse = page.waitForResponse(/extension-not-found\.wav/);

  await dial(page, '999');

  await expect(page.getByRole('alert')).toHaveText('Extension not found');
  expect((await promptResponse).ok()).toBe(true);
});
