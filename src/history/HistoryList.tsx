import type { ReactElement } from 'react';

import { NextPageStatus } from '@/api/NextPageStatus';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';

import { CallRecordRow } from './CallRecordRow';
import type { CallRecord, useHistory } from './queries';
import { insertDayTitles } from './recordSummary';

type Item = CallRecord | string;

function renderItem({ item }: { item: Item }): ReactElement {
  return typeof item === 'string' ? <ListHeader title={item} /> : <CallRecordRow record={item} />;
}

export function HistoryList({ history }: { history: ReturnType<typeof useHistory> }): ReactElement {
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
