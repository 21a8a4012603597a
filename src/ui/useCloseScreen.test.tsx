import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { useCloseScreen } from './useCloseScreen';

function renderEditor() {
  const onRender = jest.fn();
  function Editor() {
    const closeScreen = useCloseScreen();
    useEffect(() => void onRender(closeScreen));
    return null;
  }
  const routes = { index: () => null, editor: Editor, call: () => null };
  const view = renderRouter({ _layout: () => <Stack />, ...routes });
  act(() => router.push('/editor'));
  return { view, closeEditor: () => act(onRender.mock.lastCall[0]) };
}

test('a covered screen closes only after the screen above it', () => {
  const { view, closeEditor } = renderEditor();
  act(() => router.push('/call'));

  closeEditor();
  expect(view.getPathname()).toBe('/call');

  act(() => router.back());
  expect(view.getPathname()).toBe('/');
});

test('a screen that the user has left closes no other screen', () => {
  const { view, closeEditor } = renderEditor();
  act(() => router.replace('/call'));

  closeEditor();

  expect(view.getPathname()).toBe('/call');
});
