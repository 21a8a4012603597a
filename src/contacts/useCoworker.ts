import type { Contact } from './contact';
import { memoizeByReference } from './memoizeByReference';
import { useContacts } from './queries';

const getUserIndex = memoizeByReference(
  (contacts: Contact[]) => new Map(contacts.map((contact) => [contact.presenceUserId, contact])),
);

export function useCoworker(userId: string | null | undefined): Contact | undefined {
  const { data: contacts } = useContacts();
  return userId && contacts ? getUserIndex(contacts).get(userId) : undefined;
}
