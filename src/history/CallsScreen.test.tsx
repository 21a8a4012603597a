import { fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import { mockApi, setOnline } from '@/testing/api';
import { createCall, createRecord } from '@/testing/calls/factories';
import { receiveCallState, startCallService } from '@/testing/calls/service';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';

import { CallsScreen } from './CallsScreen';
import { historyService } from './historyService';
import type { CallRecord } from './queries';

function setHistory(records: CallRecord[]) {
  mockApi.onGet('/history').reply(({ params }) => {
    const items = records.filter(
      ({ direction }) => params.filter === 'all' || direction === 'missed',
    );
    return [200, { items, nextCursor: null }];
  });
}

beforeEach(startCallService);

test('Missed lists only missed calls', async () => {
  const missedRecord = createRecord({ id: 'record-2', direction: 'missed', remoteName: 'Tom' });
  setHistory([createRecord(), missedRecord]);
  renderScreen(<CallsScreen />);
  await screen.findByText('Elena Marsh');

  fireEvent.press(screen.getByRole('tab', { name: 'Missed' }));

  expect(await screen.findByText('Tom')).toBeOnTheScreen();
  expect(screen.queryByText('Elena Marsh')).toBeNull();
});

test('a call appears when it ends', async () => {
  const stopHistoryService = historyService.start();
  setHistory([]);
  renderScreen(<CallsScreen />);
  await screen.findByText('No calls yet');

  setHistory([createRecord()]);
  await receiveCallState(createCall({ state: 'ended' }));

  expect(await screen.findByText('Elena Marsh')).toBeOnTheScreen();
  stopHistoryService();
});

test('a failed load offers Retry', async () => {
  mockApi.onGet('/history').reply(500);
  renderScreen(<CallsScreen />);
  await screen.findByRole('button', { name: 'Retry' });
  setHistory([createRecord()]);

  await pressButton('Retry');

  expect(await screen.findByText('Elena Marsh')).toBeOnTheScreen();
});

test('loaded calls stay readable offline', async () => {
  setHistory([createRecord()]);
  renderScreen(<CallsScreen />);
  await screen.findByText('Elena Marsh');

  setOnline(false);

  expect(screen.getByText(/Showing calls as of/)).toBeOnTheScreen();
  expect(screen.getByText('Elena Marsh')).toBeOnTheScreen();
});

test('the microphone is requested before the first call', async () => {
  const { microphone } = getAdapters();
  jest.mocked(microphone.getPermission).mockResolvedValue('undetermined');
  setHistory([]);
  renderScreen(<CallsScreen />);

  await pressButton('Allow');

  expect(microphone.requestPermission).toHaveBeenCalled();
});
