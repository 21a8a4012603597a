import * as Notifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const DATA = { route: '/threads/1' };

function createResponse(date: number) {
  const request = { identifier: 'thread-1', content: { data: DATA } };
  return { notification: { date, request } } as never;
}

function subscribeAfterLaunchTap() {
  const listener = jest.fn();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(createResponse(1));
  createNotifications().onTap(listener);
  const subscribe = jest.mocked(Notifications.addNotificationResponseReceivedListener);
  return { listener, emitResponse: subscribe.mock.lastCall?.[0] };
}

test('the launch tap is reported once, although it also arrives as an event', () => {
  const { listener, emitResponse } = subscribeAfterLaunchTap();
  emitResponse?.(createResponse(1));
  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('the launch tap is cleared, so the next launch does not repeat it', () => {
  subscribeAfterLaunchTap();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later notification with the same identifier is reported', () => {
  const { listener, emitResponse } = subscribeAfterLaunchTap();
  emitResponse?.(createResponse(2));
  expect(listener).toHaveBeenCalledTimes(2);
});
