import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { type PermissionAdapter, toPermissionStatus } from '../permission';

export function createMicrophone(): PermissionAdapter {
  return {
    getPermission: async () => toPermissionStatus(await getRecordingPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestRecordingPermissionsAsync()),
  };
}
