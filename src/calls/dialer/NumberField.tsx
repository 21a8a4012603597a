import type { ReactElement } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { clamp } from '@/ui/clamp';
import { createStyles, spacing, typography, useTheme } from '@/ui/theme';

import { formatDialInput, toDialInput } from './dialTarget';

interface NumberFieldProps {
  input: string;
  onChange: (input: string) => void;
}

const MIN_FONT_SIZE = 16;
const DIGIT_WIDTH_RATIO = 0.62;

/** Shows the keypad's input. It is a text field, without a keyboard, so that paste works. */
export function NumberField({ input, onChange }: NumberFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { region } = useCurrentUser().company;
  const text = formatDialInput(input, region);
  const availableWidth = useWindowDimensions().width - 2 * spacing.lg;
  const fittingSize = Math.floor(availableWidth / (text.length * DIGIT_WIDTH_RATIO));
  const fontSize = text
    ? clamp(fittingSize, MIN_FONT_SIZE, typography.display.fontSize)
    : typography.heading.fontSize;

  function handleChangeText(newText: string): void {
    const newInput = toDialInput(newText, region);
    const deletedOnlyPunctuation = newInput === input && newText.length === text.length - 1;
    onChange(deletedOnlyPunctuation ? input.slice(0, -1) : newInput);
  }

  return (
    <TextInput
      aria-label="Number or extension"
      placeholder="Number or extension"
      placeholderTextColor={colors.muted}
      value={text}
      onChangeText={handleChangeText}
      inputMode="none"
      autoCorrect={false}
      allowFontScaling={false}
      caretHidden
      style={[styles.field, { fontSize }]}
    />
  );
}

const useStyles = createStyles((theme) => ({
  field: {
    height: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    fontFamily: typography.display.fontFamily,
    color: theme.colors.text,
  },
}));
