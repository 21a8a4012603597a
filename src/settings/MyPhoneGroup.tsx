import type { ReactElement } from 'react';

import { GreetingsMenuRow } from '@/greetings/GreetingsMenuRow';
import { RulesMenuRow } from '@/rules/RulesMenuRow';
import { MenuGroup } from '@/ui/MenuGroup';

import { NotificationsRow } from './NotificationsRow';

export function MyPhoneGroup(): ReactElement {
  return (
    <MenuGroup title="My phone">
      <RulesMenuRow />
      <GreetingsMenuRow />
      <NotificationsRow />
    </MenuGroup>
  );
}
