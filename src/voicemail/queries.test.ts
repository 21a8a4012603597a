import { waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { createDeferred } from '@/testing/deferred';
import { renderAppHook } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createVoicemail } from '@/testing/voice';

import {
  findListedVoicemail,
  refetchVoicemail,
  storeVoicemail,
  useFolder,
  type Voicemail,
} from './queries';

function mockFolders(voicemail: Voicemail) {
  mockApi.onGet('/voicemail').reply(({ params }) => {
    const items = params.folder === voicemail.folder ? [voicemail] : [];
    return [200, { items, nextCursor: null, unreadCount: 0 }];
  });
}

beforeEach(() => void signInTestUser());

test('an event during the first request restarts it', async () => {
  mockApi.onGet('/voicemail').replyOnce(() => createDeferred<[number]>().promise);
  const { result } = renderAppHook(() => useFolder('inbox'));
  await waitFor(() => expect(mockApi.history.get).toHaveLength(1));
  mockFolders(createVoicemail());

  refetchVoicemail();

  await waitFor(() => expect(result.current.data).toHaveLength(1));
});

test('a saved voicemail is cached for offline reading without a visit to Saved', async () => {
  const voicemail = createVoicemail({ folder: 'saved' });
  mockFolders(voicemail);

  storeVoicemail(voicemail);

  await waitFor(() => expect(findListedVoicemail(voicemail.id)).toEqual(voicemail));
});
