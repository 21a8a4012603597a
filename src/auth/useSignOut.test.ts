import { getAdapters } from '@/device/adapters';
import { mockApi, setOnline } from '@/testing/api';
import { TEST_SESSION } from '@/testing/session';

import { getSession, saveSession } from './sessionStore';
import { signOut } from './useSignOut';

const DEVICE_URL = `/devices/${TEST_SESSION.deviceId}`;

beforeEach(() => saveSession(TEST_SESSION));

test('the device is revoked before the session is cleared', async () => {
  let sessionDuringRequest;
  mockApi.onDelete(DEVICE_URL).reply(() => {
    sessionDuringRequest = getSession();
    return [204];
  });

  await signOut();

  expect(sessionDuringRequest).toEqual(TEST_SESSION);
  expect(getSession()).toBeNull();
  expect(await getAdapters().tokenStorage.read()).toBeNull();
});

test('offline, it fails and changes nothing', async () => {
  setOnline(false);
  await expect(signOut()).rejects.toThrow("You're offline");
  expect(getSession()).toEqual(TEST_SESSION);
});

test('a server failure keeps the session, because the phone would still ring', async () => {
  mockApi.onDelete(DEVICE_URL).reply(503);
  await expect(signOut()).rejects.toMatchObject({ status: 503 });
  expect(getSession()).toEqual(TEST_SESSION);
});

test('a device that is already revoked signs out without an error', async () => {
  mockApi.onAny().reply(401);
  await signOut();
  expect(getSession()).toBeNull();
});
