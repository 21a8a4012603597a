import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { SignOutRow } from '@/auth/SignOutRow';
import { AdminGroup } from '@/company-audio/AdminGroup';
import { ContactCenterGroup } from '@/queues/ContactCenterGroup';
import { MenuGroup } from '@/ui/MenuGroup';
import { ScrollArea } from '@/ui/ScrollArea';
import { TabScreen } from '@/ui/TabScreen';
import { Text } from '@/ui/Text';

import { AccountGroup } from './AccountGroup';
import { MyPhoneGroup } from './MyPhoneGroup';
import { ProfileHeader } from './ProfileHeader';
import { StatusGroup } from './StatusGroup';

export function MoreScreen(): ReactElement {
  const { domain } = useCurrentUser();
  const appName = ['Deskline', Constants.expoConfig?.version].join(' ').trim();
  return (
    <TabScreen>
      <ScrollArea>
        <ProfileHeader />
        <StatusGroup />
        <MyPhoneGroup />
        <ContactCenterGroup />
        <AdminGroup />
        <AccountGroup />
        <MenuGroup>
          <SignOutRow />
        </MenuGroup>
        <Text variant="secondary" color="muted" align="center">
          {appName} · {domain}
        </Text>
      </ScrollArea>
    </TabScreen>
  );
}
