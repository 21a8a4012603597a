import Constants from 'expo-constants';

import { createDeviceAdapters } from '@/device/createDeviceAdapters';
import { startApp } from '@/shell/startApp';

import { getApiUrl } from '../getApiUrl';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

startApp(createDeviceAdapters(getApiUrl(hostname)));
