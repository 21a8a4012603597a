import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactElement } from 'react';

import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

import { isE164 } from './contact';
import { canAddNumber } from './contactForm';
import { useRemoteParty } from './names';
import { useContacts } from './queries';

interface AddToContactsRowProps {
  number: string;
  name?: string | null;
}

export function AddToContactsRow({ number, name }: AddToContactsRowProps): ReactElement | null {
  const { contact } = useRemoteParty(number);
  const hasPersonalContact = useContacts().data?.some(canAddNumber);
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
      {hasPersonalContact && (
        <MenuRow
          icon={AddressBookIcon}
          label="Add to an existing contact"
          onPress={() => router.push({ pathname: '/contacts/add-number', params: { number } })}
        />
      )}
    </MenuGroup>
  );
}
