import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError } from './FieldError';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { createStyles, radii } from './theme';

interface CodeFieldProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

export const CODE_LENGTH = 6;

/** Six boxes drawn under one transparent input, so that paste and autofill work. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  autoFocus,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  // maxLength would truncate a pasted "123 456" before its separator is removed.
  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Column gap="md">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                error ? styles.invalid : null,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          selectionColor="transparent"
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} align="center" />
    </Column>
  );
}

const useStyles = createStyles((theme) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  active: { borderColor: theme.tones.accent.text },
  invalid: { borderColor: theme.tones.danger.text },
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
}));
