import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NextPageStatus } from '@/api/NextPageStatus';
import { usePagedQuery } from '@/api/usePagedQuery';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';

import { useDraftStore } from '../drafts';
import { useOutboxStore } from '../outbox/outboxStore';
import { getCachedThread, threadListOptions } from '../threadQueries';
import type { Thread } from '../types';
import { ThreadRow } from './ThreadRow';

/** The server lists a thread only after its first message, so an unsent one is added here. */
function useUnsentThreads(listedThreads: Thread[]): Thread[] {
  const draftIds = useDraftStore(useShallow(({ drafts }) => Object.keys(drafts)));
  const queuedIds = useOutboxStore(
    useShallow(({ entries }) => entries.map(({ threadId }) => threadId)),
  );
  return [...new Set([...queuedIds, ...draftIds])]
    .filter((threadId) => !listedThreads.some(({ id }) => id === threadId))
    .flatMap((threadId) => getCachedThread(threadId) ?? []);
}

export function ThreadList({ onNew }: { onNew: () => void }): ReactElement {
  const query = usePagedQuery(threadListOptions);
  const listedThreads = query.data ?? [];
  const threads = [...useUnsentThreads(listedThreads), ...listedThreads];
  return (
    <QueryState
      query={query}
      isEmpty={threads.length === 0}
      empty={
        <EmptyState
          icon={ChatCircleIcon}
          title="No messages yet"
          message="Chat with co-workers, or text anyone from your business numbers."
          action={{ label: 'Start a conversation', onPress: onNew }}
        />
      }
    >
      <List
        data={threads}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        onEndReached={query.loadMore}
        ListFooterComponent={<NextPageStatus query={query} subject="conversations" />}
      />
    </QueryState>
  );
}
