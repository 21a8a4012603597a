import { expect, test } from '../support/fixtures';
import { openTab } from '../support/phone';
import { getContactRow } from './contactsPage';

const PRESENCE_DEADLINE_MS = 3000;

test('acceptance 9: a co-worker who starts a call shows as on a call within 3 s', async ({
  company,
  signIn,
  openClient,
}) => {
  const { page: watcher } = await signIn(company.users.maya, { path: '/contacts' });
  const { page: caller } = await openClient(company.users.daniel);
  const row = getContactRow(watcher, 'Daniel Reyes');
  await caller.getByRole('button', { name: /^My status/ }).click();
  await caller.getByRole('radio', { name: /^Away/ }).click();
  await expect(row).toContainText('Away');
  await openTab(caller, 'Contacts');
  await getContactRow(caller, 'Aisha Bello').click();

  await caller.getByRole('button', { name: 'Call', exact: true }).click();

  await expect(row).toContainText('On a call', { timeout: PRESENCE_DEADLINE_MS });
  await caller.getByRole('button', { name: /^End/ }).click();
  await expect(row).toContainText('Away');
});
