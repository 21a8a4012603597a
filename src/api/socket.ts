import { io } from 'socket.io-client';

import { combineCleanups } from '@/auth/sessionService';
import { getSession, type Session } from '@/auth/sessionStore';
import { getAdapters } from '@/device/adapters';

import { refreshSession } from './authorization';
import { isOnline, onForeground, onOnlineChange } from './connectivity';
import { queryClient } from './queryClient';
import { setServerUnreachable } from './reachability';
import { dispatchSocketConnect, dispatchSocketEvent } from './socketEvents';

const HEARTBEAT_INTERVAL_MS = 30_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
// Fewer attempts fail in a token refresh or a brief drop, which the user need not see.
const UNREACHABLE_ATTEMPT_COUNT = 3;

/** Exponential backoff with jitter, so that clients do not all return at the same instant. */
function getReconnectDelayMs(attemptCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** attemptCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps the socket connected until the returned function is called. */
export function startSocket(): () => void {
  let handshakeSession: Session | null = null;
  let attemptCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  // The built-in reconnection gives up when the server refuses a token, so this module does it.
  const socket = io(getAdapters().apiUrl, {
    path: '/ws',
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth(sendCredentials) {
      handshakeSession = getSession();
      sendCredentials({ token: handshakeSession?.accessToken });
    },
  });

  function reconnect() {
    clearTimeout(reconnectTimer);
    if (!isStopped && !socket.connected) socket.disconnect().connect();
  }

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!isStopped) reconnectTimer = setTimeout(reconnect, getReconnectDelayMs(attemptCount++));
  }

  async function handleConnectError() {
    setServerUnreachable(isOnline() && attemptCount >= UNREACHABLE_ATTEMPT_COUNT);
    // An inactive socket was refused by the server, as opposed to not reaching it.
    if (!socket.active && handshakeSession) {
      // A rejected refresh ends the session; any other failure is repeated on the next attempt.
      await refreshSession(handshakeSession).catch(() => undefined);
    }
    scheduleReconnect();
  }

  function handleConnect() {
    attemptCount = 0;
    setServerUnreachable(false);
    // Events that were sent while disconnected are lost.
    void queryClient.invalidateQueries();
    dispatchSocketConnect();
  }

  function sendHeartbeat() {
    if (socket.connected) socket.emit('heartbeat');
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', scheduleReconnect);
  socket.onAny(dispatchSocketEvent);
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  return combineCleanups(
    // A connection that lost its network looks open until its ping times out.
    onOnlineChange((hasNetwork) => (hasNetwork ? reconnect() : socket.disconnect())),
    onForeground(reconnect),
    onForeground(sendHeartbeat),
    () => {
      isStopped = true;
      setServerUnreachable(false);
      clearInterval(heartbeatTimer);
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  );
}
