import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import type { ReactElement } from 'react';

import { getAdapters } from '@/device/adapters';
import { usePermission } from '@/device/usePermission';
import { NotificationsOffBanner } from '@/notifications/NotificationsOffBanner';
import { Banner } from '@/ui/Banner';

/** One missing permission at a time. It asks before the first call: a locked phone cannot. */
export function CallPermissionBanner(): ReactElement | null {
  const { microphone, openSettings } = getAdapters();
  const { status, request } = usePermission('microphone', microphone);
  if (status === undefined) return null;
  if (status === 'granted') return <NotificationsOffBanner />;
  return (
    <Banner
      icon={MicrophoneSlashIcon}
      title="Microphone is off"
      message="You can't make or answer calls without it."
      action={
        status === 'denied'
          ? { label: 'Settings', onPress: openSettings }
          : { label: 'Allow', onPress: request }
      }
    />
  );
}
