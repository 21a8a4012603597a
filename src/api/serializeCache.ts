import type { PersistedClient } from '@tanstack/react-query-persist-client';

type SavedQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read an AsyncStorage value over 2 MB, and a UTF-16 unit takes at most 3 bytes.
const MAX_CACHE_LENGTH = 600_000;

/** Returns the newest queries of each feature (the first element of a key) within `maxLength`. */
function selectQueries(queries: SavedQuery[], maxLength: number): SavedQuery[] {
  const featureLengths = new Map<unknown, number>();
  const entries = [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => {
      const length = JSON.stringify(query).length + 1;
      const featureLength = (featureLengths.get(query.queryKey[0]) ?? 0) + length;
      featureLengths.set(query.queryKey[0], featureLength);
      return { query, length, featureLength };
    });

  // In this order, the largest feature loses queries first, so long chats cannot evict the calls.
  entries.sort((first, second) => first.featureLength - second.featureLength);
  let totalLength = 0;
  return entries
    .filter(({ length }) => (totalLength += length) <= maxLength)
    .map(({ query }) => query);
}

export function serializeCache(client: PersistedClient): string {
  const json = JSON.stringify(client);
  if (json.length <= MAX_CACHE_LENGTH) return json;
  const queries = selectQueries(client.clientState.queries, MAX_CACHE_LENGTH);
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
