import { getAdapters } from '@/device/adapters';
import { TEST_SESSION } from '@/testing/session';

import { getSession, restoreSession, useSessionStore } from './sessionStore';

test('a launch with no stored session is signed out', async () => {
  await restoreSession();
  expect(useSessionStore.getState().status).toBe('signedOut');
});

describe('when the keychain is locked', () => {
  beforeEach(async () => {
    const { tokenStorage } = getAdapters();
    await tokenStorage.write(JSON.stringify(TEST_SESSION));
    jest.mocked(tokenStorage.read).mockRejectedValueOnce(new Error('User interaction not allowed'));
    await restoreSession();
  });

  test('the user is not signed out', () => {
    expect(useSessionStore.getState().status).toBe('locked');
    expect(getAdapters().tokenStorage.clear).not.toHaveBeenCalled();
  });

  test('the next attempt restores the session', async () => {
    await restoreSession();
    expect(getSession()).toEqual(TEST_SESSION);
  });
});
