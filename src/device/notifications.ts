import * as Notifications from 'expo-notifications';

import { type PermissionAdapter, toPermissionStatus } from './permission';

export type NotificationData = Record<string, unknown>;

export interface NotificationsAdapter extends PermissionAdapter {
  /** Reports the APNs or FCM token once it is known, and again whenever it changes. */
  onPushToken(listener: (token: string) => void): () => void;
  /** Reports each tap once, including the tap that launched the app. */
  onTap(listener: (data: NotificationData) => void): () => void;
  /** Decides which notifications appear while the app is in the foreground. */
  setForegroundFilter(shouldShow: (data: NotificationData) => boolean): void;
  dismissAll(): Promise<void>;
}

const ANDROID_CHANNEL_ID = 'default';

function getData(notification: Notifications.Notification): NotificationData {
  return notification.request.content.data ?? {};
}

async function requestPermission() {
  // Android shows the permission prompt only after the app has created a channel.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages, voicemail and missed calls',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}

function onPushToken(listener: (token: string) => void) {
  // The token arrives through this listener, also when the request below produces it.
  const subscription = Notifications.addPushTokenListener((token) => listener(token.data));
  // The request rejects in a build without push credentials; calls then ring over the socket.
  Notifications.getDevicePushTokenAsync().catch((error: unknown) =>
    console.warn('getDevicePushTokenAsync failed', error),
  );
  return () => subscription.remove();
}

function onTap(listener: (data: NotificationData) => void) {
  let handledIdentifier: string | undefined;
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // The launch response can arrive both as the last response and as an event.
    const identifier = `${notification.request.identifier}:${notification.date}`;
    if (identifier === handledIdentifier) return;
    handledIdentifier = identifier;
    listener(getData(notification));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

function setForegroundFilter(shouldShow: (data: NotificationData) => boolean) {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = shouldShow(getData(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}

export function createNotifications(): NotificationsAdapter {
  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission,
    onPushToken,
    onTap,
    setForegroundFilter,
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
