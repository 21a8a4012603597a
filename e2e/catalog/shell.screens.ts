import { storageKeys } from '../../dev/storageKeys';
import { setHourCycle } from '../support/clockFormat';
import { expect } from '../support/fixtures';
import { openTab, seedStorage } from '../support/phone';
import { captureState } from './captureState';
import { patchResponse, test } from './support';

// React logs the render error, which the `capture` fixture would report.
test('shell: crash', async ({ page, company, signIn }) => {
  await patchResponse(page, '/devices', { items: [null] });
  await signIn(company.users.maya, { path: '/settings/devices' });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState(page, 'shell/crash');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('shell: unreadable token storage', async ({ page, capture }) => {
  await seedStorage(page, { [storageKeys.session]: 'not JSON' });
  await page.goto('/');
  await capture('shell/locked', "Can't open your account");
});

test('shell: unknown route', async ({ page, company, signIn, capture }) => {
  await signIn(company.users.maya, { path: '/unknown-route' });
  await capture('shell/not-found', 'No calls yet');
  await page.context().setOffline(true);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'My devices' }).click();
  await capture('shell/offline-uncached', 'as soon as you reconnect');
});

test.describe(() => {
  test.use({ withActivity: true });

  test('shell: 24-hour clock', async ({ page, company, signIn, capture }) => {
    await setHourCycle(page, 'h23');
    await signIn(company.users.maya);
    await capture('shell/24-hour-calls', 'Elena Marsh');
    await page.goto('/rules');
    await capture('shell/24-hour-rules', '09:00–17:00');
  });
});
