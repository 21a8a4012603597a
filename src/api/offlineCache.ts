import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';
import { serializeCache } from './serializeCache';

const MAX_PERSISTED_PAGE_COUNT = 2;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'deskline.cache',
  serialize: serializeCache,
});

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

// The default drops a query whose last refetch failed, which is the data needed offline.
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** Loads the saved queries, then saves each change. Resolves once they are loaded. */
export async function startOfflineCache(): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery,
      shouldDehydrateMutation: () => false,
      serializeData: truncatePages,
    },
  });
  await restoration.catch((error: unknown) => console.warn('Discarded the offline cache', error));
}

export async function clearOfflineCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
