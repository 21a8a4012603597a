import { queryClient } from '@/api/queryClient';
import { onSocketEvent } from '@/api/socketEvents';
import { combineCleanups, type SessionService } from '@/auth/sessionService';

import { clearSnapshot } from './contactCache';
import { addressBookQuery } from './deviceContacts';
import { contactsQuery, restoreContacts } from './queries';

/** Loads both lists at launch, because the system call screen needs names with no screen open. */
function startContacts(): () => void {
  const controller = new AbortController();
  void queryClient.prefetchQuery(addressBookQuery);
  void restoreContacts(controller.signal).then(() => {
    if (!controller.signal.aborted) void queryClient.prefetchQuery(contactsQuery);
  });
  return combineCleanups(
    () => controller.abort(),
    onSocketEvent('contact', () => {
      void queryClient.invalidateQueries({ queryKey: contactsQuery.queryKey });
    }),
  );
}

export const contactsService: SessionService = { start: startContacts, clear: clearSnapshot };
