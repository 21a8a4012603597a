import { updateDeviceTokens } from '@/auth/deviceTokens';
import type { SessionService } from '@/auth/sessionService';
import { getAdapters } from '@/device/adapters';

export const notificationService: SessionService = {
  start: () =>
    getAdapters().notifications.onPushToken((pushToken) => updateDeviceTokens({ pushToken })),
  // Delivered notifications show the previous user's messages.
  clear: () => getAdapters().notifications.dismissAll(),
};
