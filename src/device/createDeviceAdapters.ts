import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';

import type { Adapters } from './adapters';
import { createAudioAdapters } from './audio/createAudioAdapters';
import { createCallAdapters } from './calls/createCallAdapters';
import { createConnectivity } from './connectivity';
import { createContacts } from './contacts';
import { DateTimeInput } from './DateTimeInput';
import { createImagePicker } from './imagePicker';
import { createImageStore } from './imageStore';
import { createNotifications } from './notifications';
import { createTokenStorage } from './tokenStorage';
import { createUploads } from './uploads';

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');
  return apiUrl;
}

export function createDeviceAdapters(apiUrl = getApiUrl()): Adapters {
  const notifications = createNotifications();
  return {
    ...createAudioAdapters(),
    ...createCallAdapters(notifications),
    apiUrl,
    connectivity: createConnectivity(),
    contacts: createContacts(),
    DateTimeInput,
    imagePicker: createImagePicker(),
    imageStore: createImageStore(),
    notifications,
    openSettings,
    tokenStorage: createTokenStorage(),
    uploads: createUploads(),
  };
}
