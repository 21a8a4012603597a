import type { ReactElement } from 'react';

import { formatTimer } from '@/format/duration';
import { Text } from '@/ui/Text';

import type { Playback } from './usePlayback';

interface TrackDetailsProps {
  playback: Playback;
  details: (string | null | undefined)[];
}

/** A row's second line, such as "Playing 0:32 · Uploaded · 2:48". */
export function TrackDetails({ playback, details }: TrackDetailsProps): ReactElement {
  return (
    <Text variant="secondary" color="muted" tabular>
      {playback.status !== 'paused' && (
        <Text variant="secondaryStrong" color="accent" tabular>
          {playback.status === 'loading'
            ? 'Loading · '
            : `Playing ${formatTimer(playback.positionSec)} · `}
        </Text>
      )}
      {details.filter(Boolean).join(' · ')}
    </Text>
  );
}
