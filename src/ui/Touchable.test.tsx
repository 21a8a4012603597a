import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { Touchable } from './Touchable';

test('a double tap opens a screen once', () => {
  const view = renderRouter({
    _layout: () => <Stack />,
    index: () => <Touchable aria-label="Open" onPress={() => router.push('/detail')} />,
    detail: () => null,
  });
  const button = screen.getByRole('button', { name: 'Open' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(view.getPathname()).toBe('/detail');
  act(() => router.back());
  expect(view.getPathname()).toBe('/');
});
