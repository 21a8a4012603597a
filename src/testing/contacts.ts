import type { Contact } from '@/contacts/contact';
import { getAdapters } from '@/device/adapters';
import type { ContactsPermission, DeviceContact } from '@/device/contacts';
import type { Presence } from '@/presence/presenceStore';

import { mockApi } from './api';

export function createContact(name: string, numbers: Record<string, string> = {}): Contact {
  return {
    id: `contact-${name}`,
    ownerId: 'user-1',
    source: 'personal',
    name,
    extension: null,
    numbers: Object.entries(numbers).map(([label, e164]) => ({ label, e164, extension: null })),
    email: null,
    presenceUserId: null,
  };
}

/** The co-worker's user ID is `user-<extension>`. */
export function createCoworker(name: string, extension: string, directLine?: string): Contact {
  const id = `user-${extension}`;
  const contact = createContact(name, directLine ? { 'Direct line': directLine } : {});
  return { ...contact, id, ownerId: null, source: 'directory', extension, presenceUserId: id };
}

export function createPresence(userId: string, values: Partial<Presence> = {}): Presence {
  const updatedAt = '2027-01-11T17:00:00Z';
  return { userId, state: 'available', note: null, version: 1, updatedAt, ...values };
}

export function mockContacts(contacts: Contact[]): void {
  mockApi.onGet('/contacts/checksum').reply(200, { checksum: JSON.stringify(contacts) });
  mockApi.onGet('/contacts').reply(200, { items: contacts, nextCursor: null });
}

export function mockAddressBook(
  permission: ContactsPermission,
  numbersByName: Record<string, string> = {},
): void {
  const adapter = jest.mocked(getAdapters().contacts);
  adapter.getPermission.mockResolvedValue(permission);
  adapter.listContacts.mockResolvedValue(
    Object.entries(numbersByName).map(([name, number]): DeviceContact => ({
      id: `device-${name}`,
      name,
      phones: [{ label: 'Home', number }],
      email: null,
    })),
  );
}
