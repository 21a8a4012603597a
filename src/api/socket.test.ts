import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { useSessionStore } from '@/auth/sessionStore';
import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { signInTestUser, TEST_SESSION } from '@/testing/session';

import { queryClient } from './queryClient';
import { useReachabilityStore } from './reachability';
import { startSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

type Authenticate = (sendCredentials: (credentials: { token: string }) => void) => void;

/** A Socket.IO client whose server accepts one token, or is down when `acceptedToken` is null. */
class FakeSocket {
  readonly events = new EventEmitter();
  acceptedToken: string | null = TEST_SESSION.accessToken;
  attemptCount = 0;
  connected = false;
  active = false;
  authenticate: Authenticate = () => undefined;
  emit = jest.fn();
  onAny = jest.fn();
  on = this.events.on.bind(this.events);

  connect() {
    this.attemptCount += 1;
    setTimeout(() =>
      this.authenticate(({ token }) => {
        this.connected = token === this.acceptedToken;
        this.active = this.connected || this.acceptedToken === null;
        this.events.emit(this.connected ? 'connect' : 'connect_error');
      }),
    );
    return this;
  }

  disconnect() {
    if (!this.connected) return this;
    this.connected = false;
    this.events.emit('disconnect');
    return this;
  }
}

let socket: FakeSocket;
let stopSocket: () => void;

function dropConnection(acceptedToken: string | null) {
  socket.acceptedToken = acceptedToken;
  socket.disconnect();
}

beforeEach(async () => {
  jest.useFakeTimers();
  signInTestUser();
  socket = new FakeSocket();
  jest.mocked(io).mockImplementation((_url, options) => {
    socket.authenticate = options?.auth as Authenticate;
    return socket.connect() as never;
  });
  stopSocket = startSocket();
  await jest.advanceTimersByTimeAsync(1);
});

afterEach(() => {
  stopSocket();
  jest.useRealTimers();
});

test('a heartbeat is sent every 30 s', async () => {
  await jest.advanceTimersByTimeAsync(90_000);
  expect(socket.emit.mock.calls).toEqual(Array(3).fill(['heartbeat']));
});

test('after token expiry and a server restart it refreshes, reconnects and refetches', async () => {
  mockApi.onPost('/auth/refresh').reply(200, { accessToken: 'new', refreshToken: 'rotated' });
  queryClient.setQueryData(['history'], []);

  dropConnection(null);
  await jest.advanceTimersByTimeAsync(5_000);
  socket.acceptedToken = 'new';
  await jest.advanceTimersByTimeAsync(31_000);

  expect(getRequestBodies('/auth/refresh')).toHaveLength(1);
  expect(socket.connected).toBe(true);
  expect(queryClient.getQueryState(['history'])?.isInvalidated).toBe(true);
});

test('a revoked device is signed out', async () => {
  mockApi.onPost('/auth/refresh').reply(401);
  dropConnection('another-token');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('attempts back off while the server is down, without refreshing the token', async () => {
  dropConnection(null);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(socket.attemptCount).toBeGreaterThan(5);
  expect(socket.attemptCount).toBeLessThan(14);
  expect(mockApi.history).toHaveLength(0);
});

test('it reconnects without delay when the network returns', async () => {
  dropConnection(null);
  setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  socket.acceptedToken = TEST_SESSION.accessToken;
  setOnline(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(socket.connected).toBe(true);
});

test('it stays disconnected after it is stopped', async () => {
  stopSocket();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(socket.connected).toBe(false);
});

test('the server is unreachable from repeated failures until the next connection', async () => {
  dropConnection(null);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(useReachabilityStore.getState().isUnreachable).toBe(false);

  await jest.advanceTimersByTimeAsync(4_000);
  expect(useReachabilityStore.getState().isUnreachable).toBe(true);

  socket.acceptedToken = TEST_SESSION.accessToken;
  await jest.advanceTimersByTimeAsync(16_000);
  expect(useReachabilityStore.getState().isUnreachable).toBe(false);
});
