import { useMemo } from 'react';

import { queryClient } from '@/api/queryClient';
import { getCurrentUser, useCurrentUser } from '@/auth/currentUser';

import { type Contact, formatDialNumber } from './contact';
import { getDeviceContacts, useDeviceContacts } from './deviceContacts';
import { memoizeByReference } from './memoizeByReference';
import { contactsQuery, useContacts } from './queries';

export interface RemoteParty {
  /** The name, else the formatted number. */
  title: string;
  name: string | null;
  /** The contact's label for this number, such as "Work". */
  label: string | null;
  formattedNumber: string;
  /** The label and the formatted number. */
  detail: string;
  contact: Contact | null;
  /** Set for a co-worker. */
  userId: string | null;
}

export type RemotePartyResolver = (number: string, serverName?: string | null) => RemoteParty;

interface NameSources {
  officeContacts: Contact[] | undefined;
  deviceContacts: Contact[] | undefined;
  region: string;
}

/** Among contacts that share a number, the directory wins, then the first name alphabetically. */
function hasPriority(contact: Contact, other: Contact): boolean {
  if (contact.source !== other.source) return contact.source === 'directory';
  return contact.name < other.name;
}

const getNumberIndex = memoizeByReference((contacts: Contact[]) => {
  const index = new Map<string, Contact>();
  for (const contact of contacts) {
    for (const number of [contact.extension, ...contact.numbers.map(({ e164 }) => e164)]) {
      if (!number) continue;
      const other = index.get(number);
      if (!other || hasPriority(contact, other)) index.set(number, contact);
    }
  }
  return index;
});

function createResolver(sources: NameSources): RemotePartyResolver {
  const { officeContacts, deviceContacts, region } = sources;
  return (number, serverName) => {
    const contact =
      (officeContacts && getNumberIndex(officeContacts).get(number)) ??
      (deviceContacts && getNumberIndex(deviceContacts).get(number)) ??
      null;
    const name = contact?.name ?? (serverName || null);
    const label = contact?.numbers.find(({ e164 }) => e164 === number)?.label ?? null;
    const formattedNumber = formatDialNumber(number, region);
    return {
      title: name ?? (formattedNumber || 'Unknown caller'),
      name,
      label,
      formattedNumber,
      detail: label ? `${label} · ${formattedNumber}` : formattedNumber,
      contact,
      userId: contact?.presenceUserId ?? null,
    };
  };
}

/** Looks in the directory, personal contacts and device contacts, then uses `serverName`. */
export function useRemotePartyResolver(): RemotePartyResolver {
  const { data: officeContacts } = useContacts();
  const deviceContacts = useDeviceContacts();
  const { region } = useCurrentUser().company;
  return useMemo(
    () => createResolver({ officeContacts, deviceContacts, region }),
    [officeContacts, deviceContacts, region],
  );
}

export function useRemoteParty(number: string, serverName?: string | null): RemoteParty {
  return useRemotePartyResolver()(number, serverName);
}

/** The same lookup outside React, from whatever is cached. */
export function resolveRemoteParty(number: string, serverName?: string | null): RemoteParty {
  return createResolver({
    officeContacts: queryClient.getQueryData(contactsQuery.queryKey)?.contacts,
    deviceContacts: getDeviceContacts(),
    region: getCurrentUser()?.company.region ?? '',
  })(number, serverName);
}
