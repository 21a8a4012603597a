import { UA } from 'jssip';

import { createJoin } from '@/testing/calls/factories';

import { createSipAudioAdapter } from './sipAudio';

jest.mock('jssip', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return {
    WebSocketInterface: jest.fn(),
    UA: jest.fn(() =>
      Object.assign(new EventEmitter(), { start: jest.fn(), stop: jest.fn(), call: jest.fn() }),
    ),
  };
});

function connectSession(join = createJoin()) {
  const track = { enabled: true };
  const platform = {
    openMicrophone: jest.fn().mockResolvedValue({ getAudioTracks: () => [track] }),
    closeMicrophone: jest.fn(),
    playTrack: jest.fn(),
  };
  const listener = { onConnected: jest.fn(), onLost: jest.fn() };
  const session = createSipAudioAdapter(platform).connect(join, listener);
  return { track, platform, listener, session };
}

async function openTransport() {
  const userAgent = jest.mocked(UA).mock.results[0]?.value;
  userAgent.emit('connected');
  await new Promise(process.nextTick);
  return userAgent;
}

afterEach(() => jest.useRealTimers());

test('it sends an INVITE to the join URI and never registers', async () => {
  connectSession();

  const userAgent = await openTransport();

  expect(UA).toHaveBeenCalledWith(expect.objectContaining({ register: false }));
  expect(userAgent.call).toHaveBeenCalledWith('sip:token-1@pbx.test', expect.anything());
});

test('a mute before the microphone opens applies to it', async () => {
  const { session, track } = connectSession();

  session.setMuted(true);
  await openTransport();

  expect(track.enabled).toBe(false);
});

test('a close before the microphone opens releases it', async () => {
  const { session, platform } = connectSession();

  session.close();
  const userAgent = await openTransport();

  expect(platform.closeMicrophone).toHaveBeenCalled();
  expect(userAgent.call).not.toHaveBeenCalled();
});

test('the transport connects while the microphone opens', () => {
  connectSession();

  expect(jest.mocked(UA).mock.results[0]?.value.start).toHaveBeenCalled();
});

test('a lost transport is reported until the session is closed', async () => {
  const { session, listener } = connectSession();
  const userAgent = await openTransport();

  userAgent.emit('disconnected');
  session.close();
  userAgent.emit('disconnected');

  expect(listener.onLost).toHaveBeenCalledTimes(1);
});

test('an unreachable ICE server delays the INVITE by at most 1.5 s', async () => {
  const iceServers = [{ urls: ['turn:turn.test'], username: 'user', credential: 'secret' }];
  connectSession({ ...createJoin(), iceServers });
  const { eventHandlers, pcConfig } = (await openTransport()).call.mock.lastCall[1];
  const ready = jest.fn();
  jest.useFakeTimers();

  eventHandlers.icecandidate({ candidate: { candidate: 'candidate:1 typ host' }, ready });
  expect(ready).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1500);

  expect(ready).toHaveBeenCalled();
  expect(pcConfig).toEqual({ iceServers });
});
