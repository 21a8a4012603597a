import { router, useNavigation } from 'expo-router';

import { api } from '@/api/client';

import { cacheThread, getListedThreads } from '../threadQueries';
import type { Thread } from '../types';

export const MAX_TITLE_LENGTH = 80;

// Both functions try the cached list first, so that a known thread also opens offline.

export async function openChat(memberIds: string[], title?: string): Promise<Thread> {
  const hasSameMembers = (thread: Thread) =>
    thread.memberIds.length === memberIds.length + 1 &&
    memberIds.every((id) => thread.memberIds.includes(id));
  const listedThread = title ? undefined : getListedThreads().find(hasSameMembers);
  return listedThread ?? api.post('/threads/chat', { body: { memberIds, title } });
}

export async function openSms(fromNumber: string, toNumber: string): Promise<Thread> {
  const listedThread = getListedThreads().find(
    (thread) => thread.fromNumber === fromNumber && thread.toNumber === toNumber,
  );
  return listedThread ?? api.post('/threads/sms', { body: { fromNumber, toNumber } });
}

/** Returns a function that replaces the calling screen with a thread, so that Back skips it. */
export function useShowThread(): (thread: Thread) => void {
  const navigation = useNavigation();
  return (thread) => {
    cacheThread(thread);
    // A slow response can arrive after the user has left.
    if (navigation.isFocused()) router.replace(`/threads/${thread.id}`);
  };
}
