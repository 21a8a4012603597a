import '@expo/metro-runtime';

import { enableScreens } from 'react-native-screens';

import { startApp } from '@/shell/startApp';

import { createPreviewAdapters } from './createPreviewAdapters';

// Detaches inactive tabs, as on a phone. By default a browser paints them under the active one.
enableScreens();
startApp(createPreviewAdapters());
