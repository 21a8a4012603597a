import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { resolveColor, typography, useTheme, type ColorName } from './theme';
import { FontScaleLimit } from './fontScale';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  tabular?: boolean;
}

// Headings scale less than body text, as in the system type ramps.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  largeTitle: 1.4,
  title: 1.4,
  heading: 1.8,
};
const NestedTextContext = createContext(false);

/** Themed text. Nested in another Text, it inherits the variant and colour that it omits. */
export function Text({ variant, color, align, tabular, style, ...props }: TextProps): ReactElement {
  const theme = useTheme();
  const isNested = useContext(NestedTextContext);
  const limit = useContext(FontScaleLimit);
  const maxFontScale = Math.min(MAX_FONT_SCALES[variant ?? 'body'] ?? limit, limit);
  const font = typography[variant ?? 'body'];
  return (
    <NestedTextContext value={true}>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
        style={[
          !isNested && styles.root,
          (variant || !isNested) && font,
          (color || !isNested) && { color: resolveColor(theme, color ?? 'text') },
          align && styles[align],
          tabular && styles.tabular,
          style,
        ]}
        {...props}
      />
    </NestedTextContext>
  );
}

const styles = StyleSheet.create({
  root: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
