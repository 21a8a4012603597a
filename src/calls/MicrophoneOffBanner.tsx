import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import type { ReactElement } from 'react';

import { getAdapters } from '@/device/adapters';
import { usePermission } from '@/device/usePermission';
import { Banner } from '@/ui/Banner';

/** Asks before the first call, because a locked phone cannot show the permission prompt. */
export function MicrophoneOffBanner(): ReactElement | null {
  const { microphone, openSettings } = getAdapters();
  const { status, request } = usePermission('microphone', microphone);
  if (status === undefined || status === 'granted') return null;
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
