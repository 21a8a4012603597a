import * as SecureStore from 'expo-secure-store';

import { createTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, setItemAsync: jest.fn() }));

test('the session is stored so that it can be read while the phone is locked', async () => {
  await createTokenStorage().write('session');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'session',
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK },
  );
});
