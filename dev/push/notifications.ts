import type { NotificationData, NotificationsAdapter } from '@/device/notifications';

import { createFakePermission } from '../adapters/permission';
import { storageKeys } from '../storageKeys';

export function getPushToken(): string {
  const token = localStorage.getItem(storageKeys.pushToken) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(storageKeys.pushToken, token);
  return token;
}

function onPushToken(listener: (token: string) => void) {
  const token = getPushToken();
  console.info(`dev/push: registered token ${token}`);
  listener(token);
  return () => console.info(`dev/push: released token ${token}`);
}

/** Replays the payload stored as the tap that launched the app. */
function onTap(listener: (data: NotificationData) => void) {
  const payload = localStorage.getItem(storageKeys.notificationTap);
  localStorage.removeItem(storageKeys.notificationTap);
  if (payload) listener(JSON.parse(payload));
  return () => undefined;
}

/** The dev console shows the delivered pushes, so this fake displays none itself. */
export function createFakeNotifications(): NotificationsAdapter {
  return {
    ...createFakePermission('notifications'),
    onPushToken,
    onTap,
    setForegroundFilter: () => undefined,
    dismissAll: async () => undefined,
  };
}
