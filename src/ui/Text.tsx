import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FontScaleLimit } from './fontScale';
import { createStyles, resolveColor, typography, type ColorName } from './theme';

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
  const colorStyles = useColorStyles();
  const isNested = useContext(NestedTextContext);
  const limit = useContext(FontScaleLimit);
  const maxFontScale = Math.min(MAX_FONT_SCALES[variant ?? 'body'] ?? limit, limit);
  return (
    <NestedTextContext value={true}>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
        style={[
          !isNested && styles.root,
          (variant || !isNested) && fontStyles[variant ?? 'body'],
          (color || !isNested) && colorStyles[color ?? 'text'],
          align && styles[align],
          tabular && styles.tabular,
          style,
        ]}
        {...props}
      />
    </NestedTextContext>
  );
}

const fontStyles = StyleSheet.create(typography);

const useColorStyles = createStyles((theme) => {
  const names = [...Object.keys(theme.tones), 'text', 'muted', 'onSolid'] as ColorName[];
  return Object.fromEntries(names.map((name) => [name, { color: resolveColor(theme, name) }]));
});

const styles = StyleSheet.create({
  root: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
