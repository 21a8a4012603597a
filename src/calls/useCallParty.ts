import { useRemoteParty } from '@/contacts/names';
import { getFirstName } from '@/format/name';

import type { Call } from './state/callStore';
import { isConference } from './state/selectors';

export interface CallParty {
  title: string;
  /** The first name where one is known, for use in a sentence. */
  shortTitle: string;
  name: string | null;
  detail: string | null;
  isGroup: boolean;
}

/** Who the user is talking to in `call`. */
export function useCallParty(call: Call): CallParty {
  const { title, name, detail } = useRemoteParty(call.remoteNumber, call.remoteName);
  if (isConference(call) && call.state !== 'ringing') {
    const partyCount = `${call.participants.length} parties`;
    return { title: 'Conference', shortTitle: 'everyone', name, detail: partyCount, isGroup: true };
  }
  const shortTitle = name ? getFirstName(name) : title;
  return { title, shortTitle, name, detail: name ? detail : null, isGroup: false };
}
