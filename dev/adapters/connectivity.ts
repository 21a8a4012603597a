import type { ConnectivityAdapter } from '@/device/connectivity';

export function createBrowserConnectivity(): ConnectivityAdapter {
  return {
    onChange(listener) {
      const reportState = () => listener(navigator.onLine);
      const subscription = new AbortController();
      window.addEventListener('online', reportState, { signal: subscription.signal });
      window.addEventListener('offline', reportState, { signal: subscription.signal });
      reportState();
      return () => subscription.abort();
    },
  };
}
