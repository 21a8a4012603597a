import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface NextPageStatusProps {
  /** The result of `usePagedQuery`. */
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    isPaused: boolean;
    fetchNextPage: () => unknown;
  };
  /** What the list holds, such as "calls". */
  subject: string;
  loading?: ReactElement;
}

/** The end of a paged list while its next page is loading, has failed or waits for the network. */
export function NextPageStatus({
  query,
  subject,
  loading = <ListSkeleton rowCount={2} />,
}: NextPageStatusProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  if (query.isFetchingNextPage) return loading;
  if (query.isPaused) {
    return (
      <Text variant="secondary" color="muted" align="center" style={styles.note}>
        {`Older ${subject} will load when you reconnect.`}
      </Text>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      label={`Retry loading older ${subject}`}
      variant="text"
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg } });
