import { onSocketConnect, onSocketEvent } from '@/api/socketEvents';
import { combineCleanups, type SessionService } from '@/auth/sessionService';

import { prefetchFolders, refetchVoicemail } from './queries';

export const voicemailService = {
  start: () =>
    combineCleanups(onSocketEvent('voicemail', refetchVoicemail), onSocketConnect(prefetchFolders)),
} satisfies SessionService;
