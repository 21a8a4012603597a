import { useLocalSearchParams } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { type ReactElement, useState } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';

import { ContactEditor } from './ContactEditor';
import { appendNumber, getFormValues } from './contactForm';
import { useContacts } from './queries';

/** With a `number` parameter, the editor opens with that number added. */
export function EditContactScreen(): ReactElement {
  const { id, number } = useLocalSearchParams<{ id: string; number?: string }>();
  const { region } = useCurrentUser().company;
  const query = useContacts();
  const listedContact = query.data?.find((item) => item.id === id && item.source === 'personal');
  // The editor keeps its contact after a deletion, so that it can close normally.
  const [contact, setContact] = useState(listedContact);
  if (!contact && listedContact) setContact(listedContact);

  if (contact) {
    const numbers = number ? appendNumber(contact.numbers, number) : contact.numbers;
    return (
      <ContactEditor
        contactId={id}
        defaultValues={getFormValues({ ...contact, numbers }, region)}
      />
    );
  }
  return (
    <Page title="Edit contact" scroll={false}>
      <QueryState query={query}>
        <EmptyState
          icon={UserIcon}
          title="Contact not found"
          message="It may have been deleted on another phone."
        />
      </QueryState>
    </Page>
  );
}
