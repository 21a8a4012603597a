import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { memo, type ReactElement, useMemo } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { EmptyState } from '@/ui/EmptyState';
import { QueryState } from '@/ui/QueryState';

import { ContactList } from './ContactList';
import { useContacts } from './queries';

export function openNewContact(): void {
  router.push('/contacts/new');
}

export const OfficeContacts = memo(function OfficeContacts({
  query,
}: {
  query: string;
}): ReactElement {
  const ownUserId = useCurrentUser().id;
  const contactsQuery = useContacts();
  const contacts = useMemo(
    () => contactsQuery.data?.filter(({ id }) => id !== ownUserId) ?? [],
    [contactsQuery.data, ownUserId],
  );
  return (
    <QueryState
      query={contactsQuery}
      isEmpty={contacts.length === 0}
      empty={
        <EmptyState
          icon={UsersIcon}
          title="No contacts yet"
          message="Co-workers show up here as they join. You can add your own contacts too."
          action={{
            label: 'New contact',
            icon: PlusIcon,
            iconWeight: 'bold',
            onPress: openNewContact,
          }}
        />
      }
    >
      <ContactList contacts={contacts} query={query} />
    </QueryState>
  );
});
