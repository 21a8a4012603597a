import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import { mockAndroidBack } from '@/testing/androidBack';
import { renderRoutes } from '@/testing/render';

import { useAndroidBack } from './useAndroidBack';

const onBack = jest.fn();
let pressBack: () => void;

function StepScreen() {
  useAndroidBack(onBack);
  return null;
}

beforeEach(() => {
  pressBack = mockAndroidBack();
  renderRoutes({ _layout: () => <Stack />, index: StepScreen, call: () => null }, '/');
});

test('Back calls onBack on the focused screen', () => {
  pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('Back on a covering screen does not call onBack', () => {
  act(() => router.push('/call'));

  pressBack();

  expect(onBack).not.toHaveBeenCalled();
});
