import '@expo/metro-runtime';

import { startApp } from '@/shell/startApp';

import { createPreviewAdapters } from './createPreviewAdapters';

startApp(createPreviewAdapters());
