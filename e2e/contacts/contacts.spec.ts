import { listSubmissions, sendText } from '../messages/support';
import { getDirectLine } from '../support/DevConsole';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, restartOffline, waitForCachedHistory } from '../support/phone';
import { getContactRow } from './contactsPage';

test('a new personal contact is found by search', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/contacts' });
  await getButton(page, 'New contact').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Adèle Brun');
  await page.getByLabel('Phone number 1').fill('415.555.0142');

  await getButton(page, 'Save').click();

  await page.getByRole('searchbox').fill('adele');
  await expect(getContactRow(page, 'Adèle Brun')).toContainText('Mobile · (415) 555-0142');
});

test.describe('in the editor of a personal contact', () => {
  test.beforeEach(async ({ company, createApiClient, signIn }) => {
    const api = await createApiClient(company.users.maya);
    const numbers = [{ label: 'Mobile', e164: '+14155550142' }];
    await api.post('/contacts', { name: 'Adèle Brun', numbers });
    const { page } = await signIn(company.users.maya, { path: '/contacts' });
    await getContactRow(page, 'Adèle Brun').click();
    await getButton(page, 'Edit').click();
  });

  test('a number is replaced', async ({ page }) => {
    await getButton(page, 'Add a number').click();
    await page.getByLabel('Phone number 2').fill('+44 20 7946 0018 x12');
    await getButton(page, 'Remove number 1').click();

    await getButton(page, 'Save').click();

    await expect(getContactRow(page, 'Adèle Brun')).toContainText(
      'Work · +44 20 7946 0018 ext. 12',
    );
  });

  test('the contact is deleted', async ({ page }) => {
    await getButton(page, 'Delete contact').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

    await expect(getContactRow(page, 'Aisha Bello')).toBeVisible();
    await expect(getContactRow(page, 'Adèle Brun')).toBeHidden();
  });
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
  await expect(getContactRow(page, 'Aisha Bello')).toBeInViewport();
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
  });
});
