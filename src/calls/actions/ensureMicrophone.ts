import { getAdapters } from '@/device/adapters';
import { ensurePermission } from '@/device/ensurePermission';

export function ensureMicrophone(): Promise<boolean> {
  const reason = 'Deskline needs the microphone so that people can hear you on calls.';
  return ensurePermission('microphone', getAdapters().microphone, reason);
}
