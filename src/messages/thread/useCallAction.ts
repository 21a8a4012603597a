import { useMemo } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { startCall } from '@/calls/actions/startCall';
import { isE164 } from '@/contacts/contact';
import { useCoworker } from '@/contacts/useCoworker';
import { getFirstName } from '@/format/name';

import type { ThreadIdentity } from '../threadIdentity';
import type { Thread } from '../types';

export interface CallAction {
  label: string;
  onPress: () => void;
}

/** Calls the co-worker or the remote number. A group has no call action. */
export function useCallAction(thread: Thread, identity: ThreadIdentity): CallAction | undefined {
  const { businessNumbers } = useCurrentUser();
  const extension = useCoworker(identity.coworkerId)?.extension;
  const number = thread.toNumber && isE164(thread.toNumber) ? thread.toNumber : extension;
  // The person sees the number that they have been texting, if the user may call from it.
  const callerId = businessNumbers.find((e164) => e164 === thread.fromNumber);
  const label = `Call ${identity.name ? getFirstName(identity.name) : identity.title}`;
  return useMemo(
    () => (number ? { label, onPress: () => void startCall(number, { callerId }) } : undefined),
    [label, number, callerId],
  );
}
