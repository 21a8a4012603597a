import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NextPageStatus } from '@/api/NextPageStatus';
import { List } from '@/ui/List';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { useFolder, Voicemail } from './queries';
import { VoicemailRow } from './VoicemailRow';

interface VoicemailListProps {
  query: ReturnType<typeof useFolder>;
  note?: string;
}

function renderItem({ item }: { item: Voicemail }): ReactElement {
  return <VoicemailRow voicemail={item} />;
}

export function VoicemailList({ query, note }: VoicemailListProps): ReactElement {
  function renderFooter(): ReactElement | null {
    if (query.hasNextPage) return <NextPageStatus query={query} subject="voicemail" />;
    return note ? (
      <Text variant="secondary" color="muted" align="center" style={styles.note}>
        {note}
      </Text>
    ) : null;
  }

  return (
    <List
      data={query.data}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      onEndReached={query.loadMore}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg } });
