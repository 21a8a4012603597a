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

/** Replays the payload stored as a tap, at launch or when the app returns to the foreground. */
function onTap(listener: (data: NotificationData) => void) {
  function replayTap() {
    // An unloading page also changes its visibility, and must leave the tap for the next launch.
    if (document.hidden) return;
    const payload = localStorage.getItem(storageKeys.notificationTap);
    localStorage.removeItem(storageKeys.notificationTap);
    if (payload) listener(JSON.parse(payload));
  }

  document.addEventListener('visibilitychange', replayTap);
  replayTap();
  return () => document.removeEventListener('visibilitychange', replayTap);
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
