import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { Button } from './Button';
import { CodeField } from './CodeField';
import { Keypad } from './Keypad';
import { ListRow } from './ListRow';
import { Slider } from './Slider';
import { SwipeRow } from './SwipeRow';
import { TabBar } from './TabBar';
import { TextField } from './TextField';

function fireAccessibilityAction(element: ReturnType<typeof screen.getByRole>, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('ignores presses on a loading button', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

it('completes a code that is pasted with separators', () => {
  const onComplete = jest.fn();
  render(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('Code'), ' 482 917\n');
  expect(onComplete.mock.calls).toEqual([['482917']]);
});

it('does not resubmit a complete code on a seventh digit', () => {
  const onComplete = jest.fn();
  render(
    <CodeField label="Code" value="482917" onChangeText={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), '4829170');
  expect(onComplete).not.toHaveBeenCalled();
});

it('reveals a password on request', () => {
  render(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('reports the symbols of named keypad keys', () => {
  const onKeyPress = jest.fn();
  render(<Keypad onKeyPress={onKeyPress} />);
  for (const name of ['Star', '7', 'Pound']) fireEvent.press(screen.getByRole('button', { name }));
  expect(onKeyPress.mock.calls).toEqual([['*'], ['7'], ['#']]);
});

it('steps a slider from a screen reader within its bounds', () => {
  const onChange = jest.fn();
  render(<Slider label="Ring timeout" value={60} min={10} max={60} step={5} onChange={onChange} />);
  fireAccessibilityAction(screen.getByRole('adjustable'), 'increment');
  fireAccessibilityAction(screen.getByRole('adjustable'), 'decrement');
  expect(onChange.mock.calls).toEqual([[55]]);
});

it('offers swipe actions to a screen reader', () => {
  const onDelete = jest.fn();
  render(
    <SwipeRow actions={[{ label: 'Delete', icon: TrashIcon, tone: 'danger', onPress: onDelete }]}>
      {(props) => <ListRow title="Tom" onPress={jest.fn()} {...props} />}
    </SwipeRow>,
  );
  fireAccessibilityAction(screen.getByRole('button', { name: 'Tom' }), 'Delete');
  expect(onDelete).toHaveBeenCalledTimes(1);
});

it("includes the unread count in a tab's accessible name", () => {
  const tabs = [{ key: 'voicemail', label: 'Voicemail', icon: TrashIcon, badgeCount: 2 }];
  render(<TabBar tabs={tabs} activeKey="voicemail" onSelect={jest.fn()} />);
  expect(screen.getByRole('tab', { name: 'Voicemail, 2 unread' })).toBeSelected();
});
