import type { ReactElement } from 'react';

import { useHasLargeText } from '@/ui/fontScale';
import { Text } from '@/ui/Text';

import { PRESENCE_APPEARANCE } from './presenceAppearance';
import { usePresence } from './presenceStore';

interface PresenceTextProps {
  userId: string | null | undefined;
  /** Follows the state, unless `showNote` is set and the user has a note. */
  detail?: string;
  showNote?: boolean;
  numberOfLines?: number;
}

export function PresenceText({
  userId,
  detail,
  showNote,
  numberOfLines,
}: PresenceTextProps): ReactElement | null {
  const presence = usePresence(userId);
  const defaultLineCount = useHasLargeText() ? 2 : 1;
  const suffix = (showNote && presence?.note) || detail;
  if (!presence && !suffix) return null;
  const appearance = presence && PRESENCE_APPEARANCE[presence.state];
  return (
    <Text variant="secondary" color="muted" numberOfLines={numberOfLines ?? defaultLineCount}>
      {appearance && (
        <Text
          variant="secondaryStrong"
          color={appearance.tone === 'neutral' ? 'muted' : appearance.tone}
        >
          {appearance.label}
        </Text>
      )}
      {appearance && suffix ? ` · ${suffix}` : suffix}
    </Text>
  );
}
