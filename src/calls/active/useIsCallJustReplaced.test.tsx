import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, mockApi } from '@/testing/api';
import { createCall } from '@/testing/calls/factories';
import { establishCall, receiveCallState, startCallService } from '@/testing/calls/service';
import { renderScreen } from '@/testing/render';

import { ActiveCallScreen } from './ActiveCallScreen';

const pressEnd = () =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'End' }));
    await jest.advanceTimersByTimeAsync(0);
  });

beforeEach(async () => {
  startCallService();
  await establishCall();
  await receiveCallState(createCall({ id: 'call-b', state: 'held' }));
  for (const id of ['call-a', 'call-b']) {
    mockApi.onPost(`/calls/${id}/end`).reply(200, createCall({ id, state: 'ended' }));
  }
  jest.useFakeTimers();
  renderScreen(<ActiveCallScreen />);
});

afterEach(() => jest.useRealTimers());

test('a double tap on End keeps the call that is on hold', async () => {
  await pressEnd();
  await pressEnd();

  expect(getRequestBodies('/calls/call-a/end')).toHaveLength(1);
  expect(getRequestBodies('/calls/call-b/end')).toHaveLength(0);
});

test('a later tap on End ends the call that is on hold', async () => {
  await pressEnd();
  await act(() => jest.advanceTimersByTimeAsync(700));

  await pressEnd();

  expect(getRequestBodies('/calls/call-b/end')).toHaveLength(1);
});
