import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRemoteParty } from '@/contacts/names';
import { formatDuration, formatTimer } from '@/format/duration';
import { formatTimeOrDay } from '@/format/time';
import { Avatar } from '@/ui/Avatar';
import { Dot } from '@/ui/Dot';
import { useHasLargeText } from '@/ui/fontScale';
import { ListRow } from '@/ui/ListRow';
import { SwipeRow } from '@/ui/SwipeRow';
import { Text } from '@/ui/Text';

import { listActions, runAction } from './actions';
import type { Voicemail } from './queries';

function getPreview({ transcript, transcriptState }: Voicemail): string {
  if (transcript) return transcript;
  return transcriptState === 'pending' ? 'Transcribing…' : 'No transcript. Tap to listen.';
}

export function VoicemailRow({ voicemail }: { voicemail: Voicemail }): ReactElement {
  const { id, read, durationSec } = voicemail;
  const { title, name } = useRemoteParty(voicemail.from, voicemail.fromName);
  const time = formatTimeOrDay(voicemail.receivedAt);
  // With large text the duration can start a line of its own.
  const separator = useHasLargeText() ? '' : '· ';
  const preview = getPreview(voicemail);
  const spokenParts = [title, !read && 'unread', time, formatDuration(durationSec), preview];
  const actions = listActions(voicemail).map((action) => ({
    ...action,
    onPress: () => void runAction(action, id),
  }));

  return (
    // The key keeps an open swipe from carrying over to the next item of a recycled cell.
    <SwipeRow key={id} actions={actions}>
      {(swipeProps) => (
        <ListRow
          {...swipeProps}
          aria-label={spokenParts.filter(Boolean).join(', ')}
          title={title}
          titleAccessory={
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.4} tabular>
              {separator + formatTimer(durationSec)}
            </Text>
          }
          subtitle={preview}
          subtitleLines={2}
          leading={<Avatar name={name} />}
          meta={time}
          unread={!read}
          indicator={!read && <Dot tone="accent" />}
          onPress={() => router.push(`/voicemail/${id}`)}
        />
      )}
    </SwipeRow>
  );
}
