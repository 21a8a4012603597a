import { queryOptions } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/ApiError';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { replaceQueryData } from '@/api/queryUpdates';
import type { Schemas } from '@/api/types';
import type { Track } from '@/audio/playback';
import type { LocalFile } from '@/device/uploads';

export type CompanyAudio = Schemas['CompanyAudioSchema'];
export type HoldMusic = Schemas['HoldMusicSchema'];
type ProgressListener = (fraction: number) => void;

export const companyAudioQuery = queryOptions({
  queryKey: ['companyAudio'],
  queryFn: ({ signal }) => api.get('/company-audio', { signal }),
});

async function storeResponse(response: Promise<CompanyAudio>): Promise<void> {
  await replaceQueryData(companyAudioQuery.queryKey, await response);
}

function refetchCompanyAudio(): Promise<CompanyAudio> {
  return queryClient.fetchQuery({ ...companyAudioQuery, staleTime: 0 });
}

export function getGreetingTrack({ greeting, builtInGreeting }: CompanyAudio): Track {
  const refreshUrl = async () => (await refetchCompanyAudio()).greeting?.audioUrl;
  return greeting ? { ...greeting, refreshUrl } : { ...builtInGreeting, id: 'built-in-greeting' };
}

export function getHoldMusicTrack(music: HoldMusic): Track {
  const refreshUrl = async () =>
    (await refetchCompanyAudio()).holdMusic.find(({ id }) => id === music.id)?.audioUrl;
  return { ...music, refreshUrl };
}

export function saveRecordedGreeting(file: LocalFile, name: string): Promise<void> {
  return storeResponse(api.upload('/company-audio/greeting', { file, fields: { name } }));
}

export function uploadGreeting(file: LocalFile, onProgress: ProgressListener): Promise<void> {
  return storeResponse(api.upload('/company-audio/greeting', { file, onProgress }));
}

export function deleteGreeting(): Promise<void> {
  return storeResponse(api.delete('/company-audio/greeting'));
}

export function uploadHoldMusic(file: LocalFile, onProgress: ProgressListener): Promise<void> {
  // React Native percent-encodes the file part's name, so the name is also sent as a field.
  const fields = { name: file.name };
  return storeResponse(api.upload('/company-audio/hold-music', { file, fields, onProgress }));
}

export function selectHoldMusic(id: string): Promise<void> {
  return storeResponse(api.put('/company-audio/hold-music/selection', { body: { id } }));
}

export function deleteHoldMusic(id: string): Promise<void> {
  const response = api.delete('/company-audio/hold-music/{id}', { path: { id } });
  return storeResponse(response).catch(ignoreNotFound);
}
