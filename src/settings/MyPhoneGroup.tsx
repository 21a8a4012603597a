import type { ReactElement } from 'react';

import { MenuGroup } from '@/ui/MenuGroup';

import { NotificationsRow } from './NotificationsRow';

export function MyPhoneGroup(): ReactElement {
  return (
    <MenuGroup title="My phone">
      <NotificationsRow />
    </MenuGroup>
  );
}
