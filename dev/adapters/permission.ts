import type { PermissionAdapter, PermissionStatus } from '@/device/permission';

import { storageKeys } from '../storageKeys';

/** A permission kept in localStorage, whose prompt the user always accepts. */
export function createFakePermission<Status extends string = PermissionStatus>(
  name: string,
  defaultStatus: NoInfer<Status> | PermissionStatus = 'granted',
): PermissionAdapter<Status> {
  const storageKey = storageKeys.permissionPrefix + name;
  const getPermission = async () => (localStorage.getItem(storageKey) ?? defaultStatus) as Status;
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') localStorage.setItem(storageKey, 'granted');
      return getPermission();
    },
  };
}

/** Simulates a user who allows everything in Settings and then returns to the app. */
export async function grantDeniedPermissions(): Promise<void> {
  Object.keys(localStorage)
    .filter((key) => key.startsWith(storageKeys.permissionPrefix))
    .forEach((key) => localStorage.setItem(key, 'granted'));
  document.dispatchEvent(new Event('visibilitychange'));
}
