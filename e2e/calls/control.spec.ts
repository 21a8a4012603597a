import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';
import { CUSTOMER, expectConnected, pickTarget, pressKeys, test } from './support';

test('acceptance 4: a call moves to the desk phone without a gap', async ({
  activeCall: { page, customer, mobile },
  phones,
}) => {
  await getButton(page, 'Move to desk phone').click();
  await expect(page.getByText('Your desk phone is ringing')).toBeVisible();
  await phones.expectToHear(customer, mobile);

  const desk = await phones.answer({ kind: 'desk' });

  await phones.waitForChannel({ id: mobile.id, state: 'ended' });
  await phones.expectToHear(customer, desk);
  expect(await phones.findChannel({ id: customer.id })).toMatchObject({ playedUrls: [] });
});

test('Move to mobile takes a call from the desk phone', async ({
  incomingCall: { page, caller },
  company,
  phones,
}) => {
  const desk = await phones.answer({ kind: 'desk' });
  await page.getByRole('button', { name: 'On desk phone' }).click();

  await getButton(page, 'Move to mobile').click();

  await phones.waitForChannel({ id: desk.id, state: 'ended' });
  await phones.expectToHear(caller, await phones.waitForMobile(company.users.maya));
  await expect(getButton(page, 'Mute')).toBeVisible();
});

test('acceptance 5: a completed attended transfer connects the caller to 204', async ({
  activeCall: { page, customer, mobile },
  company,
  openClient,
  phones,
}) => {
  const daniel = await openClient(company.users.daniel);
  await getButton(page, 'Transfer').click();
  await pickTarget(page, '204', 'Daniel Reyes');
  await page.getByRole('button', { name: 'Attended' }).click();
  await getButton(daniel.page, 'Answer').click();
  const danielMobile = await phones.waitForMobile(company.users.daniel);
  await phones.expectToHear(mobile, danielMobile);
  await phones.expectHoldMusic(customer);

  await getButton(page, 'Complete').click();

  await phones.expectToHear(customer, danielMobile);
  await phones.waitForChannel({ id: mobile.id, state: 'ended' });
  await expect(daniel.page.getByRole('heading', { name: CUSTOMER.formatted })).toBeVisible();
  await expect(getButton(page, 'Dialer')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Return to call' })).toBeHidden();
});

test('a blind transfer rings the target and ends the local call', async ({
  activeCall: { page, customer },
  phones,
}) => {
  await getButton(page, 'Transfer').click();
  await pickTarget(page, 'Aisha', 'Aisha Bello');
  await page.getByRole('button', { name: 'Blind' }).click();

  await phones.expectToHear(customer, await phones.answer({ kind: 'desk' }));
  await expect(getButton(page, 'Dialer')).toBeVisible();
});

test('a party hears the conference until the host removes them', async ({
  activeCall: { page, customer, mobile },
  phones,
}) => {
  await getButton(page, 'Add').click();
  await pickTarget(page, 'Aisha', 'Aisha Bello');
  await expect(page.getByRole('group', { name: 'Aisha Bello' })).toContainText('Ringing');
  await phones.expectToHear(customer, mobile, await phones.answer({ kind: 'desk' }));
  await expect(page.getByText('3 of 6 parties').filter({ visible: true })).toBeVisible();

  await getButton(page, 'Remove Aisha Bello').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await phones.expectToHear(customer, mobile);
});

test('Hold plays music until the call is resumed', async ({
  activeCall: { page, customer, mobile },
  phones,
}) => {
  await getButton(page, 'Hold').click();
  await phones.expectHoldMusic(customer);
  await expect(page.getByRole('timer')).toContainText('On hold');

  await getButton(page, 'Hold').click();

  await phones.expectToHear(customer, mobile);
});

test('the keypad sends DTMF', async ({ activeCall: { page, customer }, phones }) => {
  await getButton(page, 'Keypad').click();
  await pressKeys(page, '417');

  await expect
    .poll(() => phones.findChannel({ id: customer.id }))
    .toMatchObject({ receivedDtmf: '417' });
});

test('a network drop reconnects the same call', async ({
  activeCall: { page, customer },
  company,
  phones,
}) => {
  await page.context().setOffline(true);
  await expect(page.getByRole('timer')).toHaveText('Reconnecting…');

  await page.context().setOffline(false);

  await expectConnected(page);
  await phones.expectToHear(customer, await phones.waitForMobile(company.users.maya));
});
