import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useHasLargeText } from '@/ui/fontScale';
import { Text } from '@/ui/Text';
import { createStyles, MIN_TOUCH_SIZE, spacing, typography, useTheme } from '@/ui/theme';

const MAX_HEIGHT = 140;

interface GrowingInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

/** An invisible copy of the text sets the height, so the input also shrinks when it is cleared. */
export function GrowingInput(props: GrowingInputProps): ReactElement {
  const styles = useStyles();
  const { colors, tones, scheme } = useTheme();
  // A longer placeholder would wrap below the one line that an empty input shows.
  const placeholder = useHasLargeText() ? 'Message' : props.placeholder;
  return (
    <View style={styles.container}>
      <Text aria-hidden style={[styles.text, styles.sizer]}>{`${props.value}\u200b`}</Text>
      <TextInput
        {...props}
        aria-label={props.placeholder}
        placeholder={placeholder}
        multiline
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        selectionColor={tones.accent.solid}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  container: { flex: 1, maxHeight: MAX_HEIGHT, overflow: 'hidden' },
  text: {
    ...typography.body,
    paddingHorizontal: spacing.xs,
    paddingVertical: (MIN_TOUCH_SIZE - typography.body.lineHeight) / 2,
  },
  sizer: { opacity: 0 },
  input: {
    color: theme.colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
