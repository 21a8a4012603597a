import { queryOptions, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/ApiError';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

import type { Contact } from './contact';
import { type ContactSnapshot, loadSnapshot, saveSnapshot } from './contactCache';

const CONTACTS_KEY = ['contacts'];
const PAGE_SIZE = 1000;

function logCacheFailure(error: unknown): undefined {
  console.warn('The offline contact cache failed', error);
}

async function fetchAllContacts(signal: AbortSignal): Promise<Contact[]> {
  const contacts: Contact[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/contacts', { query: { cursor, limit: PAGE_SIZE }, signal });
    contacts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return contacts;
}

/** Downloads the list only when its checksum differs from the cached one. */
async function fetchSnapshot(signal: AbortSignal): Promise<ContactSnapshot> {
  const { checksum } = await api.get('/contacts/checksum', { signal });
  const cached = queryClient.getQueryData<ContactSnapshot>(CONTACTS_KEY);
  const isCurrent = cached?.checksum === checksum;
  const snapshot = isCurrent ? cached : { checksum, contacts: await fetchAllContacts(signal) };
  saveSnapshot(snapshot, !isCurrent).catch(logCacheFailure);
  return snapshot;
}

export const contactsQuery = queryOptions({
  queryKey: CONTACTS_KEY,
  queryFn: ({ signal }) => fetchSnapshot(signal),
  // With sharing, each observer would copy a changed list and build its own indexes of it.
  structuralSharing: false,
  // contactCache stores this query.
  meta: { persist: false },
});

const selectContacts = (snapshot: ContactSnapshot) => snapshot.contacts;

/** The company directory and the user's personal contacts, in no particular order. */
export function useContacts() {
  return useQuery({ ...contactsQuery, select: selectContacts });
}

export async function restoreContacts(signal: AbortSignal): Promise<void> {
  const stored = await loadSnapshot().catch(logCacheFailure);
  if (!stored || signal.aborted || queryClient.getQueryData(CONTACTS_KEY)) return;
  const { updatedAt, ...snapshot } = stored;
  queryClient.setQueryData(CONTACTS_KEY, snapshot, { updatedAt });
}

function replaceCachedContact(id: string, replacements: Contact[]): void {
  const cached = queryClient.getQueryData(contactsQuery.queryKey);
  if (!cached) return;
  const contacts = [...cached.contacts.filter((contact) => contact.id !== id), ...replacements];
  // An empty checksum makes the next fetch download the server's list.
  const snapshot = { checksum: '', contacts };
  queryClient.setQueryData(CONTACTS_KEY, snapshot);
  saveSnapshot(snapshot, true).catch(logCacheFailure);
}

export async function saveContact(
  body: Schemas['ContactRequest'],
  { id, idempotencyKey }: { id?: string; idempotencyKey: string },
): Promise<void> {
  const contact = id
    ? await api.put('/contacts/{id}', { path: { id }, body })
    : await api.post('/contacts', { body, idempotencyKey });
  replaceCachedContact(contact.id, [contact]);
}

export async function deleteContact(id: string): Promise<void> {
  await api.delete('/contacts/{id}', { path: { id } }).catch(ignoreNotFound);
  replaceCachedContact(id, []);
}
