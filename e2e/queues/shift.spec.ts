import { expectConnected, getIncomingCard, pickTarget } from '../calls/support';
import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';
import { chooseNotReady, expectWaiting, getQueueSwitch, getStatusTab, test } from './support';

// The wrap-up countdown compares the phone's time with the server's, so both stand still.
test.beforeEach(async ({ devConsole, page }) => {
  await page.clock.setFixedTime(await devConsole.pauseClock());
});

test('callers wait until a signed-in agent is Ready', async ({ signIn, company, fillQueue }) => {
  const { page } = await signIn(company.users.maya, { path: '/more' });
  await page.getByRole('button', { name: /Queues.*Signed out/ }).click();
  await chooseNotReady(page, 'Meeting');
  await getQueueSwitch(page, 'Support').click();
  await expect(page.getByText('Signed in to 1 of 3')).toBeVisible();
  await fillQueue('Support', 2);
  await expectWaiting(page, 'Support', 2);
  await expect(getIncomingCard(page)).toBeHidden();

  await getStatusTab(page, 'Ready').click();

  await expect(getIncomingCard(page)).toContainText('Support queue');
});

test.describe('on a Support call, with a second caller waiting', () => {
  test.use({ withActivity: true });

  let callerId: string | undefined;

  test.beforeEach(async ({ signIn, company, fillQueue }) => {
    const { page } = await signIn(company.users.maya, { path: '/queues' });
    [callerId] = await fillQueue('Support', 2);
    await getButton(page, 'Answer').click();
    await expectConnected(page);
  });

  test('the agent hears the first caller and sees the queue', async ({ company, page, phones }) => {
    const caller = await phones.waitForChannel({ id: callerId });

    await phones.expectToHear(caller, await phones.waitForMobile(company.users.maya));
    await expect(page.getByText(/Support queue/).filter({ visible: true })).toBeVisible();
  });

  test('an extended wrap-up holds the next call back until it is ended', async ({ page }) => {
    await getButton(page, 'End').click();
    await getButton(page, 'Add 30 s').click();
    await expect(page.getByRole('timer')).toHaveText(/^1:0\d$/);
    await expectWaiting(page, 'Support', 1);

    await getButton(page, 'End wrap-up').click();

    await expect(getIncomingCard(page)).toBeVisible();
  });

  test('the call is transferred to another queue', async ({ page, phones }) => {
    await getButton(page, 'Transfer').click();
    await pickTarget(page, 'bill', 'Billing queue');

    await page.getByRole('button', { name: 'Blind' }).click();

    await expectWaiting(page, 'Billing', 1);
    await phones.expectHoldMusic(await phones.waitForChannel({ id: callerId }));
  });
});
