import { router } from 'expo-router';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactElement } from 'react';

import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

import { isE164 } from './contact';
import { useRemoteParty } from './names';

interface AddToContactsRowProps {
  number: string;
  name?: string | null;
}

export function AddToContactsRow({ number, name }: AddToContactsRowProps): ReactElement | null {
  const { contact } = useRemoteParty(number);
  if (contact || !isE164(number)) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon={UserPlusIcon}
        label="Add to contacts"
        onPress={() =>
          router.push({ pathname: '/contacts/new', params: { number, name: name ?? '' } })
        }
      />
    </MenuGroup>
  );
}
