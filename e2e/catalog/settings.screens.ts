import { test } from './support';

test.use({ withActivity: true });

test('settings', async ({ page, company, signIn, createApiClient, capture, press }) => {
  await createApiClient(company.users.maya);
  await signIn(company.users.maya, { path: '/more', permissions: { notifications: 'denied' } });
  await capture('settings/more', 'Standard');
  await capture('settings/more-end', 'Sign out', { scrollToEnd: true });
  await press('Available');
  await capture('settings/status', page.getByRole('textbox', { name: 'Note' }));
  await press('Back');
  await press('Notifications');
  await capture('settings/notifications-denied', 'Notify me about');
  await press('Back');

  await press('Profile');
  await capture('settings/profile', 'Numbers I can call from');
  await capture('settings/profile-end', 'Numbers I can call from', { scrollToEnd: true });
  await press('Time zone');
  await capture('settings/time-zone', page.getByRole('radio'));
  await press('Back');
  await press('Back');

  await press('My devices');
  await capture('settings/devices', 'Mobile phones');
  await press('Back');
  await press('Change password');
  await press('Change password');
  await capture('settings/password-invalid', page.locator('[aria-invalid=true]'));
  await press('Back');
  await press('Sign out');
  await capture('settings/sign-out', page.getByRole('alertdialog'));
});
