import type { ReactElement } from 'react';

import { api } from '@/api/client';
import { NextPageStatus } from '@/api/NextPageStatus';
import type { Schemas } from '@/api/types';
import { usePagedQuery } from '@/api/usePagedQuery';
import { NoMatches } from '@/contacts/NoMatches';
import { normalizeText } from '@/contacts/search';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';
import { QueryState } from '@/ui/QueryState';

import { useThreadIdentifier } from '../threadIdentity';
import { getListedThreads, threadListOptions } from '../threadQueries';
import { ThreadRow } from './ThreadRow';

type SearchResult = Schemas['SearchResultSchema'];

/** Names from the phone's contacts are unknown to the server, so cached threads are matched too. */
function useLocalResults(text: string): SearchResult[] {
  const identifyThread = useThreadIdentifier();
  return getListedThreads()
    .filter((thread) => normalizeText(identifyThread(thread).title).includes(normalizeText(text)))
    .map((thread) => ({ thread, message: null }));
}

function getKey({ thread, message }: SearchResult): string {
  return message?.id ?? thread.id;
}

export function SearchResults({ text }: { text: string }): ReactElement {
  const query = usePagedQuery({
    queryKey: [...threadListOptions.queryKey, 'search', text],
    fetchPage: (cursor) => api.get('/threads/search', { query: { query: text, cursor } }),
    meta: { persist: false },
  });
  const allResults = [...useLocalResults(text), ...(query.data ?? [])];
  const results = [...new Map(allResults.map((result) => [getKey(result), result])).values()];

  if (results.length === 0) {
    return (
      <QueryState query={query}>
        <NoMatches message="Try a name, a number or words from a message." />
      </QueryState>
    );
  }
  const firstMatchIndex = results.findIndex(({ message }) => message);
  return (
    <List
      data={results}
      extraData={firstMatchIndex}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <>
          {index === 0 && !item.message && <ListHeader title="Conversations" />}
          {index === firstMatchIndex && <ListHeader title="Messages" />}
          <ThreadRow thread={item.thread} match={item.message} />
        </>
      )}
      onEndReached={query.loadMore}
      ListFooterComponent={<NextPageStatus query={query} subject="results" />}
    />
  );
}
