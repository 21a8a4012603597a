import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { createRecord } from '@/testing/calls/factories';
import { startCallService } from '@/testing/calls/service';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { TEST_SESSION } from '@/testing/session';

import { CallDetailScreen } from './CallDetailScreen';
import { type CallRecordDetail, HISTORY_KEY } from './queries';

function renderDetail(overrides: Partial<CallRecordDetail> = {}) {
  const detail = { ...createRecord(), timeline: [], earlierCalls: [], ...overrides };
  mockApi.onGet('/history/record-1').reply(200, detail);
  renderScreen(<CallDetailScreen />, { path: 'history/[id]', url: '/history/record-1' });
}

beforeEach(startCallService);

test.each([
  [{ remote: '204', lineNumber: null }, { to: '204' }],
  [{ lineNumber: '+14155550121' }, { to: '+14155550142', callerIdUsed: '+14155550121' }],
  [{ lineNumber: '+14155550199' }, { to: '+14155550142' }],
])('Call back on %j dials %j', async (overrides, expectedBody) => {
  renderDetail(overrides);

  await pressButton('Call back');

  await waitFor(() => expect(getRequestBodies('/calls')).toEqual([expectedBody]));
});

test('a withheld number has no Call back', async () => {
  renderDetail({ remote: '', remoteName: null });

  expect(await screen.findByText('Unknown caller')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call back' })).toBeNull();
});

test('the timeline names this phone', async () => {
  const at = new Date().toISOString();
  const { deviceId } = TEST_SESSION;
  renderDetail({ timeline: [{ kind: 'answered', at, title: 'Answered', detail: null, deviceId }] });

  expect(await screen.findByText('Answered on this phone')).toBeOnTheScreen();
});

test('a listed call opens offline, without its timeline', async () => {
  const pages = [{ items: [createRecord()], nextCursor: null }];
  queryClient.setQueryData([...HISTORY_KEY, 'list', 'all'], { pages, pageParams: [null] });
  setOnline(false);

  renderDetail();

  expect(await screen.findByText('Elena Marsh')).toBeOnTheScreen();
  expect(screen.getByText(/The timeline will load when you reconnect/)).toBeOnTheScreen();
});
