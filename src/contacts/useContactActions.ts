import { openURL } from 'expo-linking';
import { type Href, router } from 'expo-router';

import { useStartCall } from '@/calls/useStartCall';
import { showToast } from '@/ui/toast';

import type { Contact } from './contact';
import { updateAddressBook } from './deviceContacts';
import { getChatRoute, getMeetRoute, getTextRoute } from './messagingRoutes';

export type ContactActions = ReturnType<typeof useContactActions>;

function showMailFailure() {
  showToast({ message: 'Set up a mail app on this phone to send email.', tone: 'danger' });
}

/** What the contact sheet can do. An action that leaves the screen calls `closeSheet` first. */
export function useContactActions(closeSheet: () => void) {
  const { startCall } = useStartCall();

  function openRoute(route: Href) {
    closeSheet();
    router.push(route);
  }

  return {
    startCall(number: string) {
      closeSheet();
      void startCall(number);
    },
    openChat: (userId: string) => openRoute(getChatRoute(userId)),
    openText: (e164: string) => openRoute(getTextRoute(e164)),
    openMeet: (userId: string) => openRoute(getMeetRoute(userId)),
    openEmail(address: string) {
      openURL(`mailto:${encodeURIComponent(address).replace('%40', '@')}`).catch(showMailFailure);
    },
    editContact({ id, source }: Contact) {
      if (source === 'device') void updateAddressBook((adapter) => adapter.presentEditForm(id));
      else openRoute({ pathname: '/contacts/[id]', params: { id } });
    },
  };
}
