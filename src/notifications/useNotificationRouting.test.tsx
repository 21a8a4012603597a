import { act } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import { getCurrentUrl, renderScreen } from '@/testing/render';

import { useNotificationRouting } from './useNotificationRouting';

function RoutingScreen() {
  useNotificationRouting();
  return null;
}

function tapNotification(route: unknown) {
  const listener = jest.mocked(getAdapters().notifications.onTap).mock.lastCall?.[0];
  act(() => listener?.({ route }));
}

beforeEach(() => {
  renderScreen(<RoutingScreen />, { path: 'voicemail', url: '/voicemail' });
});

test("a tap opens the payload's route", () => {
  tapNotification('/threads/1');
  expect(getCurrentUrl()).toBe('/threads/1');
});

test.each([undefined, 7, 'threads/1', '//example.test', 'tel:204'])(
  'a tap with the route %j is ignored',
  (route) => {
    tapNotification(route);
    expect(getCurrentUrl()).toBe('/voicemail');
  },
);

test('only a notification about the visible route is hidden', () => {
  const shouldShow = jest.mocked(getAdapters().notifications.setForegroundFilter).mock
    .lastCall?.[0];
  expect(shouldShow?.({ route: '/voicemail' })).toBe(false);
  expect(shouldShow?.({ route: '/threads/1' })).toBe(true);
});
