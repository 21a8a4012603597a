import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';
import { ListSkeleton } from '@/ui/ListSkeleton';

import { CallRecordRow } from './CallRecordRow';
import type { CallRecord, useHistory } from './queries';
import { insertDayTitles } from './recordSummary';

type Item = CallRecord | string;

function renderItem({ item }: { item: Item }): ReactElement {
  return typeof item === 'string' ? <ListHeader title={item} /> : <CallRecordRow record={item} />;
}

export function HistoryList({ history }: { history: ReturnType<typeof useHistory> }): ReactElement {
  function renderFooter(): ReactElement | null {
    if (history.isFetchingNextPage) return <ListSkeleton rowCount={2} />;
    if (!history.isFetchNextPageError) return null;
    return <Button label="Retry loading older calls" variant="text" onPress={history.loadMore} />;
  }

  return (
    <List
      data={insertDayTitles(history.data ?? [])}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onEndReached={history.loadMore}
      ListFooterComponent={renderFooter()}
    />
  );
}
