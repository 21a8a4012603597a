import { mockApi, setOnline } from '@/testing/api';

import { sendRequest } from './http';

const sendTestRequest = () => sendRequest({ url: '/test' });

test('a request times out after 15 s and can be retried', async () => {
  mockApi.onGet('/test').timeout();
  await expect(sendTestRequest()).rejects.toMatchObject({ kind: 'timeout', isRetryable: true });
  expect(mockApi.history[0]?.timeout).toBe(15_000);
});

test('an offline request fails without being sent', async () => {
  setOnline(false);
  await expect(sendTestRequest()).rejects.toThrow("You're offline");
  expect(mockApi.history).toHaveLength(0);
});

test('a network failure while online reports an unreachable server', async () => {
  mockApi.onGet('/test').networkError();
  await expect(sendTestRequest()).rejects.toThrow("Can't reach the server");
});

test("a refusal carries the server's message, code and field errors", async () => {
  const body = { code: 'invalid_input', message: 'Check the name.', fieldErrors: { name: 'Long' } };
  mockApi.onGet('/test').reply(422, body);
  await expect(sendTestRequest()).rejects.toMatchObject({ ...body, isRetryable: false });
});

test("a proxy's HTML error page is not shown to the user", async () => {
  mockApi.onGet('/test').reply(502, '<html>Bad Gateway</html>');
  await expect(sendTestRequest()).rejects.toThrow('Something went wrong. Try again.');
});
