import AsyncStorage from '@react-native-async-storage/async-storage';

import { addressBookQuery } from '@/contacts/deviceContacts';
import { mockAddressBook } from '@/testing/contacts';

import { clearOfflineCache, startOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';

async function readSavedQueries() {
  await jest.runAllTimersAsync();
  const savedCache = JSON.parse((await AsyncStorage.getItem('deskline.cache')) ?? 'null');
  return savedCache?.clientState.queries ?? [];
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  await startOfflineCache();
});

test('data stays saved after its refetch fails', async () => {
  queryClient.setQueryData(['history'], ['record']);
  await queryClient.prefetchQuery({
    queryKey: ['history'],
    queryFn: () => Promise.reject(new Error('unreachable')),
    staleTime: 0,
  });
  expect(await readSavedQueries()).toMatchObject([{ state: { data: ['record'] } }]);
});

test('a query with persist: false is not saved', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['deviceContacts'],
    queryFn: () => ['contact'],
    meta: { persist: false },
  });
  expect(await readSavedQueries()).toEqual([]);
});

test("the phone's own contacts are not saved", async () => {
  mockAddressBook('granted', { 'Hannah Kim': '4155550186' });

  const { records } = await queryClient.fetchQuery(addressBookQuery);

  expect(records).toHaveLength(1);
  expect(await readSavedQueries()).toEqual([]);
});

test('only the first two pages of a list are saved', async () => {
  queryClient.setQueryData(['history'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
  const [query] = await readSavedQueries();
  expect(query.state.data).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
});

test('long chats lose their oldest threads, so that Android can read the cache', async () => {
  queryClient.setQueryData(['history'], ['record'], { updatedAt: 1 });
  const messages = Array.from({ length: 25 }, () => '€'.repeat(4000));
  for (let threadIndex = 0; threadIndex < 15; threadIndex += 1) {
    queryClient.setQueryData(['messages', threadIndex], messages, { updatedAt: 2 + threadIndex });
  }

  const queries: { queryKey: unknown[] }[] = await readSavedQueries();

  expect(Buffer.byteLength(JSON.stringify(queries))).toBeLessThan(2_000_000);
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([
    ['history'],
    ...[14, 13, 12, 11, 10].map((threadIndex) => ['messages', threadIndex]),
  ]);
});

test('clearOfflineCache erases the saved data', async () => {
  queryClient.setQueryData(['history'], ['record']);
  expect(await readSavedQueries()).toHaveLength(1);
  await clearOfflineCache();
  expect(await readSavedQueries()).toEqual([]);
});
