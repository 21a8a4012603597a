import { renderHook } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createAudioAdapters } from './createAudioAdapters';

jest.mock('expo-audio', () => ({ RecordingPresets: {}, useAudioRecorder: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('the screen stays on while the recorder is mounted', () => {
  renderHook(createAudioAdapters().useRecorder);

  expect(useKeepAwake).toHaveBeenCalled();
});
