import { CUSTOMER, test } from '../calls/support';
import { expect } from '../support/fixtures';
import { pauseTimers } from '../support/phone';
import { getContactRow } from './contactsPage';

// The server's tests bound the delay of the event. With its timers paused, the app adds none.
test('acceptance 9: a co-worker who starts a call shows as on a call at once', async ({
  company,
  devConsole,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya, { path: '/contacts' });
  const row = getContactRow(page, 'Aisha Bello');
  await expect(row).toContainText('Offline');
  await devConsole.pauseClock();
  await pauseTimers(page);

  await phones.callFromDesk(company.users.aisha, CUSTOMER.number);

  await expect(row).toContainText('On a call');
});

test('a chosen status reaches a co-worker', async ({ company, signIn, openClient }) => {
  const { page: watcher } = await signIn(company.users.maya, { path: '/contacts' });
  const { page } = await openClient(company.users.daniel);

  await page.getByRole('button', { name: /^My status/ }).click();
  await page.getByRole('radio', { name: /^Away/ }).click();

  await expect(getContactRow(watcher, 'Daniel Reyes')).toContainText('Away');
});
