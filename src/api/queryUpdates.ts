import type { QueryKey } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { queryClient } from './queryClient';

/** Unlike `invalidateQueries`, also restarts a first request, which may predate the change. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Stores a change's response. An earlier read that is still in transit would overwrite it. */
export async function replaceQueryData(queryKey: QueryKey, data: unknown): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** A change that got no response may still have been applied, so the screens show what is true. */
export function refetchAfterLostResponse(error: unknown): void {
  const isLost = error instanceof ApiError && ['timeout', 'unreachable'].includes(error.kind);
  if (isLost) void queryClient.invalidateQueries();
}
