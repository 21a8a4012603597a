import { setImmediate } from 'node:timers/promises';

import { TEST_SESSION } from '@/testing/session';

import { runSessionServices, type SessionService } from './sessionService';
import { endSession, saveSession, useSessionStore } from './sessionStore';

let events: string[];
let stopServices: () => void;

const recordingService: SessionService = {
  start() {
    events.push('start');
    return () => events.push('stop');
  },
  async clear() {
    await Promise.resolve();
    events.push('clear');
  },
};

function runServices(...services: SessionService[]) {
  events = [];
  stopServices = runSessionServices(services, Promise.resolve());
}

afterEach(() => stopServices());

test("one user's data is cleared before the next user's services start", async () => {
  runServices(recordingService);
  await Promise.all([saveSession(TEST_SESSION), endSession(), saveSession(TEST_SESSION)]);
  await setImmediate();
  expect(events).toEqual(['start', 'stop', 'clear', 'start']);
});

test('a token refresh does not restart the services', async () => {
  runServices(recordingService);
  await saveSession(TEST_SESSION);
  await saveSession({ ...TEST_SESSION, accessToken: 'new' });
  await setImmediate();
  expect(events).toEqual(['start']);
});

test('a locked keychain clears nothing', async () => {
  runServices(recordingService);
  useSessionStore.setState({ status: 'locked' });
  await setImmediate();
  expect(events).toEqual([]);
});

test('a failing service does not prevent the others from clearing', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  runServices({ clear: () => Promise.reject(new Error('disk failure')) }, recordingService);
  await endSession();
  await setImmediate();
  expect(events).toEqual(['clear']);
});
