import { queryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { restartQueries } from '@/api/queryUpdates';
import type { Schemas } from '@/api/types';
import {
  getPagedItems,
  toInfiniteQueryOptions,
  updatePagedItems,
  usePagedQuery,
} from '@/api/usePagedQuery';

export type Voicemail = Schemas['VoicemailSchema'];
export type Folder = Schemas['VoicemailFolder'];

const VOICEMAIL_KEY = ['voicemail'];
const LIST_KEY = [...VOICEMAIL_KEY, 'list'];
const FOLDERS: Folder[] = ['inbox', 'saved', 'trash'];

function getFolderOptions(folder: Folder) {
  return {
    queryKey: [...LIST_KEY, folder],
    fetchPage: (cursor?: string) => api.get('/voicemail', { query: { folder, cursor } }),
  };
}

export function useFolder(folder: Folder) {
  return usePagedQuery(getFolderOptions(folder));
}

export function useUnreadVoicemailCount(): number {
  const { data } = useInfiniteQuery({
    ...toInfiniteQueryOptions(getFolderOptions('inbox')),
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return data ?? 0;
}

/** Loads every folder, so that each is readable offline without a visit. */
export function prefetchFolders(): void {
  for (const folder of FOLDERS) {
    void queryClient.prefetchInfiniteQuery(toInfiniteQueryOptions(getFolderOptions(folder)));
  }
}

export function getVoicemailQuery(id: string) {
  return queryOptions({
    queryKey: [...VOICEMAIL_KEY, 'detail', id],
    queryFn: () => api.get('/voicemail/{id}', { path: { id } }),
    meta: { persist: false },
  });
}

export function findListedVoicemail(id: string): Voicemail | undefined {
  return getPagedItems<Voicemail>({ queryKey: LIST_KEY }).find((voicemail) => voicemail.id === id);
}

export function refetchVoicemail(): void {
  void restartQueries(VOICEMAIL_KEY).then(prefetchFolders);
}

/** Shows a changed voicemail at once. The refetch adds it to a new folder and updates the badge. */
export function storeVoicemail(voicemail: Voicemail): void {
  queryClient.setQueryData(getVoicemailQuery(voicemail.id).queryKey, voicemail);
  updatePagedItems<Voicemail>(LIST_KEY, (items) =>
    items.flatMap((item) => {
      if (item.id !== voicemail.id) return item;
      return item.folder === voicemail.folder ? voicemail : [];
    }),
  );
  refetchVoicemail();
}
