import type { Adapters } from '@/device/adapters';

import { BrowserDateTimeInput } from './adapters/BrowserDateTimeInput';
import { createBrowserAudioAdapters } from './adapters/audio';
import { createPreviewCallAdapters } from './adapters/calls/createPreviewCallAdapters';
import { createBrowserConnectivity } from './adapters/connectivity';
import { createFakeContacts } from './adapters/contacts';
import { createBrowserImagePicker, createBrowserImageStore } from './adapters/images';
import { grantDeniedPermissions } from './adapters/permission';
import { createBrowserTokenStorage } from './adapters/tokenStorage';
import { createBrowserUploads } from './adapters/uploads';
import { getApiUrl } from './getApiUrl';
import { createFakeNotifications } from './push/notifications';
import { storageKeys } from './storageKeys';

export function createPreviewAdapters(): Adapters {
  const apiUrl = localStorage.getItem(storageKeys.apiUrl) ?? getApiUrl(location.hostname);
  return {
    ...createBrowserAudioAdapters(),
    ...createPreviewCallAdapters(),
    apiUrl,
    connectivity: createBrowserConnectivity(),
    contacts: createFakeContacts(),
    DateTimeInput: BrowserDateTimeInput,
    imagePicker: createBrowserImagePicker(),
    imageStore: createBrowserImageStore(),
    notifications: createFakeNotifications(),
    openSettings: grantDeniedPermissions,
    tokenStorage: createBrowserTokenStorage(),
    uploads: createBrowserUploads(),
  };
}
