import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { getAdapters } from '@/device/adapters';
import type { NotificationData } from '@/device/notifications';

// Any other value, such as "//host" or "https://host", would make the router leave the app.
const APP_ROUTE_PATTERN = /^\/(?![/\\])/;

function openRoute({ route }: NotificationData): void {
  if (typeof route === 'string' && APP_ROUTE_PATTERN.test(route)) router.navigate(route);
}

/** Opens a tapped notification's route, and hides notifications about the visible route. */
export function useNotificationRouting(): void {
  const pathname = usePathname();

  useEffect(() => getAdapters().notifications.onTap(openRoute), []);

  useEffect(() => {
    getAdapters().notifications.setForegroundFilter(({ route }) => route !== pathname);
  }, [pathname]);
}
