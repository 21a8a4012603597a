import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactElement } from 'react';

import { FieldError } from './FieldError';
import { Column } from './Flex';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'compact'> {
  label: string;
  /** Keeps `label` as the accessible name only, for a field under a Section title. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text aria-hidden variant="secondaryStrong" color="muted">
          {label}
        </Text>
      )}
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeSlashIcon : EyeIcon}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              variant="plain"
              weight="regular"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...props}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
