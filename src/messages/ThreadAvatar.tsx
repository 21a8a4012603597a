import type { ReactElement } from 'react';

import { PresenceAvatar } from '@/presence/PresenceAvatar';

import type { ThreadIdentity } from './threadIdentity';

export function ThreadAvatar({ identity }: { identity: ThreadIdentity }): ReactElement {
  return (
    <PresenceAvatar userId={identity.coworkerId} name={identity.name} group={identity.isGroup} />
  );
}
