import type { ComponentType } from 'react';

import type { AudioAdapters } from './audio/types';
import type { CallAdapters } from './calls/types';
import type { ConnectivityAdapter } from './connectivity';
import type { ContactsAdapter } from './contacts';
import type { DateTimeInputProps } from './DateTimeInput';
import type { ImagePickerAdapter } from './imagePicker';
import type { ImageStoreAdapter } from './imageStore';
import type { NotificationsAdapter } from './notifications';
import type { TokenStorageAdapter } from './tokenStorage';
import type { UploadsAdapter } from './uploads';

/** Everything that the app needs from the device. Each entry point passes its own set. */
export interface Adapters extends AudioAdapters, CallAdapters {
  apiUrl: string;
  connectivity: ConnectivityAdapter;
  contacts: ContactsAdapter;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  imagePicker: ImagePickerAdapter;
  imageStore: ImageStoreAdapter;
  notifications: NotificationsAdapter;
  openSettings: () => Promise<void>;
  tokenStorage: TokenStorageAdapter;
  uploads: UploadsAdapter;
}

let currentAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) throw new Error('getAdapters() was called before startApp(adapters)');
  return currentAdapters;
}
