import { useLocalSearchParams } from 'expo-router';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { AddToContactsRow } from '@/contacts/AddToContactsRow';
import { formatDayAndTime } from '@/format/time';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { EmptyState } from '@/ui/EmptyState';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { CallDetailHeader } from './CallDetailHeader';
import { CallTimeline } from './CallTimeline';
import { EarlierCalls } from './EarlierCalls';
import { findListedRecord, useCallRecordDetail } from './queries';
import { describeRecord } from './recordSummary';

type DetailQuery = ReturnType<typeof useCallRecordDetail>;

export function CallDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useCallRecordDetail(id);
  const record = detailQuery.data ?? findListedRecord(id);

  return (
    <Page title="Call details" scroll={record !== undefined}>
      {record ? (
        <>
          <CallDetailHeader record={record} />
          <Section title={formatDayAndTime(record.startedAt)} detail={describeRecord(record)}>
            <TimelineState query={detailQuery} />
          </Section>
          <EarlierCalls records={detailQuery.data?.earlierCalls ?? []} />
          <AddToContactsRow number={record.remote} name={record.remoteName} />
        </>
      ) : (
        <QueryState
          query={detailQuery}
          loading={<CardSkeleton />}
          notFound={
            <EmptyState
              icon={PhoneIcon}
              title="Call not found"
              message="It is no longer in your call history."
            />
          }
        >
          {null}
        </QueryState>
      )}
    </Page>
  );
}

function TimelineState({ query }: { query: DetailQuery }): ReactElement {
  if (query.data) return <CallTimeline entries={query.data.timeline} />;
  if (query.isFetching) {
    return (
      <Card padded={false}>
        <ListSkeleton rowCount={3} />
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="callout" color="muted" align="center">
        {query.error?.message ?? "You're offline. The timeline will load when you reconnect."}
      </Text>
      {query.error && <Button label="Retry" variant="neutral" onPress={() => query.refetch()} />}
    </Card>
  );
}
