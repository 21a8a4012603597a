import Constants from 'expo-constants';

import { createDeviceAdapters } from '@/device/createDeviceAdapters';
import { startApp } from '@/shell/startApp';

import { createDevCallAudio } from '../adapters/calls/callAudio';
import { playLoopOnPhone } from '../adapters/calls/loopPlayers';
import { getApiUrl } from '../getApiUrl';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const adapters = createDeviceAdapters(getApiUrl(hostname));

startApp({ ...adapters, callAudio: createDevCallAudio(adapters.callAudio, playLoopOnPhone) });
