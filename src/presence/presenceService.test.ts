import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { setServerUnreachable } from '@/api/reachability';
import { dispatchSocketConnect, dispatchSocketEvent } from '@/api/socketEvents';
import { mockApi, setOnline } from '@/testing/api';
import { createPresence } from '@/testing/contacts';
import { signInTestUser } from '@/testing/session';

import { presenceService } from './presenceService';
import { usePresenceStore } from './presenceStore';

const getState = () => usePresenceStore.getState().byUserId.get('user-204')?.state;
let stopService: (() => void) | undefined;

async function connectSocket() {
  usePresenceStore.setState({ isLive: false });
  dispatchSocketConnect();
  await waitFor(() => expect(usePresenceStore.getState().isLive).toBe(true));
}

beforeEach(() => {
  signInTestUser();
  mockApi
    .onGet('/presence')
    .reply(200, { items: [createPresence('user-204')], nextSince: 'first' });
  stopService = presenceService.start?.();
});

afterEach(() => {
  stopService?.();
  presenceService.clear?.();
});

beforeEach(() => setServerUnreachable(false));

test('an away user is away after a call, in any order of events', () => {
  const events = (['away', 'onCall', 'away'] as const).map((state, index) =>
    createPresence('user-204', { state, version: index + 1 }),
  );

  fc.assert(
    fc.property(fc.shuffledSubarray(events, { minLength: events.length }), (shuffledEvents) => {
      presenceService.clear?.();
      shuffledEvents.forEach((event) => dispatchSocketEvent('presence', { items: [event] }));
      expect(getState()).toBe('away');
    }),
    { seed: 1 },
  );
});

test('a late sync does not undo a newer event', async () => {
  dispatchSocketEvent('presence', {
    items: [createPresence('user-204', { state: 'onCall', version: 2 })],
  });

  await connectSocket();

  expect(getState()).toBe('onCall');
});

test('a reconnect asks only for the changes since the last sync', async () => {
  await connectSocket();
  await connectSocket();

  expect(mockApi.history.get.map(({ params }) => params.since)).toEqual([undefined, 'first']);
});

test('presence is unknown while the phone is offline', async () => {
  await connectSocket();

  setOnline(false);

  expect(usePresenceStore.getState().isLive).toBe(false);
});

test('presence is unknown while the server is unreachable', async () => {
  await connectSocket();

  setServerUnreachable(true);

  expect(usePresenceStore.getState().isLive).toBe(false);
});
