import { useLocalSearchParams } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';

import { useThread } from '../threadQueries';
import { ThreadSkeleton } from './ThreadSkeleton';
import { ThreadView } from './ThreadView';

export function ThreadScreen(): ReactElement {
  const { id, match } = useLocalSearchParams<{ id: string; match?: string }>();
  const query = useThread(id);
  if (query.data) {
    return <ThreadView key={id} thread={query.data} matchSequence={Number(match) || undefined} />;
  }
  return (
    <Page title="Messages" scroll={false}>
      <QueryState
        query={query}
        loading={<ThreadSkeleton />}
        notFound={
          <EmptyState
            icon={ChatCircleIcon}
            title="Conversation not found"
            message="You may no longer have access to it."
          />
        }
      >
        {null}
      </QueryState>
    </Page>
  );
}
