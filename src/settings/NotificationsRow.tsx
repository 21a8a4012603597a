import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';

import { getAdapters } from '@/device/adapters';
import { usePermission } from '@/device/usePermission';
import { MenuRow } from '@/ui/MenuRow';

import { summarizeSettings, useNotificationSettings } from './notificationSettings';

export function NotificationsRow(): ReactElement {
  const { status } = usePermission('notifications', getAdapters().notifications);
  const { data: settings } = useNotificationSettings();
  const isBlocked = status !== undefined && status !== 'granted';
  return (
    <MenuRow
      icon={BellIcon}
      label="Notifications"
      value={isBlocked ? 'Off' : settings && summarizeSettings(settings)}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
