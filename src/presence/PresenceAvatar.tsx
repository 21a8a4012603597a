import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/ui/Avatar';

import { PRESENCE_APPEARANCE } from './presenceAppearance';
import { usePresence } from './presenceStore';

interface PresenceAvatarProps extends Omit<ComponentProps<typeof Avatar>, 'presenceTone'> {
  userId: string | null | undefined;
}

/** Pair it with `PresenceText`, so that colour is not the only signal. */
export function PresenceAvatar({ userId, ...props }: PresenceAvatarProps): ReactElement {
  const presence = usePresence(userId);
  return <Avatar {...props} presenceTone={presence && PRESENCE_APPEARANCE[presence.state].tone} />;
}
