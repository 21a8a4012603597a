import { setStringAsync } from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { formatDayAndTime } from '@/format/time';
import { confirmAction } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

import { OptionSheet } from '../OptionSheet';
import { removeEntry } from '../outbox/outboxStore';
import type { Bubble } from './bubbles';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: 'Copied' });
}

async function deleteUnsent(entryId: string): Promise<void> {
  const dialog = {
    title: 'Delete this unsent message?',
    confirmLabel: 'Delete',
    destructive: true,
  };
  if (await confirmAction(dialog)) removeEntry(entryId);
}

interface MessageMenuProps {
  bubble: Bubble;
  onClose: () => void;
}

export function MessageMenu({ bubble, onClose }: MessageMenuProps): ReactElement {
  const { entry, meeting, isOwn, senderName } = bubble;
  const text = meeting ? `${meeting.title}, ${formatDayAndTime(meeting.startsAt)}` : bubble.text;
  // A message that is being sent can no longer be recalled.
  const isIdle = !useIsOnline() || bubble.status === 'failed';
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={isOwn ? 'Your message' : (senderName ?? 'Text message')}
      subtitle={formatDayAndTime(bubble.sentAt)}
      options={[
        text !== null && { title: 'Copy', icon: CopyIcon, onPress: () => copyText(text) },
        entry !== undefined &&
          isIdle && {
            title: 'Delete',
            icon: TrashIcon,
            tone: 'danger',
            onPress: () => deleteUnsent(entry.id),
          },
      ]}
    />
  );
}
