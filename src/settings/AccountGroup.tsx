import { router } from 'expo-router';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactElement } from 'react';

import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

export function AccountGroup(): ReactElement {
  return (
    <MenuGroup title="Account">
      <MenuRow
        icon={UserCircleIcon}
        label="Profile"
        onPress={() => router.push('/settings/profile')}
      />
      <MenuRow
        icon={DevicesIcon}
        label="My devices"
        onPress={() => router.push('/settings/devices')}
      />
      <MenuRow
        icon={LockKeyIcon}
        label="Change password"
        onPress={() => router.push('/settings/password')}
      />
    </MenuGroup>
  );
}
