import { expectConnected, pickTarget } from '../calls/support';
import { expect } from '../support/fixtures';
import { getButton, openTab } from '../support/phone';
import { chooseNotReady, expectWaiting, getQueueSwitch, getStatusTab, test } from './support';

test('an agent works a shift', async ({ signIn, company, phones, fillQueue }) => {
  const { maya } = company.users;
  const { page } = await signIn(maya, { path: '/more' });

  await test.step('sign in and watch the queue fill', async () => {
    await page.getByRole('button', { name: /Queues.*Signed out/ }).click();
    await chooseNotReady(page, 'Meeting');
    await getQueueSwitch(page, 'Support').click();
    await expect(page.getByText('Signed in to 1 of 3')).toBeVisible();
  });
  const [firstId, secondId] = await fillQueue('Support', 2);
  const firstCaller = await phones.waitForChannel({ id: firstId });
  const secondCaller = await phones.waitForChannel({ id: secondId });
  await expectWaiting(page, 'Support', 2);
  await phones.expectHoldMusic(firstCaller);

  await test.step('take the first caller', async () => {
    await getStatusTab(page, 'Ready').click();
    await expect(page.getByText(/Support queue/)).toBeVisible();
    await getButton(page, 'Answer').click();
    await expectConnected(page);
    await expect(page.getByText(/Support queue/).filter({ visible: true })).toBeVisible();
    await phones.expectToHear(firstCaller, await phones.waitForMobile(maya));
    await phones.hangUp(firstCaller);
  });

  await test.step('extend the wrap-up, then end it', async () => {
    await getButton(page, 'Add 30 s').click();
    await expect(page.getByRole('timer')).toHaveText(/^0:(3[1-9]|[45]\d)$/);
    await expectWaiting(page, 'Support', 1);
    await getButton(page, 'End wrap-up').click();
    await expect(getButton(page, 'Answer')).toBeVisible();
  });

  await test.step('the second caller hangs up, and the shift ends', async () => {
    await phones.hangUp(secondCaller);
    await expectWaiting(page, 'Support', 0);
    await getQueueSwitch(page, 'Support').click();
    await expect(page.getByText('Signed in to 0 of 3')).toBeVisible();
  });

  await getButton(page, 'Back').click();
  await openTab(page, 'Calls');
  await expect(page.getByRole('button', { name: /Support/ })).toHaveCount(2);
});

test.describe('with Maya signed in to Support and Sales', () => {
  test.use({ withActivity: true });

  test('a call is transferred to another queue', async ({ signIn, company, phones, fillQueue }) => {
    const { page } = await signIn(company.users.maya);
    const [id] = await fillQueue('Support', 1);
    await getButton(page, 'Answer').click();
    await expectConnected(page);

    await getButton(page, 'Transfer').click();
    await pickTarget(page, 'bill', 'Billing queue');
    await page.getByRole('button', { name: 'Blind' }).click();

    await page.getByRole('button', { name: /^Wrap-up/ }).click();
    await expectWaiting(page, 'Billing', 1);
    await phones.expectHoldMusic(await phones.waitForChannel({ id }));
  });
});
