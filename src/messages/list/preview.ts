import { getFirstName } from '@/format/name';

import type { Draft } from '../drafts';
import type { OutboxEntry } from '../outbox/outboxStore';
import type { Meeting, Message, Thread } from '../types';

export interface Preview {
  text: string;
  attachment: 'image' | 'meeting' | null;
  notice: 'Not sent' | 'Draft' | 'Sending' | null;
}

interface PreviewContent {
  text?: string | null;
  meeting?: Meeting | null;
}

function describeContent({ text, meeting }: PreviewContent, hasImage: boolean) {
  if (meeting) return { text: meeting.title, attachment: 'meeting' } as const;
  const attachment = hasImage ? 'image' : null;
  return { text: text?.replace(/\s+/g, ' ').trim() || 'Photo', attachment } as const;
}

function getSenderPrefix(thread: Thread, message: Message, ownUserId: string): string {
  if (message.senderId === ownUserId) return 'You: ';
  const isSenderImplied = thread.memberIds.length === 2;
  return message.senderName && !isSenderImplied ? `${getFirstName(message.senderName)}: ` : '';
}

export function previewMessage(thread: Thread, message: Message, ownUserId: string): Preview {
  const content = describeContent(message, message.imageSize !== null);
  if (message.status === 'failed') return { ...content, notice: 'Not sent' };
  const text = getSenderPrefix(thread, message, ownUserId) + content.text;
  return { ...content, text, notice: null };
}

/** A failure comes first, then an unread message, a draft, and the latest message. */
export function previewThread(
  thread: Thread,
  { entries, draft, ownUserId }: { entries: OutboxEntry[]; draft?: Draft; ownUserId: string },
): Preview {
  const describeUnsent = (content: Draft, notice: Preview['notice']) => ({
    ...describeContent(content, content.image !== undefined),
    notice,
  });
  const failedEntry = entries.find(({ failure }) => failure);
  if (failedEntry) return describeUnsent(failedEntry, 'Not sent');
  if (thread.unread === 0) {
    if (draft?.image || draft?.text?.trim()) return describeUnsent(draft, 'Draft');
    const lastEntry = entries.at(-1);
    if (lastEntry) return describeUnsent(lastEntry, 'Sending');
  }
  if (!thread.lastMessage) return { text: 'No messages yet', attachment: null, notice: null };
  return previewMessage(thread, thread.lastMessage, ownUserId);
}
