import { getAdapters } from '@/device/adapters';
import { createCall } from '@/testing/calls/factories';
import { establishCall, receiveCallState, startCallService } from '@/testing/calls/service';

import { useCallStore } from '../state/callStore';

const getLockChanges = () => jest.mocked(getAdapters().proximityLock.setEnabled).mock.calls.flat();

beforeEach(async () => {
  startCallService();
  await establishCall();
});

test('the lock lasts as long as a call on the earpiece', async () => {
  await receiveCallState(createCall({ state: 'ended' }));

  expect(getLockChanges()).toEqual([true, false]);
});

test('the speaker releases the lock', () => {
  useCallStore.setState({ audioRoute: { isSpeakerOn: true, headset: null } });

  expect(getLockChanges()).toEqual([true, false]);
});
