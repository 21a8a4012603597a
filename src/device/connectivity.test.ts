import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

function getReports(types: string[]): boolean[] {
  const listener = jest.fn();
  createConnectivity().onChange(listener);
  const emit = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const type of types) emit?.({ type, isConnected: type !== 'none' } as NetInfoState);
  return listener.mock.calls.flat();
}

test.each([
  { types: ['wifi', 'wifi'], expectedReports: [true, true] },
  { types: ['wifi', 'cellular'], expectedReports: [true, false, true] },
  { types: ['wifi', 'none', 'cellular'], expectedReports: [true, false, true] },
])('the networks $types report $expectedReports', ({ types, expectedReports }) => {
  expect(getReports(types)).toEqual(expectedReports);
});
