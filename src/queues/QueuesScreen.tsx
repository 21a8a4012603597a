import { Redirect } from 'expo-router';
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import type { ReactElement } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { useCurrentUser } from '@/auth/currentUser';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Flex';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { ScrollArea } from '@/ui/ScrollArea';
import { Section } from '@/ui/Section';

import { useQueues } from './queries';
import { QueueCard } from './QueueCard';
import { listAssignedQueues, type QueueList } from './queueList';
import { StatusSection } from './StatusSection';

export function QueuesScreen(): ReactElement {
  const { contactCenterEnabled } = useCurrentUser();
  const query = useQueues();
  if (!contactCenterEnabled) return <Redirect href="/more" />;
  return (
    <Page title="Queues" scroll={false}>
      <QueryState query={query} loading={<CardSkeleton />}>
        {(list) => <AgentQueues list={list} updatedAt={query.dataUpdatedAt} />}
      </QueryState>
    </Page>
  );
}

function AgentQueues({ list, updatedAt }: { list: QueueList; updatedAt: number }): ReactElement {
  const queues = listAssignedQueues(list);
  if (!list.agentStatus || queues.length === 0) {
    return (
      <EmptyState
        icon={HeadsetIcon}
        title="No queues yet"
        message="To take queue calls, ask your office administrator to add you to a queue."
      />
    );
  }
  const { signedInQueueIds } = list.agentStatus;
  return (
    <ScrollArea>
      <OfflineNotice subject="queues" updatedAt={updatedAt} />
      <StatusSection status={list.agentStatus} />
      <Section
        title="My queues"
        detail={`Signed in to ${signedInQueueIds.length} of ${queues.length}`}
      >
        <Column gap="md">
          {queues.map((queue) => (
            <QueueCard
              key={queue.id}
              queue={queue}
              isSignedIn={signedInQueueIds.includes(queue.id)}
            />
          ))}
        </Column>
      </Section>
    </ScrollArea>
  );
}
