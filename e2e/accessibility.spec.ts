import { listAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab } from './support/phone';

const TAB_CONTENTS = [
  ['Calls', 'Elena Marsh'],
  ['Contacts', 'Aisha Bello'],
  ['Voicemail', 'Tom Whitaker'],
  ['Messages', 'Front desk team'],
  ['More', 'Answering Rules'],
] as const;

test.use({ withActivity: true });

test('axe finds nothing serious on the tabs and the dialer', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya, { path: '/dialer' });
  await expect(page.getByText('Calling from')).toBeVisible();
  expect.soft(await listAxeViolations(page), 'Dialer').toEqual([]);
  await page.getByRole('button', { name: 'Close' }).click();

  for (const [tabName, rowName] of TAB_CONTENTS) {
    await openTab(page, tabName);
    await expect(page.getByRole('button', { name: rowName }).first()).toBeVisible();
    expect.soft(await listAxeViolations(page), tabName).toEqual([]);
  }
});
