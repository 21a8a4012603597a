import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { startPlayer } from './player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

function startTestPlayer(startSec = 0) {
  const methodNames = ['play', 'pause', 'remove', 'release', 'seekTo', 'setPlaybackRate'];
  const native = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  const addListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  jest.mocked(createAudioPlayer).mockReturnValue({ ...native, addListener } as never);
  const onEnd = jest.fn();
  const player = startPlayer({ url: 'a.wav', startSec, rate: 1, onProgress: jest.fn(), onEnd });
  const emitStatus = async (status: Partial<AudioStatus>) => addListener.mock.lastCall[1](status);
  return { native, player, onEnd, emitStatus };
}

test('it seeks and plays once the audio has loaded', async () => {
  const { native, emitStatus } = startTestPlayer(12);
  expect(native.play).not.toHaveBeenCalled();

  await emitStatus({ isLoaded: true });

  expect(native.seekTo).toHaveBeenCalledWith(12, 0, 0);
  expect(native.play).toHaveBeenCalledTimes(1);
});

test('a release during the first seek prevents playback', async () => {
  const { native, player, emitStatus } = startTestPlayer(12);

  const loading = emitStatus({ isLoaded: true });
  player.release();
  await loading;

  expect(native.play).not.toHaveBeenCalled();
});

test.each([
  [{ timeControlStatus: 'paused', isBuffering: true }, []],
  [{ timeControlStatus: 'paused', isBuffering: false }, ['interrupted']],
  [{ timeControlStatus: 'paused', didJustFinish: true }, ['finished']],
  [{ error: 'HTTP 403' }, ['failed']],
])('the status %j during playback ends it with %j', async (status, expectedReasons) => {
  const { onEnd, emitStatus } = startTestPlayer();
  await emitStatus({ playing: true, currentTime: 1 });

  await emitStatus(status);

  expect(onEnd.mock.calls.flat()).toEqual(expectedReasons);
});

test('the screen stays on until the player is released', () => {
  const { player } = startTestPlayer();
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall ?? [];
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  player.release();

  expect(tag).toBeDefined();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
