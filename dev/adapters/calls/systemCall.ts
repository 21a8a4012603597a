import type { SystemCall, SystemCallAdapter } from '@/device/calls/types';

/** A phone with no system call screen, so incoming calls ring on the in-app card. */
export function createFakeSystemCall(): SystemCallAdapter {
  let systemCall: SystemCall | null = null;
  return {
    getCall: async () => systemCall,
    reportIncoming: async () => false,
    canShowIncoming: async () => false,
    answer: async () => undefined,
    async startOutgoing() {
      systemCall = { incomingCallId: null, status: 'connecting' };
    },
    async reportConnected() {
      systemCall = { incomingCallId: null, status: 'connected' };
    },
    async reportEnded() {
      systemCall = null;
    },
    setMuted: async () => undefined,
    resume: async () => undefined,
    subscribe: () => () => undefined,
  };
}
