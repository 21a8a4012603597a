import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

export type User = Schemas['UserSchema'];

export const currentUserQuery = queryOptions({ queryKey: ['me'], queryFn: () => api.get('/me') });

/** For signed-in screens, which render only after the user has loaded. */
export function useCurrentUser(): User {
  // Socket connection and foregrounding refetch it; a newly mounted row must not.
  return useSuspenseQuery({ ...currentUserQuery, refetchOnMount: false }).data;
}

export function getCurrentUser(): User | undefined {
  return queryClient.getQueryData(currentUserQuery.queryKey);
}
