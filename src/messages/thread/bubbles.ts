import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { OutboxEntry } from '../outbox/outboxStore';
import type { Message } from '../types';

const GROUP_INTERVAL_MINUTES = 5;
const TIME_LABEL_INTERVAL_MINUTES = 60;

/** A stored message or an outbox entry, in one shape. */
interface BubbleContent extends Pick<
  Message,
  'senderId' | 'senderName' | 'imageSize' | 'meeting' | 'sentAt' | 'status'
> {
  /** Constant when an entry becomes a message, so that its row stays mounted. */
  key: string;
  text: string | null;
  message?: Message;
  entry?: OutboxEntry;
}

export interface Bubble extends BubbleContent {
  isOwn: boolean;
  /** Sent by the user, or by a co-worker from the shared business number. */
  isOutgoing: boolean;
  startsGroup: boolean;
  showsTime: boolean;
  showsStatus: boolean;
}

function convertMessage(message: Message, ownUserId: string): BubbleContent {
  const key = (message.senderId === ownUserId && message.clientId) || message.id;
  const { senderId, senderName, text, imageSize, meeting, sentAt, status } = message;
  return { key, senderId, senderName, text, imageSize, meeting, sentAt, status, message };
}

function convertEntry(entry: OutboxEntry, ownUserId: string): BubbleContent {
  return {
    key: entry.id,
    senderId: ownUserId,
    senderName: null,
    text: entry.text ?? null,
    imageSize: entry.image ?? null,
    meeting: entry.meeting ?? null,
    sentAt: entry.createdAt,
    status: entry.failure ? 'failed' : 'sending',
    entry,
  };
}

function getLayout(content: BubbleContent, previous: BubbleContent | undefined) {
  if (!previous) return { showsTime: true, startsGroup: true };
  const gapMinutes = differenceInMinutes(content.sentAt, previous.sentAt);
  const showsTime =
    gapMinutes >= TIME_LABEL_INTERVAL_MINUTES || !isSameDay(content.sentAt, previous.sentAt);
  const isContinued = content.senderId === previous.senderId && gapMinutes < GROUP_INTERVAL_MINUTES;
  return { showsTime, startsGroup: showsTime || !isContinued };
}

/** Takes messages newest first and entries oldest first. Returns bubbles newest first. */
export function buildBubbles(
  messages: Message[],
  entries: OutboxEntry[],
  { ownUserId, isSms }: { ownUserId: string; isSms: boolean },
): Bubble[] {
  const stored = messages.map((message) => convertMessage(message, ownUserId));
  const storedKeys = new Set(stored.map(({ key }) => key));
  const unsent = entries.map((entry) => convertEntry(entry, ownUserId)).reverse();
  const contents = [...unsent.filter(({ key }) => !storedKeys.has(key)), ...stored];

  const isOutgoing = ({ senderId }: BubbleContent) =>
    isSms ? senderId !== null : senderId === ownUserId;
  const lastOutgoing = contents.find(
    (content) => isOutgoing(content) && content.status !== 'failed',
  );
  return contents.map((content, index) => ({
    ...content,
    ...getLayout(content, contents[index + 1]),
    isOwn: content.senderId === ownUserId,
    isOutgoing: isOutgoing(content),
    showsStatus: content === lastOutgoing || content.status === 'failed',
  }));
}
