import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';

import { getAdapters } from '@/device/adapters';
import { usePermission } from '@/device/usePermission';
import { Banner } from '@/ui/Banner';

export function NotificationsOffBanner() {
  const { notifications, openSettings } = getAdapters();
  const { status, request } = usePermission('notifications', notifications);
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      icon={BellSlashIcon}
      title="Notifications are off"
      message="Calls will only ring while the app is open."
      action={
        status === 'denied'
          ? { label: 'Settings', onPress: openSettings }
          : { label: 'Turn on', onPress: request }
      }
    />
  );
}
