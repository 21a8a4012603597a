import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Contact } from './contact';

export interface ContactSnapshot {
  checksum: string;
  contacts: Contact[];
}

interface CacheHeader {
  checksum: string;
  chunkCount: number;
  updatedAt: number;
}

// A large directory exceeds Android's 2 MB limit for one value, so it is stored in chunks.
const CHUNK_SIZE = 1000;
const HEADER_KEY = 'deskline.contacts';

function getChunkKeys(chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${HEADER_KEY}.${index}`);
}

async function readHeader(): Promise<CacheHeader | null> {
  return JSON.parse((await AsyncStorage.getItem(HEADER_KEY)) ?? 'null');
}

/** Rewrites the contacts only if `hasChanged`; otherwise records that they are still current. */
export function saveSnapshot(snapshot: ContactSnapshot, hasChanged: boolean): Promise<void> {
  const { checksum, contacts } = snapshot;
  const chunkCount = Math.ceil(contacts.length / CHUNK_SIZE);
  const header: CacheHeader = { checksum, chunkCount, updatedAt: Date.now() };
  const chunks = getChunkKeys(hasChanged ? chunkCount : 0).map((key, index): [string, string] => [
    key,
    JSON.stringify(contacts.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE)),
  ]);
  return AsyncStorage.multiSet([...chunks, [HEADER_KEY, JSON.stringify(header)]]);
}

export async function loadSnapshot(): Promise<(ContactSnapshot & { updatedAt: number }) | null> {
  const header = await readHeader();
  if (!header) return null;
  const chunks = await AsyncStorage.multiGet(getChunkKeys(header.chunkCount));
  if (chunks.some(([, json]) => json === null)) return null;
  const contacts = chunks.flatMap(([, json]): Contact[] => JSON.parse(json ?? '[]'));
  return { checksum: header.checksum, contacts, updatedAt: header.updatedAt };
}

export async function clearSnapshot(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const contactKeys = keys.filter((key) => key.startsWith(HEADER_KEY));
  if (contactKeys.length > 0) await AsyncStorage.multiRemove(contactKeys);
}
