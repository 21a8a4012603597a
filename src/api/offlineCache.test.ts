import AsyncStorage from '@react-native-async-storage/async-storage';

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

test('only the first two pages of a list are saved', async () => {
  queryClient.setQueryData(['history'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
  const [query] = await readSavedQueries();
  expect(query.state.data).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
});

test('clearOfflineCache erases the saved data', async () => {
  queryClient.setQueryData(['history'], ['record']);
  expect(await readSavedQueries()).toHaveLength(1);
  await clearOfflineCache();
  expect(await readSavedQueries()).toEqual([]);
});
