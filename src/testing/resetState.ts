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

// FlashList's animation frames and a timer's ticks set state between the steps of a test.
beforeAll(() => {
  const startInterval = setInterval;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((callback, delayMs) =>
      startInterval(() => void act(() => void callback()), delayMs),
    );
  const requestFrame = requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) =>
    requestFrame((time) => void act(() => callback(time)));
});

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
