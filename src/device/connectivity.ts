import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityAdapter {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

export function createConnectivity(): ConnectivityAdapter {
  // The default reachability probe polls a third-party URL, and a private network fails it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
