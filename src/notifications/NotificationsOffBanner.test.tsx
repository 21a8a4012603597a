import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import type { PermissionStatus } from '@/device/permission';
import { renderScreen } from '@/testing/render';

import { NotificationsOffBanner } from './NotificationsOffBanner';

/** The first permission read returns `status`, and later reads return "granted". */
async function renderBanner(status: PermissionStatus) {
  jest.mocked(getAdapters().notifications.getPermission).mockResolvedValueOnce(status);
  renderScreen(<NotificationsOffBanner />);
  await screen.findByText('Calls will only ring while the app is open.');
}

const waitForBannerRemoval = () =>
  waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());

test('a denied permission offers Settings', async () => {
  await renderBanner('denied');
  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(getAdapters().openSettings).toHaveBeenCalled();
});

test('the banner disappears after the permission is granted in Settings', async () => {
  await renderBanner('denied');
  act(() => focusManager.onFocus());
  await waitForBannerRemoval();
});

test('Turn on shows the system prompt', async () => {
  await renderBanner('undetermined');
  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  expect(getAdapters().notifications.requestPermission).toHaveBeenCalled();
  await waitForBannerRemoval();
});
