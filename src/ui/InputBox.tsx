import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { createStyles, fonts, radii, spacing, typography, useTheme } from './theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  invalid?: boolean;
  compact?: boolean;
  trailing?: ReactNode;
}

/** The bordered input that TextField and SearchField share. */
export function InputBox({
  icon,
  invalid,
  compact,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, tones, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon icon={icon} color="muted" />}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={compact ? 1.4 : 2}
        placeholderTextColor={colors.muted}
        selectionColor={tones.accent.solid}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          compact && styles.compact,
          props.multiline && styles.multiline,
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.tones.accent.text },
  invalid: { borderColor: theme.tones.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: theme.colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compact: { minHeight: 44 },
  multiline: {
    minHeight: 88,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
