import { QueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';

import { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the offline cache. */
    queryMeta: { persist?: boolean };
  }
}

export const CACHE_MAX_AGE_MS = milliseconds({ days: 14 });

function shouldRetry(failureCount: number, error: Error): boolean {
  // A timeout is not repeated: the user has already waited, and gets a Retry button.
  const isTransient = error instanceof ApiError && error.isRetryable && error.kind !== 'timeout';
  return isTransient && failureCount < 1;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: CACHE_MAX_AGE_MS, staleTime: 30_000, retry: shouldRetry },
    // Offline changes fail immediately instead of running later without the user's knowledge.
    mutations: { networkMode: 'always' },
  },
});
