import fc from 'fast-check';

import { createCall, createJoin, createRingingCall } from '@/testing/calls/factories';
import { signInTestUser } from '@/testing/session';

import { applyCall, resetCallStore, useCallStore } from './callStore';
import { selectForegroundCall, selectRingingCalls } from './selectors';

beforeEach(() => {
  signInTestUser();
  resetCallStore();
});

test('events in any order leave the newest version', () => {
  const events = (['dialing', 'active', 'held', 'active', 'ended'] as const).map((state) =>
    createCall({ state }),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(events, { minLength: 1 }), (deliveredEvents) => {
      resetCallStore();
      deliveredEvents.forEach(applyCall);
      const expectedVersion = Math.max(...deliveredEvents.map(({ version }) => version));
      expect(useCallStore.getState().calls['call-a']?.version).toBe(expectedVersion);
    }),
    { seed: 1 },
  );
});

test('SIP credentials are not kept in the store', () => {
  applyCall(createCall({ join: createJoin() }));

  expect(useCallStore.getState().calls['call-a']?.join).toBeNull();
});

test('a call that rings only the desk phone does not ring here', () => {
  applyCall(createRingingCall({ ringingDeviceIds: ['desk-1'] }));

  expect(selectRingingCalls(useCallStore.getState())).toEqual([]);
});

test('a held call on this phone comes before a call on the desk phone', () => {
  applyCall(createCall({ state: 'held' }));
  applyCall(createCall({ id: 'call-b', deviceId: 'desk-1', deviceType: 'desk' }));

  expect(selectForegroundCall(useCallStore.getState())?.id).toBe('call-a');
});
