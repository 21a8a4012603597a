import { queryOptions, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/ApiError';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { replaceQueryData } from '@/api/queryUpdates';
import type { Schemas } from '@/api/types';
import type { Track } from '@/audio/playback';
import type { LocalFile } from '@/device/uploads';

export type Greeting = Schemas['GreetingSchema'];
type GreetingList = Schemas['GreetingList'];

export const greetingsQuery = queryOptions({
  queryKey: ['greetings'],
  queryFn: ({ signal }) => api.get('/greetings', { signal }),
});

export function useGreetings() {
  return useQuery({ ...greetingsQuery, select: ({ items }) => items });
}

export function getGreetingTrack(greeting: Greeting): Track {
  async function refreshUrl() {
    const { items } = await queryClient.fetchQuery({ ...greetingsQuery, staleTime: 0 });
    return items.find(({ id }) => id === greeting.id)?.audioUrl;
  }
  return { ...greeting, refreshUrl };
}

function updateGreetings(update: (items: Greeting[]) => Greeting[]): void {
  queryClient.setQueryData(
    greetingsQuery.queryKey,
    (list) => list && { items: update(list.items) },
  );
  void queryClient.invalidateQueries({ queryKey: greetingsQuery.queryKey });
}

async function storeResponse(response: Promise<GreetingList>): Promise<void> {
  await replaceQueryData(greetingsQuery.queryKey, await response);
}

export async function createGreeting(
  file: LocalFile,
  name: string,
  idempotencyKey: string,
): Promise<void> {
  const greeting = await api.upload('/greetings', { file, fields: { name }, idempotencyKey });
  updateGreetings((items) => [greeting, ...items.filter(({ id }) => id !== greeting.id)]);
}

export async function deleteGreeting(id: string): Promise<void> {
  await api.delete('/greetings/{id}', { path: { id } }).catch(ignoreNotFound);
  updateGreetings((items) => items.filter((greeting) => greeting.id !== id));
}

export async function renameGreeting(id: string, name: string): Promise<void> {
  await storeResponse(api.patch('/greetings/{id}', { path: { id }, body: { name } }));
}

/** Without `ruleId`, the greeting becomes the default. */
export async function activateGreeting(id: string, ruleId?: string): Promise<void> {
  await storeResponse(api.post('/greetings/{id}/activate', { path: { id }, body: { ruleId } }));
}

export async function deactivateGreeting(id: string): Promise<void> {
  await storeResponse(api.post('/greetings/{id}/deactivate', { path: { id } }));
}
