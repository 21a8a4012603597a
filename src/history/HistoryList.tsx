import { type ReactElement, useCallback } from 'react';

import { NextPageStatus } from '@/api/NextPageStatus';
import { useRemotePartyResolver } from '@/contacts/names';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';

import { CallRecordRow } from './CallRecordRow';
import type { CallRecord, useHistory } from './queries';
import { insertDayTitles } from './recordSummary';

type Item = CallRecord | string;

export function HistoryList({ history }: { history: ReturnType<typeof useHistory> }): ReactElement {
  const resolveParty = useRemotePartyResolver();
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      typeof item === 'string' ? (
        <ListHeader title={item} />
      ) : (
        <CallRecordRow record={item} resolveParty={resolveParty} />
      ),
    [resolveParty],
  );
  return (
    <List
      data={insertDayTitles(history.data ?? [])}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onEndReached={history.loadMore}
      ListFooterComponent={<NextPageStatus query={history} subject="calls" />}
    />
  );
}
