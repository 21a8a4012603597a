import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { memo, type ReactElement } from 'react';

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

export const SearchField = memo(function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      icon={MagnifyingGlassIcon}
      compact
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && <ClearButton onChangeText={props.onChangeText} />}
      {...props}
    />
  );
});
