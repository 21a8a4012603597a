import type { Schemas } from './types';

type ServerEvents = Schemas['ServerEvents'];
type Listener = (payload: never) => void;

const listenersByEvent = new Map<string, Set<Listener>>();

function addListener(eventName: string, listener: Listener): () => void {
  const listeners = listenersByEvent.get(eventName) ?? new Set();
  listenersByEvent.set(eventName, listeners.add(listener));
  return () => listeners.delete(listener);
}

/** Subscribes to a server event. Returns the unsubscribe function. */
export function onSocketEvent<Name extends keyof ServerEvents & string>(
  eventName: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  return addListener(eventName, listener);
}

/** Subscribes to the first connection and to each reconnection. */
export function onSocketConnect(listener: () => void): () => void {
  return addListener('connect', listener);
}

export function dispatchSocketEvent(eventName: string, payload?: unknown): void {
  listenersByEvent.get(eventName)?.forEach((listener) => listener(payload as never));
}

export function dispatchSocketConnect(): void {
  dispatchSocketEvent('connect');
}
