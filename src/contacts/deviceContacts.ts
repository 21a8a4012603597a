import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { getCurrentUser } from '@/auth/currentUser';
import { getAdapters } from '@/device/adapters';
import type { ContactsAdapter, ContactsPermission, DeviceContact } from '@/device/contacts';
import { formatPhoneNumber, parseNumberAndExtension } from '@/format/phoneNumber';
import { showToast } from '@/ui/toast';

import type { Contact } from './contact';
import { memoizeByReference } from './memoizeByReference';

export function canReadContacts(permission: ContactsPermission | undefined): boolean {
  return permission === 'granted' || permission === 'limited';
}

async function readAddressBook() {
  const adapter = getAdapters().contacts;
  const permission = await adapter.getPermission();
  return { permission, records: canReadContacts(permission) ? await adapter.listContacts() : [] };
}

/** Device contacts stay in memory: they are never stored or sent. */
export const addressBookQuery = queryOptions({
  queryKey: ['addressBook'],
  queryFn: readAddressBook,
  networkMode: 'always',
  staleTime: Infinity,
  refetchOnWindowFocus: 'always',
  meta: { persist: false },
});

function convertDeviceContact(record: DeviceContact, region: string): Contact {
  const numbers = record.phones.map(({ label, number }) => ({
    label,
    // A short code has no E.164 form, and is dialed as it was typed.
    ...(parseNumberAndExtension(number, region) ?? { e164: number, extension: null }),
  }));
  return {
    id: record.id,
    ownerId: null,
    source: 'device',
    name: record.name || formatPhoneNumber(numbers[0]?.e164 ?? record.email ?? 'No name', region),
    extension: null,
    numbers,
    email: record.email,
    presenceUserId: null,
  };
}

// Accounts can merge the same number into a contact twice; only the first is kept.
function removeDuplicateNumbers(contact: Contact): Contact {
  const numbers = contact.numbers.filter(
    (number, index) =>
      contact.numbers.findIndex(
        ({ e164, extension }) => e164 === number.e164 && extension === number.extension,
      ) === index,
  );
  return { ...contact, numbers };
}

const convertRecords = memoizeByReference((records: DeviceContact[]) => {
  const region = getCurrentUser()?.company.region ?? '';
  return records.map((record) => removeDuplicateNumbers(convertDeviceContact(record, region)));
});

export function getDeviceContacts(): Contact[] | undefined {
  const records = queryClient.getQueryData(addressBookQuery.queryKey)?.records;
  // National numbers cannot be parsed until the company's region is known.
  return records && getCurrentUser() ? convertRecords(records) : undefined;
}

export function useDeviceContacts(): Contact[] | undefined {
  const records = useQuery(addressBookQuery).data?.records;
  return records && convertRecords(records);
}

/** Shows a system prompt or form, then reads the address book again. */
export async function updateAddressBook(
  present: (adapter: ContactsAdapter) => Promise<unknown>,
): Promise<void> {
  try {
    await present(getAdapters().contacts);
  } catch (error) {
    console.warn('The system contacts screen failed', error);
    showToast({ message: 'Your phone’s contacts didn’t open. Try again.', tone: 'danger' });
  }
  await queryClient.invalidateQueries({ queryKey: addressBookQuery.queryKey });
}
