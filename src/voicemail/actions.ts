import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';

import { isRetryable } from '@/api/ApiError';
import { api } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';
import { showErrorToast, showProgressToast, showToast } from '@/ui/toast';

import { storeVoicemail, type Voicemail } from './queries';

export interface VoicemailAction {
  label: string;
  icon: IconComponent;
  tone: Tone;
  send: (id: string) => Promise<Voicemail>;
  progressMessage?: string;
  successMessage?: string;
  undo?: VoicemailAction;
}

function createUpdate(body: Schemas['UpdateVoicemailRequest']): VoicemailAction['send'] {
  return (id) => api.patch('/voicemail/{id}', { path: { id }, body });
}

const RESTORE: VoicemailAction = {
  label: 'Restore',
  icon: ArrowCounterClockwiseIcon,
  tone: 'accent',
  send: (id) => api.post('/voicemail/{id}/restore', { path: { id } }),
  progressMessage: 'Restoring…',
  successMessage: 'Voicemail restored',
};
const DELETE: VoicemailAction = {
  label: 'Delete',
  icon: TrashIcon,
  tone: 'danger',
  send: (id) => api.delete('/voicemail/{id}', { path: { id } }),
  progressMessage: 'Moving to Trash…',
  successMessage: 'Moved to Trash',
  undo: RESTORE,
};
const MOVE_TO_INBOX: VoicemailAction = {
  label: 'Move to Inbox',
  icon: TrayIcon,
  tone: 'accent',
  send: createUpdate({ folder: 'inbox' }),
  progressMessage: 'Moving to Inbox…',
  successMessage: 'Moved to Inbox',
};
const SAVE: VoicemailAction = {
  label: 'Save',
  icon: BookmarkSimpleIcon,
  tone: 'accent',
  send: createUpdate({ folder: 'saved' }),
  progressMessage: 'Moving to Saved…',
  successMessage: 'Moved to Saved',
  undo: MOVE_TO_INBOX,
};
const MARK_UNREAD: VoicemailAction = {
  label: 'Mark unread',
  icon: EnvelopeSimpleIcon,
  tone: 'secondary',
  send: createUpdate({ read: false }),
};
export const MARK_READ: VoicemailAction = {
  label: 'Mark read',
  icon: EnvelopeSimpleOpenIcon,
  tone: 'secondary',
  send: createUpdate({ read: true }),
};

export function listActions({ folder, read }: Pick<Voicemail, 'folder' | 'read'>) {
  if (folder === 'trash') return [RESTORE];
  return [folder === 'inbox' ? SAVE : MOVE_TO_INBOX, read ? MARK_UNREAD : MARK_READ, DELETE];
}

/** Resolves to whether it succeeded. It is no hook, because Undo outlives the row or screen. */
export async function runAction(action: VoicemailAction, id: string): Promise<boolean> {
  try {
    const request = action.send(id);
    const { progressMessage } = action;
    storeVoicemail(await (progressMessage ? showProgressToast(progressMessage, request) : request));
  } catch (error) {
    showErrorToast(error, isRetryable(error) ? () => runAction(action, id) : undefined);
    return false;
  }
  const { successMessage, undo } = action;
  if (successMessage) {
    showToast({
      message: successMessage,
      action: undo && { label: 'Undo', onPress: () => runAction(undo, id) },
    });
  }
  return true;
}
