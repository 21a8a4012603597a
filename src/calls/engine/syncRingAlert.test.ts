import { AppState, Vibration } from 'react-native';

import { getAdapters } from '@/device/adapters';
import { createRingingCall } from '@/testing/calls/factories';
import { establishCall, receiveCallState, startCallService } from '@/testing/calls/service';

const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue();

beforeEach(startCallService);
afterEach(() => jest.useRealTimers());

test('a waiting call repeats a tone until it stops ringing', async () => {
  await establishCall();
  jest.useFakeTimers();
  await receiveCallState(createRingingCall({ id: 'call-b' }));
  jest.advanceTimersByTime(5000);

  await receiveCallState(createRingingCall({ id: 'call-b', state: 'ended' }));
  jest.advanceTimersByTime(10_000);

  expect(getAdapters().promptPlayer.playWaitingTone).toHaveBeenCalledTimes(2);
});

test.each([
  ['active', 1],
  ['background', 0],
] as const)(
  'a call on the in-app card, with the app %s, vibrates %i times',
  async (state, count) => {
    AppState.currentState = state;

    await receiveCallState(createRingingCall());

    expect(vibrate).toHaveBeenCalledTimes(count);
    expect(getAdapters().promptPlayer.playWaitingTone).not.toHaveBeenCalled();
  },
);
