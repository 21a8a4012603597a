import { renderHook } from '@testing-library/react-native';

import { useElapsedSec } from '@/calls/useElapsedSec';
import { mockApi } from '@/testing/api';

import { sendRequest } from './http';
import { getServerTimeMs } from './serverClock';

const SERVER_TIME_MS = Date.parse('2027-01-11T17:00:00Z');
const HOUR_MS = 3_600_000;

async function receiveResponse(phoneTimeMs: number, latencyMs = 0) {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(phoneTimeMs);
  mockApi.onGet('/test').reply(() => {
    nowSpy.mockReturnValue(phoneTimeMs + latencyMs);
    return [200, {}, { date: new Date(SERVER_TIME_MS).toUTCString() }];
  });
  await sendRequest({ url: '/test' });
}

afterEach(() => jest.mocked(Date.now).mockRestore());

test.each([-HOUR_MS, HOUR_MS])(
  "a timer ignores a phone's clock error of %i ms",
  async (errorMs) => {
    await receiveResponse(SERVER_TIME_MS + errorMs);

    const { result } = renderHook(() => useElapsedSec('2027-01-11T16:59:30Z'));

    // The Date header has whole seconds.
    expect([30, 31]).toContain(result.current);
  },
);

test('a slow response does not move the time', async () => {
  await receiveResponse(SERVER_TIME_MS);
  const expectedTimeMs = getServerTimeMs() + 10_000;

  await receiveResponse(SERVER_TIME_MS, 10_000);

  expect(getServerTimeMs()).toBe(expectedTimeMs);
});

test('a response without a Date header does not move the time', async () => {
  await receiveResponse(SERVER_TIME_MS);
  const expectedTimeMs = getServerTimeMs();
  mockApi.onGet('/test').reply(200);

  await sendRequest({ url: '/test' });

  expect(getServerTimeMs()).toBe(expectedTimeMs);
});
