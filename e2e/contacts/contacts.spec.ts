import { getDirectLine } from '../calls/support';
import { listSubmissions, sendText } from '../messages/support';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, restartOffline, waitForCachedHistory } from '../support/phone';
import { getContactRow } from './contactsPage';

test('a personal contact is created, edited and deleted', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/contacts' });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await pressButton('New contact');
  await page.getByRole('textbox', { name: 'Name' }).fill('Adèle Brun');
  await page.getByLabel('Phone number 1').fill('555-0142');
  await pressButton('Save');
  await expect(page.getByText('Enter a full phone number, with its area code.')).toBeVisible();
  await page.getByLabel('Phone number 1').fill('415.555.0142');
  await pressButton('Save');
  await page.getByRole('searchbox').fill('adele');
  await expect(getContactRow(page, 'Adèle Brun')).toContainText('Mobile · (415) 555-0142');

  await getContactRow(page, 'Adèle Brun').click();
  await pressButton('Edit');
  await pressButton('Add a number');
  await page.getByLabel('Phone number 2').fill('+44 20 7946 0018 x12');
  await pressButton('Remove number 1');
  await pressButton('Save');
  await expect(getContactRow(page, 'Adèle Brun')).toContainText('Work · +44 20 7946 0018 ext. 12');

  await getContactRow(page, 'Adèle Brun').click();
  await pressButton('Edit');
  await pressButton('Delete contact');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No matches')).toBeVisible();
});

test('Text on a contact starts an SMS to their number', async ({ company, signIn, devConsole }) => {
  const { page } = await signIn(company.users.maya, { path: '/contacts' });

  await getContactRow(page, 'Aisha Bello').click();
  await getButton(page, 'Text').click();
  await getButton(page, 'Next: write message').click();
  await sendText(page, 'Running late');

  await expect
    .poll(() => listSubmissions(devConsole, company.mainNumber))
    .toMatchObject([{ to: getDirectLine(company.users.aisha), text: 'Running late' }]);
});

test('the index scrolls to a letter', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/contacts' });
  await expect(getContactRow(page, 'Priya Nair')).not.toBeInViewport();

  await page.getByRole('slider', { name: 'Section index' }).getByText('P').click({ force: true });

  await expect(getContactRow(page, 'Priya Nair')).toBeInViewport();
});

test('contacts on the phone appear once access is allowed in Settings', async ({
  company,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya, {
    path: '/contacts',
    permissions: { contacts: 'denied' },
  });
  await page.getByRole('tab', { name: 'Mobile' }).click();
  await expect(page.getByText('Allow contacts access')).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(getContactRow(page, 'Hannah Kim')).toContainText('Home · (415) 555-0186');
});

test.describe('with sample activity', () => {
  test.use({ withActivity: true });

  test('history and contacts open after a cold start offline', async ({ company, signIn }) => {
    const { page } = await signIn(company.users.maya);
    await waitForCachedHistory(page);
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('deskline.contacts')))
      .not.toBeNull();

    await restartOffline(page);

    await expect(page.getByText('Elena Marsh').first()).toBeVisible();
    await openTab(page, 'Contacts');
    await expect(getContactRow(page, 'Aisha Bello')).toBeVisible();
    await expect(page.getByText(/^Showing contacts as of/)).toBeVisible();
    await page.getByRole('button', { name: 'New contact' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert').filter({ hasText: /^You're offline$/ })).toBeVisible();
  });
});
