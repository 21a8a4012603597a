import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from './persistOptions';
import type { MessageContent } from './types';

export type Draft = Omit<MessageContent, 'meeting'>;

interface DraftState {
  /** By thread ID. An empty draft has no entry. */
  drafts: Record<string, Draft>;
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: {} }), getPersistOptions('drafts')),
);

export function useDraft(threadId: string): Draft | undefined {
  return useDraftStore(({ drafts }) => drafts[threadId]);
}

export function updateDraft(threadId: string, changes: Draft): void {
  useDraftStore.setState(({ drafts: { [threadId]: previousDraft, ...otherDrafts } }) => {
    const draft = { ...previousDraft, ...changes };
    return {
      drafts: draft.text || draft.image ? { ...otherDrafts, [threadId]: draft } : otherDrafts,
    };
  });
}
