import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';
import { CUSTOMER, dial, expectConnected, getDirectLine, pressKeys, test } from './support';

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

test('acceptance 3: extension 204 rings, also on Call back', async ({
  company,
  openClient,
  signIn,
}) => {
  const daniel = await openClient(company.users.daniel);
  const incomingCard = daniel.page.getByRole('dialog', { name: 'Incoming call' });
  const { page } = await signIn(company.users.maya);

  await dial(page, '204');
  await expect(incomingCard).toContainText('Maya Okafor');
  await getButton(page, 'End').click();
  await expect(incomingCard).toBeHidden();
  await expect(daniel.page.getByRole('button', { name: /Maya Okafor.*Missed/ })).toBeVisible();

  await page.getByRole('button', { name: /Daniel Reyes.*Outgoing · Ext. 204/ }).click();
  await getButton(page, 'Call back').click();
  await expect(incomingCard).toContainText('Maya Okafor');
});

test('acceptance 3: 999 plays "Extension not found"', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya);
  const promptResponse = page.waitForResponse(/extension-not-found\.wav/);

  await dial(page, '999');

  await expect(page.getByRole('alert')).toHaveText('Extension not found');
  expect((await promptResponse).ok()).toBe(true);
});
