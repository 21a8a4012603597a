import { router } from 'expo-router';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

export function AccountGroup(): ReactElement {
  return (
    <MenuGroup title="Account">
      <MenuRow icon={UserIcon} label="Profile" onPress={() => router.push('/settings/profile')} />
      <MenuRow
        icon={DevicesIcon}
        label="My devices"
        onPress={() => router.push('/settings/devices')}
      />
      <MenuRow
        icon={LockSimpleIcon}
        label="Change password"
        onPress={() => router.push('/settings/password')}
      />
    </MenuGroup>
  );
}
