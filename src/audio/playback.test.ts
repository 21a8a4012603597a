import { waitFor } from '@testing-library/react-native';

import { applyCall, resetCallStore } from '@/calls/state/callStore';
import { getAdapters } from '@/device/adapters';
import { getLastPlayer } from '@/testing/audio';
import { createCall, createRingingCall } from '@/testing/calls/factories';
import { signInTestUser } from '@/testing/session';
import { useToastStore } from '@/ui/toast';

import { pausePlayback, playTrack, stopPlayback, usePlaybackStore } from './playback';
import { playbackService } from './playbackService';

const TRACK = { id: 'a', audioUrl: 'https://api.test/a.wav', durationSec: 40 };
const NEW_URL = 'https://api.test/a.wav?signature=new';

beforeEach(() => void signInTestUser());
afterEach(() => {
  stopPlayback();
  resetCallStore();
});

test.each([
  [12, 12],
  [39.8, 0],
])('a track paused at %d s resumes at %d s', async (positionSec, expectedStartSec) => {
  await playTrack(TRACK);
  getLastPlayer().onProgress(positionSec);
  pausePlayback();

  await playTrack(TRACK);

  expect(getLastPlayer().startSec).toBe(expectedStartSec);
});

test('another track replaces the one that is playing', async () => {
  await playTrack(TRACK);
  const firstPlayer = getLastPlayer();
  firstPlayer.onProgress(12);

  await playTrack({ ...TRACK, id: 'b' });

  expect(firstPlayer.release).toHaveBeenCalled();
  expect(getLastPlayer().startSec).toBe(0);
});

test('a pause during start-up cancels the start', async () => {
  const start = playTrack(TRACK);
  pausePlayback();
  await start;

  expect(getAdapters().startPlayer).not.toHaveBeenCalled();
});

test('an expired URL is refreshed once, and a second failure is shown', async () => {
  await playTrack({ ...TRACK, refreshUrl: async () => NEW_URL });

  getLastPlayer().onEnd('failed');
  await waitFor(() => expect(getLastPlayer().url).toBe(NEW_URL));
  expect(useToastStore.getState().toast).toBeNull();

  getLastPlayer().onEnd('failed');
  expect(useToastStore.getState().toast?.message).toBe("Couldn't play the audio");
  expect(usePlaybackStore.getState().status).toBe('paused');
});

test("playback is refused during a call, without touching the call's audio session", async () => {
  applyCall(createCall());

  await playTrack(TRACK);

  expect(getAdapters().audioSession.configure).not.toHaveBeenCalled();
  expect(useToastStore.getState().toast?.message).toBe('Finish your call to listen to this');
});

test('a ringing call pauses playback and keeps the audio session', async () => {
  const stopService = playbackService.start();
  await playTrack(TRACK);

  applyCall(createRingingCall());
  stopService();

  expect(getLastPlayer().release).toHaveBeenCalled();
  expect(getAdapters().audioSession.release).not.toHaveBeenCalled();
});

test('the audio session is released after the call that interrupted playback', async () => {
  const stopService = playbackService.start();
  await playTrack(TRACK, { rate: 1, output: 'earpiece' });
  applyCall(createRingingCall());

  applyCall(createRingingCall({ state: 'ended' }));
  stopService();

  expect(getAdapters().audioSession.release).toHaveBeenCalledTimes(1);
});

test('the proximity lock is held only while the earpiece plays', async () => {
  await playTrack(TRACK, { rate: 1, output: 'earpiece' });
  getLastPlayer().onEnd('finished');

  expect(jest.mocked(getAdapters().proximityLock.setEnabled).mock.calls).toEqual([[true], [false]]);
});
