import { act } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { queryClient } from '@/api/queryClient';
import { getAdapters } from '@/device/adapters';
import { renderAppHook } from '@/testing/render';

import { useAudioUpload } from './useAudioUpload';

const FILE = { uri: 'file:///cache/a.mp3', name: 'a.mp3', mimeType: 'audio/mpeg', sizeBytes: 1 };

async function uploadFile(upload: () => Promise<void>) {
  jest.mocked(getAdapters().pickAudioFile).mockResolvedValue(FILE);
  const { result } = renderAppHook(() => useAudioUpload({ upload, successMessage: 'Saved' }));
  await act(() => result.current.pickAndUpload());
}

test("the picker's copy of the file is deleted after the upload", async () => {
  await uploadFile(async () => undefined);

  expect(getAdapters().deleteAudioFile).toHaveBeenCalledWith(FILE);
});

test('a lost response invalidates the list, which may already have the track', async () => {
  queryClient.setQueryData(['companyAudio'], {});

  await uploadFile(() => Promise.reject(new ApiError('timeout')));

  expect(queryClient.getQueryState(['companyAudio'])?.isInvalidated).toBe(true);
});
