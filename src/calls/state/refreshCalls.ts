import { api } from '@/api/client';
import { getDeviceId } from '@/auth/sessionStore';

import { applyCall, type Call, useCallStore } from './callStore';

export async function refreshCall(id: string): Promise<void> {
  applyCall(await api.get('/calls/{id}', { path: { id } }));
}

async function repeatEndRequest({ id, deviceId }: Call): Promise<void> {
  if (deviceId !== getDeviceId() || !useCallStore.getState().leftCallIds.includes(id)) return;
  applyCall(await api.post('/calls/{id}/end', { path: { id } }));
}

/** Recovers missed events and resends a lost hang-up. Never rejects. */
export async function refreshCalls(): Promise<void> {
  try {
    const { items } = await api.get('/calls');
    items.forEach(applyCall);
    // An unlisted call has usually ended, but it may also have started after the list was read.
    const unlistedCalls = Object.values(useCallStore.getState().calls).filter(
      (call) => call.state !== 'ended' && !items.some(({ id }) => id === call.id),
    );
    await Promise.all([
      ...unlistedCalls.map(({ id }) => refreshCall(id)),
      ...items.map(repeatEndRequest),
    ]);
  } catch {
    // The next socket connection runs this again.
  }
}
