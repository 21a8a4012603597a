import { create } from 'zustand';

/** `isUnreachable`: the phone has a network, yet the socket keeps failing to connect. */
export const useReachabilityStore = create(() => ({ isUnreachable: false }));

export function setServerUnreachable(isUnreachable: boolean): void {
  useReachabilityStore.setState({ isUnreachable });
}

export function useIsServerUnreachable(): boolean {
  return useReachabilityStore((state) => state.isUnreachable);
}
