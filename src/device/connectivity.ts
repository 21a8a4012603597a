import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

export interface ConnectivityAdapter {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

function onChange(listener: (isOnline: boolean) => void): () => void {
  let previousType = NetInfoStateType.unknown;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // A switch between Wi-Fi and cellular breaks open connections without a disconnected state.
    const hasSwitched = previousType !== NetInfoStateType.unknown && type !== previousType;
    previousType = isConnected ? type : NetInfoStateType.unknown;
    if (hasSwitched && isConnected) listener(false);
    listener(isConnected !== false);
  });
}

export function createConnectivity(): ConnectivityAdapter {
  // The default reachability probe polls a third-party URL, and a private network fails it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { onChange };
}
