import { setImmediate } from 'node:timers/promises';

import { Platform } from 'react-native';

import { dispatchSocketConnect } from '@/api/socketEvents';
import { getRequestBodies, mockApi } from '@/testing/api';
import { signInTestUser, TEST_SESSION } from '@/testing/session';

import { startDeviceRegistration, updateDeviceTokens } from './deviceTokens';
import { saveSession } from './sessionStore';
import { signOut } from './useSignOut';

const DEVICE_URL = `/devices/${TEST_SESSION.deviceId}`;

let stopRegistration: () => void;

beforeEach(async () => {
  signInTestUser();
  mockApi.onAny().reply(200);
  updateDeviceTokens({ pushToken: 'alert', voipToken: 'voip' });
  stopRegistration = startDeviceRegistration();
  await setImmediate();
});

afterEach(() => stopRegistration());

test('a changed token is registered together with the other token', async () => {
  updateDeviceTokens({ voipToken: 'rotated' });
  await setImmediate();
  expect(getRequestBodies(DEVICE_URL)).toMatchObject([
    { platform: Platform.OS, pushToken: 'alert', voipToken: 'voip' },
    { platform: Platform.OS, pushToken: 'alert', voipToken: 'rotated' },
  ]);
});

test('a reconnect sends nothing when the registration is current', async () => {
  dispatchSocketConnect();
  await setImmediate();
  expect(mockApi.history).toHaveLength(1);
});

test('a failed registration is repeated on reconnect', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  mockApi.reset();
  mockApi.onPut().networkErrorOnce().onPut().reply(200);
  updateDeviceTokens({ pushToken: 'rotated' });
  await setImmediate();

  dispatchSocketConnect();
  await setImmediate();

  expect(getRequestBodies(DEVICE_URL)).toMatchObject(Array(2).fill({ pushToken: 'rotated' }));
});

test("the next user gets the tokens after the previous user's device is revoked", async () => {
  await signOut();
  stopRegistration();
  await saveSession({ ...TEST_SESSION, deviceId: 'device-2' });
  stopRegistration = startDeviceRegistration();
  await setImmediate();

  expect(mockApi.history.map(({ method, url }) => `${method} ${url}`)).toEqual([
    `put ${DEVICE_URL}`,
    `delete ${DEVICE_URL}`,
    'put /devices/device-2',
  ]);
  expect(getRequestBodies('/devices/device-2')).toMatchObject([{ pushToken: 'alert' }]);
});
