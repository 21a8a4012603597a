import { screen, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import { getRequestBodies, mockApi } from '@/testing/api';
import { getLastPlayer } from '@/testing/audio';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createVoicemail } from '@/testing/voice';

import type { Voicemail } from './queries';
import { VoicemailDetailScreen } from './VoicemailDetailScreen';

const URL_PATH = '/voicemail/voicemail-1';

function renderDetail(overrides: Partial<Voicemail> | null = {}) {
  let voicemail = createVoicemail(overrides ?? {});
  if (overrides) mockApi.onGet(URL_PATH).reply(() => [200, voicemail]);
  mockApi.onPatch(URL_PATH).reply(({ data }) => {
    voicemail = { ...voicemail, ...JSON.parse(data) };
    return [200, voicemail];
  });
  renderScreen(<VoicemailDetailScreen />, { path: 'voicemail/[id]', url: URL_PATH });
}

const getUpdates = () => getRequestBodies(URL_PATH).filter(Boolean);

beforeEach(() => void signInTestUser());

test('the audio plays when there is no transcript', async () => {
  renderDetail({ transcript: null, transcriptState: 'unavailable' });

  expect(await screen.findByText(/no transcript/)).toBeOnTheScreen();
  await waitFor(() => expect(getLastPlayer().url).toBe(createVoicemail().audioUrl));
});

test('Speed applies to the audio that is playing', async () => {
  renderDetail();
  await waitFor(getLastPlayer);

  await pressButton('Speed, 1×');

  expect(getLastPlayer().setRate).toHaveBeenLastCalledWith(1.5);
});

test('Speaker applies to the audio that is playing', async () => {
  renderDetail();
  await waitFor(getLastPlayer);

  await pressButton('Speaker');

  expect(getAdapters().audioSession.configure).toHaveBeenLastCalledWith('speaker');
});

test('opening marks it read, and does not undo Mark unread', async () => {
  renderDetail({ read: false });
  await waitFor(() => expect(getUpdates()).toEqual([{ read: true }]));

  await pressButton('Mark unread');

  await waitFor(() => expect(getUpdates()).toEqual([{ read: true }, { read: false }]));
});

test('a failed Delete is shown and leaves the voicemail open', async () => {
  mockApi.onDelete(URL_PATH).networkError();
  renderDetail();

  await pressButton('Delete');

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a withheld number in Trash offers Restore but no Call back', async () => {
  renderDetail({ from: '', fromName: null, folder: 'trash' });

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Call back|Delete/ })).toBeNull();
});

test('a purged voicemail is explained', async () => {
  renderDetail(null);

  expect(await screen.findByText('Voicemail not found')).toBeOnTheScreen();
});
