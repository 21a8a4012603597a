import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { memo, type ReactElement, startTransition, useOptimistic } from 'react';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'icon' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchFieldProps, 'onChangeText'>) {
  return (
    <IconButton
      icon={XCircleIcon}
      label="Clear search"
      variant="plain"
      onPress={() => onChangeText('')}
    />
  );
});

/** Shows a keystroke at once, and runs `onChangeText` in a transition that the next one interrupts. */
export function SearchField({ value, onChangeText, ...props }: SearchFieldProps): ReactElement {
  const [text, setText] = useOptimistic(value);

  function changeText(newText: string) {
    startTransition(() => {
      setText(newText);
      onChangeText(newText);
    });
  }

  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      icon={MagnifyingGlassIcon}
      compact
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={text}
      onChangeText={changeText}
      trailing={value !== '' && <ClearButton onChangeText={onChangeText} />}
      {...props}
    />
  );
}
