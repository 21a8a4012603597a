import { test } from './support';

test.use({ withActivity: true });

test('rules', async ({ page, company, signIn, capture, press, closeSheet }) => {
  await signIn(company.users.maya, { path: '/rules' });
  await capture('rules/list', 'Priority order');
  await capture('rules/list-end', 'Priority order', { scrollToEnd: true });
  await press('Office hours');
  await capture('rules/editor', 'Ring timeout');
  await capture('rules/editor-end', 'Delete rule', { scrollToEnd: true });
  await press('Greeting');
  await capture('rules/greeting-sheet', 'What callers hear');
  await closeSheet();
  await page.getByLabel('End time').fill('08:00');
  await press('Forward', 'radio');
  await press('Save');
  await capture('rules/editor-invalid', 'End time must be after');

  await page.getByLabel('End time').fill('17:00');
  await press('Ring together', 'radio');
  await page.getByRole('textbox', { name: 'Name' }).fill('Showroom hours during the spring sale');
  await press('Save');
  await page.getByText('Edit rule').waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await capture('rules/list-offline-long', "You're offline");
  await press('New');
  await capture('rules/editor-new', 'New rule');
});
