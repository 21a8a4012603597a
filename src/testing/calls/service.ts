import { act } from '@testing-library/react-native';

import { dispatchSocketEvent } from '@/api/socketEvents';
import { startCall } from '@/calls/actions/startCall';
import { callService } from '@/calls/callService';
import { type Call, resetCallStore } from '@/calls/state/callStore';

import { mockApi } from '../api';
import { signInTestUser } from '../session';
import { getAudioChannel } from './adapters';
import { createCall, createJoin } from './factories';

let stopService: (() => void) | undefined;

afterEach(() => {
  act(() => stopService?.());
  stopService = undefined;
});

export function startCallService(): void {
  signInTestUser();
  resetCallStore();
  mockApi.onGet('/contacts').reply(200, { items: [] });
  stopService = callService.start();
}

export async function receiveCallState(call: Call): Promise<void> {
  await act(async () => dispatchSocketEvent('call.state', call));
}

/** Dials, and connects the audio. */
export async function establishCall(overrides: Partial<Call> = {}): Promise<void> {
  mockApi.onPost('/calls').replyOnce(201, createCall({ join: createJoin(), ...overrides }));
  await act(async () => {
    await startCall('+14155550142');
    getAudioChannel().onConnected();
  });
}
