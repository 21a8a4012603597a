import type { Locator, Page } from '@playwright/test';

import { LONG_NAME, test } from './support';

test.use({ withActivity: true });

async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover({ position: { x: 340, y: 30 } });
  const { y = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 10 });
  await page.mouse.up();
}

test('voicemail', async ({ page, company, signIn, capture, press }) => {
  const { api } = await signIn(company.users.maya, { path: '/voicemail' });
  await capture('voicemail/list', 'Tom Whitaker');
  await swipeLeft(page, page.getByRole('button', { name: /^Tom Whitaker/ }));
  await capture('voicemail/list-swipe', page.getByRole('button', { name: 'Delete' }));
  await page.reload();
  await page.getByText('Tom Whitaker').click();
  await capture('voicemail/detail', 'Transcript');
  await capture('voicemail/detail-end', 'Transcript', { scrollToEnd: true });
  await press('Delete');
  await capture('voicemail/list-undo', 'Undo');

  const numbers = [{ label: 'Work', e164: '+16285550168' }];
  await api.post('/contacts', { name: LONG_NAME, numbers });
  await page.reload();
  await press('Trash', 'tab');
  await capture('voicemail/trash-long', LONG_NAME);
  await page.getByText(LONG_NAME).filter({ visible: true }).click();
  await capture('voicemail/detail-long', 'In Trash');
  await page.context().setOffline(true);
  await capture('voicemail/detail-offline', 'Reconnect to listen');
  await press('Back');
  await capture('voicemail/list-offline', "You're offline");
});

test('voicemail: empty folders', async ({ company, signIn, capture, press }) => {
  await signIn(company.users.noah, { path: '/voicemail' });
  await press('Saved', 'tab');
  await capture('voicemail/saved-empty', 'Nothing saved');
  await press('Trash', 'tab');
  await capture('voicemail/trash-empty', 'Trash is empty');
});
