import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { formatTimeOrDay } from '@/format/time';
import { PRESENCE_APPEARANCE } from '@/presence/presenceAppearance';
import { usePresence } from '@/presence/presenceStore';
import { Badge } from '@/ui/Badge';
import { Chip } from '@/ui/Chip';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { useDraft } from '../drafts';
import { useOutboxEntries } from '../outbox/outboxStore';
import { ThreadAvatar } from '../ThreadAvatar';
import { useThreadIdentifier } from '../threadIdentity';
import type { Message, Thread } from '../types';
import { previewMessage, previewThread } from './preview';
import { PreviewLine } from './PreviewLine';

interface ThreadRowProps {
  thread: Thread;
  /** A search match, which the row shows and opens in place of the latest message. */
  match?: Message | null;
}

export function ThreadRow({ thread, match }: ThreadRowProps): ReactElement {
  const { id: ownUserId } = useCurrentUser();
  const identity = useThreadIdentifier()(thread);
  const presence = usePresence(identity.coworkerId);
  const entries = useOutboxEntries(thread.id);
  const draft = useDraft(thread.id);
  const isCompact = useIsCompact();

  const preview = match
    ? previewMessage(thread, match, ownUserId)
    : previewThread(thread, { entries, draft, ownUserId });
  const sentAt = match?.sentAt ?? entries.at(-1)?.createdAt ?? thread.lastMessageAt;
  const time = sentAt ? formatTimeOrDay(sentAt) : undefined;
  const unreadCount = match ? 0 : thread.unread;
  const lineText = thread.lineLabel && `SMS · ${thread.lineLabel}`;
  const presenceText = presence && PRESENCE_APPEARANCE[presence.state].label;
  const unreadText = unreadCount > 0 && `${unreadCount} unread`;
  const labelParts = [identity.title, lineText, presenceText, unreadText, preview.notice];

  return (
    <ListRow
      aria-label={[...labelParts, preview.text, time].filter(Boolean).join(', ')}
      title={identity.title}
      titleAccessory={
        lineText ? (
          <Chip label={(isCompact && thread.lineLabel) || lineText} tone="secondary" />
        ) : (
          presenceText && (
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {presenceText}
            </Text>
          )
        )
      }
      subtitle={<PreviewLine preview={preview} isUnread={unreadCount > 0} />}
      leading={<ThreadAvatar identity={identity} />}
      meta={time}
      style={styles.row}
      unread={unreadCount > 0}
      indicator={unreadCount > 0 && <Badge count={unreadCount} />}
      onPress={() => router.push(`/threads/${thread.id}${match ? `?match=${match.sequence}` : ''}`)}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 68 } });
