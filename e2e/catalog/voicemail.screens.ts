import { LONG_NAME, test } from './support';

test.use({ withActivity: true });

test('voicemail', async ({ page, company, signIn, capture, press }) => {
  const { api } = await signIn(company.users.maya, { path: '/voicemail' });
  await capture('voicemail/list', 'Tom Whitaker');
  await page.getByText('Tom Whitaker').click();
  await capture('voicemail/detail', 'Transcript');
  await press('Delete');
  await capture('voicemail/list-undo', 'Undo');

  const numbers = [{ label: 'Work', e164: '+16285550168' }];
  await api.post('/contacts', { name: LONG_NAME, numbers });
  await page.reload();
  await press('Trash', 'tab');
  await capture('voicemail/trash-long', LONG_NAME);
  await page.getByText(LONG_NAME).filter({ visible: true }).click();
  await capture('voicemail/detail-long', 'In Trash');
  await press('Back');
  await page.context().setOffline(true);
  await capture('voicemail/list-offline', "You're offline");
});
