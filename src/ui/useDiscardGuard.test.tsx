import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { Button } from './Button';
import { DialogHost } from './DialogHost';
import { useDiscardGuard } from './useDiscardGuard';

function Editor() {
  const allowLeave = useDiscardGuard(true);
  function saveAndLeave() {
    allowLeave();
    router.back();
  }
  return <Button label="Save" onPress={saveAndLeave} />;
}

function Layout() {
  return (
    <>
      <Stack />
      <DialogHost />
    </>
  );
}

function renderEditor() {
  const view = renderRouter({ _layout: Layout, index: () => null, editor: Editor });
  act(() => router.push('/editor'));
  return view;
}

it.each([
  ['Keep editing', '/editor'],
  ['Discard', '/'],
])('after Back and "%s", the path is %s', async (name, expectedPath) => {
  const view = renderEditor();
  act(() => router.back());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(view.getPathname()).toBe(expectedPath);
});

it('leaves without a dialog after a save', async () => {
  const view = renderEditor();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(view.getPathname()).toBe('/');
});

it('closes its dialog when a save finishes after Back', async () => {
  renderEditor();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  act(() => router.back());

  await act(async () => fireEvent.press(saveButton));

  expect(screen.queryByText('Discard changes?')).toBeNull();
});
