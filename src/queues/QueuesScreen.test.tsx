import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, setOnline } from '@/testing/api';
import { createQueue, createQueueList } from '@/testing/queues';
import { getCurrentUrl, renderScreen } from '@/testing/render';
import { signInTestUser, TEST_USER } from '@/testing/session';

import { ContactCenterGroup } from './ContactCenterGroup';
import type { QueueList } from './queueList';
import { QueuesScreen } from './QueuesScreen';

const getTimeFromNow = (offsetSec: number) => new Date(Date.now() + offsetSec * 1000).toISOString();
const findSwitch = () => screen.findByRole('switch', { name: 'Signed in to Support' });

function renderQueues(list: QueueList = createQueueList()) {
  mockApi.onGet('/queues').reply(200, list);
  renderScreen(<QueuesScreen />);
}

beforeEach(() => {
  signInTestUser({ contactCenterEnabled: true });
});

test('only assigned queues are listed, and a long wait is flagged', async () => {
  const support = createQueue({ waiting: 3, oldestEnteredAt: getTimeFromNow(-252) });
  renderQueues(createQueueList({}, [support, createQueue({ id: 'sales', name: 'Sales' })]));

  expect(await screen.findByLabelText('Waiting: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Longest wait: 4 min.*long wait/)).toBeOnTheScreen();
  expect(screen.queryByText('Sales')).toBeNull();
});

test('the switch signs out of a queue', async () => {
  const response = createQueueList({ signedInQueueIds: [], version: 2 });
  mockApi.onPut('/queues/support/sign-in', { isSignedIn: false }).reply(200, response);
  renderQueues();

  fireEvent.press(await findSwitch());

  expect(await screen.findByText('Signed in to 0 of 1')).toBeOnTheScreen();
});

test('the switch returns to its value when the change fails', async () => {
  renderQueues();
  const signInSwitch = await findSwitch();
  mockApi.onPut('/queues/support/sign-in').reply(404, { code: 'not_found', message: 'Gone' });

  fireEvent.press(signInSwitch);

  expect(await screen.findByText('Gone')).toBeOnTheScreen();
  await waitFor(() => expect(signInSwitch).toBeChecked());
});

test('offline, the cached queues show without a running wait', async () => {
  renderQueues(createQueueList({}, [createQueue({ oldestEnteredAt: getTimeFromNow(-5) })]));
  await findSwitch();

  setOnline(false);

  expect(await screen.findByText(/Showing queues as of/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest wait: none')).toBeOnTheScreen();
});

test('Not ready is saved only with a reason', async () => {
  const status = { state: 'notReady', reason: 'Lunch' } as const;
  mockApi.onPut('/queues/agent-status').reply(200, createQueueList({ ...status, version: 2 }));
  renderQueues();

  fireEvent.press(await screen.findByRole('tab', { name: 'Not ready' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Lunch' }));

  expect(await screen.findByRole('button', { name: /Lunch/ })).toBeOnTheScreen();
  expect(mockApi.history.put.map(({ data }) => JSON.parse(data))).toEqual([status]);
});

test('an extended wrap-up shows its new countdown', async () => {
  const createWrapUp = (remainingSec: number, version: number) =>
    createQueueList({ state: 'wrapUp', wrapUpEndsAt: getTimeFromNow(remainingSec), version });
  mockApi.onPost('/queues/agent-status/extend-wrap-up').reply(200, createWrapUp(119, 2));
  renderQueues(createWrapUp(30, 1));

  fireEvent.press(await screen.findByRole('button', { name: 'Add 30 s' }));

  expect(await screen.findByText(/^1:\d\d$/)).toBeOnTheScreen();
});

test('Retry of an extension repeats the end time, so the server adds the time once', async () => {
  const wrapUpEndsAt = getTimeFromNow(30);
  mockApi.onPost('/queues/agent-status/extend-wrap-up').timeout();
  renderQueues(createQueueList({ state: 'wrapUp', wrapUpEndsAt }));

  fireEvent.press(await screen.findByRole('button', { name: 'Add 30 s' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
  const bodies = mockApi.history.post.map(({ data }) => JSON.parse(data));
  expect(bodies).toEqual([{ wrapUpEndsAt }, { wrapUpEndsAt }]);
});

test('a user who is no agent is told whom to ask', async () => {
  renderQueues({ items: [createQueue()], agentStatus: null });

  expect(await screen.findByText(/ask your office administrator/)).toBeOnTheScreen();
});

test('the screen closes when the server reports that the module is off', async () => {
  mockApi.onGet('/queues').reply(403, { code: 'contact_center_disabled', message: 'Off' });
  mockApi.onGet('/me').reply(200, { ...TEST_USER, contactCenterEnabled: false });

  renderScreen(<QueuesScreen />);

  await waitFor(() => expect(getCurrentUrl()).toBe('/more'));
});

test('More has no Queues row and requests nothing with the module off', () => {
  signInTestUser({ contactCenterEnabled: false });

  renderScreen(<ContactCenterGroup />);

  expect(screen.queryByText('Queues')).toBeNull();
  expect(mockApi.history.get).toEqual([]);
});
