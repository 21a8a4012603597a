import { useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { Schemas } from '@/api/types';
import { getPagedItems, usePagedQuery } from '@/api/usePagedQuery';

export type CallRecord = Schemas['CallRecordSchema'];
export type CallRecordDetail = Schemas['CallRecordDetailSchema'];
export type HistoryFilter = 'all' | 'missed';

export const HISTORY_KEY = ['history'];

export function useHistory(filter: HistoryFilter) {
  return usePagedQuery({
    queryKey: [...HISTORY_KEY, 'list', filter],
    fetchPage: (cursor) => api.get('/history', { query: { filter, cursor } }),
  });
}

export function useCallRecordDetail(id: string) {
  return useQuery({
    queryKey: [...HISTORY_KEY, 'detail', id],
    queryFn: () => api.get('/history/{id}', { path: { id } }),
  });
}

/** The record from the cached lists, which lets its detail screen open at once and offline. */
export function findListedRecord(id: string): CallRecord | undefined {
  return getPagedItems<CallRecord>({ queryKey: [...HISTORY_KEY, 'list'] }).find(
    (record) => record.id === id,
  );
}
