import { confirmAction } from '@/ui/dialog';

import { getAdapters } from './adapters';
import type { PermissionAdapter } from './permission';
import { requestPermission } from './usePermission';

async function offerSettings(name: string, reason: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Allow ${name} access`,
    message: reason,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await getAdapters().openSettings();
}

/** Resolves to whether the permission is granted, and offers Settings when it is not. */
export async function ensurePermission(
  name: string,
  adapter: PermissionAdapter,
  reason: string,
): Promise<boolean> {
  let status = await adapter.getPermission();
  if (status === 'undetermined') status = await requestPermission(name, adapter);
  if (status !== 'granted') void offerSettings(name, reason);
  return status === 'granted';
}
