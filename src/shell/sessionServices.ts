import { clearOfflineCache } from '@/api/offlineCache';
import { startSocket } from '@/api/socket';
import { playbackService } from '@/audio/playbackService';
import { startDeviceRegistration } from '@/auth/deviceTokens';
import type { SessionService } from '@/auth/sessionService';
import { contactsService } from '@/contacts/contactsService';
import { callService } from '@/calls/callService';
import { historyService } from '@/history/historyService';
import { messagesService } from '@/messages/messagesService';
import { notificationService } from '@/notifications/notificationService';
import { presenceService } from '@/presence/presenceService';
import { queuesService } from '@/queues/queuesService';
import { voicemailService } from '@/voicemail/voicemailService';

/** Every feature's socket subscriptions and sign-out clean-up. */
export const sessionServices: SessionService[] = [
  { start: startSocket, clear: clearOfflineCache },
  { start: startDeviceRegistration },
  notificationService,
  callService,
  historyService,
  contactsService,
  presenceService,
  queuesService,
  messagesService,
  playbackService,
  voicemailService,
];
