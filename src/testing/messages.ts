import type { Message, Thread } from '@/messages/types';

export const MESSAGES_URL = '/threads/thread-1/messages';

/** A message from Daniel in `thread-1`. */
export function createMessage(sequence: number, values: Partial<Message> = {}): Message {
  const sentAt = '2027-01-11T17:00:00Z';
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    sequence,
    version: 1,
    clientId: null,
    senderId: 'user-204',
    senderName: 'Daniel Reyes',
    text: `Message ${sequence}`,
    imageSize: null,
    imageUrl: null,
    thumbnailUrl: null,
    meeting: null,
    sentAt,
    status: 'delivered',
    statusChangedAt: sentAt,
    ...values,
  };
}

/** The test user's chat with Daniel. */
export function createThread(values: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    kind: 'chat',
    memberIds: ['user-1', 'user-204'],
    memberNames: ['Maya Okafor', 'Daniel Reyes'],
    title: null,
    fromNumber: null,
    lineLabel: null,
    toNumber: null,
    isOptedOut: false,
    lastMessageAt: null,
    lastMessage: null,
    unread: 0,
    ...values,
  };
}
