import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { queryClient } from '@/api/queryClient';
import { currentUserQuery } from '@/auth/currentUser';
import { contactsQuery } from '@/contacts/queries';

/** An administrator's commands send no event, so navigation refetches what they change, if stale. */
export function useProvisioningRefresh(): void {
  const pathname = usePathname();
  useEffect(() => {
    for (const { queryKey } of [currentUserQuery, contactsQuery]) {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }
  }, [pathname]);
}
