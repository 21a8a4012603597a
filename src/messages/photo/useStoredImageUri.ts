import { skipToken, useQuery } from '@tanstack/react-query';

import { getAdapters } from '@/device/adapters';

export function useStoredImageUri(imageId: string | undefined): string | undefined {
  return useQuery({
    queryKey: ['stored-image', imageId],
    queryFn: imageId ? () => getAdapters().imageStore.getImageUri(imageId) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    meta: { persist: false },
  }).data;
}
