import { storageKeys } from '../../dev/storageKeys';
import { setPermission } from '../support/phone';
import { LONG_NAME, test, UNKNOWN_ID } from './support';

test.use({ withActivity: true });

test('contacts: office', async ({ page, company, signIn, capture, press, closeSheet }) => {
  await signIn(company.users.maya, { path: '/contacts' });
  await capture('contacts/list', 'At the front desk');
  await press('Ben Carver');
  await capture('contacts/sheet', page.getByRole('dialog'));
  await closeSheet();
  await page.getByRole('searchbox').fill('zzz');
  await capture('contacts/list-no-matches', 'No matches');
  await page.getByRole('searchbox').clear();

  await press('New contact');
  await press('Label of number');
  await capture('contacts/label-sheet', page.getByRole('dialog'));
  await closeSheet();
  await press('Save');
  await capture('contacts/editor-invalid', page.locator('[aria-invalid=true]'));
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+44 20 7946 0018');
  await page
    .getByRole('textbox', { name: 'Email' })
    .fill('alexandria.bergerdorff@bergerdorff-international.example');
  await press('Back');
  await capture('contacts/editor-discard', 'Discard changes?');
  await press('Keep editing');
  await press('Save');
  await press('Alexandria');
  await capture('contacts/sheet-long', page.getByRole('dialog'));
  await press('Edit');
  await press('Add a number');
  await capture('contacts/editor-long', 'Delete contact', { scrollToEnd: true });
  await press('Delete contact');
  await capture('contacts/editor-delete-long', page.getByRole('alertdialog'));
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('Edit contact').waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await capture('contacts/list-offline', "You're offline");
});

test('contacts: mobile', async ({ page, company, signIn, capture, press }) => {
  await signIn(company.users.maya, { path: '/contacts', permissions: { contacts: 'denied' } });
  await press('Mobile', 'tab');
  await capture('contacts/mobile-denied', 'Allow contacts access');
  await setPermission(page, 'contacts', 'limited');
  await capture('contacts/mobile-limited', 'Limited access');
  await setPermission(page, 'contacts', 'granted');
  await capture('contacts/mobile', 'Noor Rahman');
  await press('Bay Dental Care');
  await capture('contacts/mobile-sheet', 'On this phone');
  await page.evaluate((key) => localStorage.setItem(key, '[]'), storageKeys.deviceContacts);
  await page.reload();
  await press('Mobile', 'tab');
  await capture('contacts/mobile-empty', 'No contacts to show');
  await page.goto(`/contacts/${UNKNOWN_ID}`);
  await capture('contacts/editor-empty', 'Contact not found');
});
