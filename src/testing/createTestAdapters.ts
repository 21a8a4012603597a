import type { Adapters } from '@/device/adapters';
import type { PermissionAdapter } from '@/device/permission';
import type { TokenStorageAdapter } from '@/device/tokenStorage';
import { createUploads } from '@/device/uploads';

import { createTestAudioAdapters } from './audio';
import { createTestCallAdapters, mockSubscription } from './calls/adapters';

const mockAsyncAction = () => jest.fn(async () => undefined);

function mockGrantedPermission(): PermissionAdapter<'granted'> {
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
}

function createMemoryTokenStorage(): TokenStorageAdapter {
  let storedValue: string | null = null;
  return {
    read: jest.fn(async () => storedValue),
    write: jest.fn(async (value) => void (storedValue = value)),
    clear: jest.fn(async () => void (storedValue = null)),
  };
}

/** Every test starts with a new set. Change one with `jest.mocked(getAdapters().name.method)`. */
export function createTestAdapters(): Adapters {
  return {
    ...createTestAudioAdapters(),
    ...createTestCallAdapters(),
    apiUrl: 'https://api.test',
    connectivity: { onChange: mockSubscription() },
    contacts: {
      ...mockGrantedPermission(),
      listContacts: jest.fn(async () => []),
      presentCreateForm: mockAsyncAction(),
      presentEditForm: mockAsyncAction(),
      presentAccessPicker: mockAsyncAction(),
    },
    DateTimeInput: jest.fn(() => null),
    imagePicker: { ...mockGrantedPermission(), pickImage: jest.fn(async () => null) },
    imageStore: {
      saveImage: mockAsyncAction(),
      getImageUri: jest.fn(async (imageId) => `file:///images/${imageId}`),
      deleteImage: mockAsyncAction(),
      clear: mockAsyncAction(),
    },
    notifications: {
      ...mockGrantedPermission(),
      onPushToken: mockSubscription(),
      onTap: mockSubscription(),
      setForegroundFilter: jest.fn(),
      dismissAll: mockAsyncAction(),
    },
    openSettings: mockAsyncAction(),
    tokenStorage: createMemoryTokenStorage(),
    uploads: createUploads(),
  };
}
