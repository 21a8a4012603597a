import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { useSessionStore } from '@/auth/sessionStore';
import { setAdapters } from '@/device/adapters';
import { resolveDialog } from '@/ui/dialog';
import { dismissToast } from '@/ui/toast';

import { mockApi } from './api';
import { createTestAdapters } from './createTestAdapters';

// An infinite gcTime schedules no timer, so none keeps jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => void act(notify));
// The default of 1 s is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Lists and clocks set state in timers and animation frames, which fire between a test's steps.
for (const name of ['setTimeout', 'setInterval'] as const) {
  const startTimer = globalThis[name];
  const startTimerInAct = (
    callback: (...args: unknown[]) => void,
    delayMs?: number,
    ...args: unknown[]
  ) => startTimer(() => void act(() => void callback(...args)), delayMs);
  Object.assign(globalThis, { [name]: startTimerInAct });
}

beforeEach(async () => {
  setAdapters(createTestAdapters());
  mockApi.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  dismissToast();
  resolveDialog(false);
  await AsyncStorage.clear();
});
