import { useCurrentUser } from '@/auth/currentUser';
import { isE164 } from '@/contacts/contact';
import { useRemotePartyResolver } from '@/contacts/names';
import { getFirstName } from '@/format/name';

import type { Thread } from './types';

export interface ThreadIdentity {
  title: string;
  /** Null for a group or an unknown number. */
  name: string | null;
  /** The other member of a chat of two. */
  coworkerId: string | null;
  isGroup: boolean;
}

/** Returns a function that names a thread from the signed-in user's side. */
export function useThreadIdentifier(): (thread: Thread) => ThreadIdentity {
  const { id: ownUserId } = useCurrentUser();
  const resolveRemoteParty = useRemotePartyResolver();
  return ({ toNumber, title, memberIds, memberNames }) => {
    if (toNumber) {
      // A short code must not be taken for an extension.
      const party = isE164(toNumber)
        ? resolveRemoteParty(toNumber)
        : { title: toNumber, name: null };
      return { title: party.title, name: party.name, coworkerId: null, isGroup: false };
    }
    const names = memberNames.filter((_, index) => memberIds[index] !== ownUserId);
    if (names.length > 1) {
      const groupTitle = title ?? names.map(getFirstName).sort().join(', ');
      return { title: groupTitle, name: null, coworkerId: null, isGroup: true };
    }
    const name = names[0] ?? '';
    const coworkerId = memberIds.find((id) => id !== ownUserId) ?? null;
    return { title: name, name, coworkerId, isGroup: false };
  };
}
