import { act, waitFor } from '@testing-library/react-native';

import { dispatchSocketEvent } from '@/api/socketEvents';
import { mockApi } from '@/testing/api';
import { createQueue, createQueueList } from '@/testing/queues';
import { renderAppHook } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { useQueues } from './queries';
import type { Queue } from './queueList';
import { queuesService } from './queuesService';

let stopService: () => void;

async function renderQueues() {
  const { result } = renderAppHook(useQueues);
  await waitFor(() => expect(result.current.data).toBeDefined());
  return result;
}

const sendQueue = (queue: Queue) => dispatchSocketEvent('queue', { queue, agentStatus: null });

beforeEach(() => {
  signInTestUser({ contactCenterEnabled: true });
  mockApi.onGet('/queues').replyOnce(200, createQueueList());
  stopService = queuesService.start();
});

afterEach(() => stopService());

test('an event for an unknown queue refetches the list', async () => {
  const result = await renderQueues();
  const sales = createQueue({ id: 'sales' });
  mockApi.onGet('/queues').reply(200, createQueueList({}, [createQueue(), sales]));

  sendQueue(sales);

  await waitFor(() => expect(result.current.data?.items).toHaveLength(2));
});

test('an event survives an older response that arrives after it', async () => {
  const result = await renderQueues();
  mockApi.onGet('/queues').reply(() => {
    sendQueue(createQueue({ waiting: 2, version: 2 }));
    return [200, createQueueList()];
  });

  const { data } = await act(() => result.current.refetch());

  expect(data?.items[0]?.waiting).toBe(2);
});
