import { endSession, getSession, saveSession, useSessionStore } from '@/auth/sessionStore';
import { getAdapters } from '@/device/adapters';
import { getRequestBodies, mockApi } from '@/testing/api';
import { TEST_SESSION } from '@/testing/session';

import { sendAuthorizedRequest } from './authorization';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

const sendTestRequest = () => sendAuthorizedRequest({ url: '/test' });
const sendFiveRequests = () => Promise.allSettled(Array.from({ length: 5 }, sendTestRequest));

beforeEach(async () => {
  await saveSession(TEST_SESSION);
  mockApi
    .onGet('/test')
    .reply(({ headers }) => (headers?.Authorization === 'Bearer new-access' ? [200, 'ok'] : [401]));
});

test('five concurrent 401 responses share one refresh and all succeed', async () => {
  mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const results = await sendFiveRequests();

  expect(results).toEqual(Array(5).fill({ status: 'fulfilled', value: 'ok' }));
  expect(getRequestBodies('/auth/refresh')).toHaveLength(1);
});

test('a rejected refresh settles all five requests and ends the session', async () => {
  mockApi.onPost('/auth/refresh').reply(401);

  const results = await sendFiveRequests();

  expect(results.map((result) => result.status)).toEqual(Array(5).fill('rejected'));
  expect(useSessionStore.getState().status).toBe('signedOut');
  expect(await getAdapters().tokenStorage.read()).toBeNull();
});

test('the rotated tokens are stored', async () => {
  mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  await sendTestRequest();
  expect(await getAdapters().tokenStorage.read()).toContain(NEW_TOKENS.refreshToken);
});

test.each([429, 503])('a refresh that fails with %d keeps the session', async (status) => {
  mockApi.onPost('/auth/refresh').reply(status);
  await expect(sendTestRequest()).rejects.toMatchObject({ status });
  expect(getSession()).toEqual(TEST_SESSION);
});

test('a refresh is repeated after a network failure', async () => {
  mockApi.onPost('/auth/refresh').networkErrorOnce().onPost('/auth/refresh').reply(200, NEW_TOKENS);
  await expect(sendTestRequest()).rejects.toMatchObject({ kind: 'unreachable' });
  await expect(sendTestRequest()).resolves.toBe('ok');
});

test('a second 401 causes no second refresh', async () => {
  mockApi.onPost('/auth/refresh').reply(200, { ...NEW_TOKENS, accessToken: 'unaccepted' });
  await expect(sendTestRequest()).rejects.toMatchObject({ status: 401 });
  expect(getRequestBodies('/auth/refresh')).toHaveLength(1);
});

test('a refresh that completes after sign-out does not restore the session', async () => {
  mockApi.onPost('/auth/refresh').reply(async () => {
    await endSession();
    return [200, NEW_TOKENS];
  });
  await expect(sendTestRequest()).rejects.toMatchObject({ status: 401 });
  expect(getSession()).toBeNull();
});

test("one user's request is not repeated with the next user's token", async () => {
  mockApi.onGet('/slow').reply(async () => {
    await saveSession({ ...NEW_TOKENS, deviceId: 'next-device' });
    return [401];
  });
  await expect(sendAuthorizedRequest({ url: '/slow' })).rejects.toMatchObject({ status: 401 });
  expect(mockApi.history).toHaveLength(1);
});

test('a request made at launch waits for the stored session', async () => {
  await saveSession({ ...TEST_SESSION, ...NEW_TOKENS });
  useSessionStore.setState(useSessionStore.getInitialState());
  await expect(sendTestRequest()).resolves.toBe('ok');
});
