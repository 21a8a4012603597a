import { test } from './support';

test.use({ withActivity: true });

test('company-audio', async ({ page, company, signIn, capture, press }) => {
  await signIn(company.users.maya, { path: '/company-audio' });
  await capture('company-audio/list', 'Hold music');
  const chooser = page.waitForEvent('filechooser');
  await press('Upload a track');
  const file = { name: 'notes.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('not audio') };
  await (await chooser).setFiles(file);
  await capture('company-audio/upload-error', page.getByRole('alert'), { scrollToEnd: true });
  await press('Record');
  await capture('company-audio/recorder', 'Ready to record');
});

test('company-audio: not an admin', async ({ company, signIn, capture }) => {
  await signIn(company.users.daniel, { path: '/company-audio' });
  await capture('company-audio/list-denied', 'For admins only');
});
