import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';

import { isNotFound } from '@/api/ApiError';

import { EmptyState } from './EmptyState';
import { getErrorMessage } from './errorMessage';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown; fetchStatus?: string };
  isEmpty?: boolean;
  empty?: ReactNode;
  loading?: ReactNode;
  /** Replaces the error view after a 404, which Retry cannot fix. */
  notFound?: ReactNode;
  children: ReactNode | ((data: Data) => ReactNode);
}

/** Selects the loading, offline, error, empty or content view. Cached data wins over an error. */
export function QueryState<Data>({
  query,
  isEmpty,
  empty,
  loading,
  notFound,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    if (isEmpty) return empty;
    return typeof children === 'function' ? children(query.data) : children;
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        title="You're offline"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (notFound && isNotFound(query.error)) return notFound;
  if (query.error && query.fetchStatus !== 'fetching') {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return loading ?? <ListSkeleton />;
}
