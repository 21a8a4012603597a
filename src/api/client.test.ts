import { getAdapters } from '@/device/adapters';
import { mockApi } from '@/testing/api';
import { signInTestUser } from '@/testing/session';

import { api } from './client';

const FILE = { uri: 'file:///greeting.m4a', name: 'greeting.m4a', mimeType: 'audio/mp4' };

beforeEach(() => {
  signInTestUser();
  mockApi.onAny().reply(200, {});
});

test('a path parameter cannot change the path', async () => {
  await api.delete('/devices/{id}', { path: { id: '../me?x' } });
  expect(mockApi.history[0]?.url).toBe('/devices/..%2Fme%3Fx');
});

test('the idempotency key is sent as a header', async () => {
  await api.post('/calls', { body: { to: '204' }, idempotencyKey: 'key-1' });
  expect(mockApi.history[0]?.headers).toMatchObject({ 'Idempotency-Key': 'key-1' });
});

test('an upload sends the fields and the file as multipart form data', async () => {
  const appendFile = jest.spyOn(getAdapters().uploads, 'appendFile').mockResolvedValue();

  await api.upload('/greetings', { file: FILE, fields: { name: 'Holiday' } });

  const [request] = mockApi.history;
  expect(appendFile).toHaveBeenCalledWith(request?.data, 'file', FILE);
  expect(request?.data.getAll('name')).toEqual(['Holiday']);
  expect(request?.headers).toMatchObject({ 'Content-Type': 'multipart/form-data' });
});
