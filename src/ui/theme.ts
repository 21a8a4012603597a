import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export type Tone = 'accent' | 'secondary' | 'success' | 'danger' | 'warning' | 'neutral';
export type ColorName = Tone | 'text' | 'muted' | 'onSolid';

export interface ToneColors {
  solid: string;
  onSolid: string;
  soft: string;
  onSoft: string;
  /** The tone as text on the background or a surface. */
  text: string;
}

export interface Theme {
  scheme: 'dark' | 'light';
  colors: typeof darkColors;
  tones: Record<Tone, ToneColors>;
}

export const MIN_TOUCH_SIZE = 44;
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { field: 12, card: 20, bubble: 22, sheet: 28, full: 999 } as const;

// One family per weight: Android ignores fontWeight for fonts loaded at run time.
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
} as const;

export const typography = {
  timer: { fontFamily: fonts.semibold, fontSize: 56, lineHeight: 64 },
  display: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 44 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

const solidTones = {
  accent: { solid: '#968ff8', onSolid: '#0c0a20' },
  secondary: { solid: '#7dd3fc', onSolid: '#02121a' },
  success: { solid: '#4ade80', onSolid: '#03170a' },
  danger: { solid: '#f87171', onSolid: '#1f0405' },
  warning: { solid: '#fbbf24', onSolid: '#1f1600' },
  neutral: { solid: '#a6a6ad', onSolid: '#111318' },
};

function createDarkTone(tone: Tone, soft: string, onSoft: string): ToneColors {
  return { ...solidTones[tone], soft, onSoft, text: solidTones[tone].solid };
}

// Solid tones are below 4.5:1 on light surfaces, so text takes the darker onSoft colour.
function createLightTone(tone: Tone, soft: string, onSoft: string): ToneColors {
  return { ...solidTones[tone], soft, onSoft, text: onSoft };
}

const darkColors = {
  background: '#111318',
  surface: '#1a1d24',
  raised: '#1e2028',
  control: '#262a34',
  /** A control's fill directly on the background, where the light `control` would not show. */
  controlOnBackground: '#262a34',
  pressed: '#363c4a',
  border: '#2b303d',
  text: '#e0e0e6',
  muted: '#a6a6ad',
  /** Graphics only: unselected marks, unplayed waveform bars and the sheet handle. */
  inactive: '#6b6f7b',
  skeleton: '#262a34',
  scrim: 'rgba(0, 0, 0, 0.6)',
  glass: 'rgba(26, 29, 36, 0.88)',
  capsule: 'rgba(255, 255, 255, 0.14)',
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  tones: {
    accent: createDarkTone('accent', '#242439', '#c3c1ff'),
    secondary: createDarkTone('secondary', '#0f2a36', '#9afaff'),
    success: createDarkTone('success', '#172c1d', '#93e0a7'),
    danger: createDarkTone('danger', '#381e1d', '#ffb0ac'),
    warning: createDarkTone('warning', '#30250e', '#f8d17f'),
    neutral: createDarkTone('neutral', '#262a34', '#a6a6ad'),
  },
};

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    background: '#f1f2f7',
    surface: '#ffffff',
    raised: '#f7f8fb',
    control: '#edeff4',
    controlOnBackground: '#ffffff',
    pressed: '#e2e5ed',
    border: '#dadde6',
    text: '#1f2129',
    muted: '#5b5d65',
    inactive: '#888b96',
    skeleton: '#dadde6',
    scrim: 'rgba(17, 19, 24, 0.45)',
    glass: 'rgba(255, 255, 255, 0.88)',
    capsule: 'rgba(0, 0, 0, 0.08)',
  },
  tones: {
    accent: createLightTone('accent', '#e4e5ff', '#5246a7'),
    secondary: createLightTone('secondary', '#cfedfd', '#00639b'),
    success: createLightTone('success', '#d6f0dc', '#006e27'),
    danger: createLightTone('danger', '#ffdfdc', '#9a282f'),
    warning: createLightTone('warning', '#f4e6cc', '#7e4c00'),
    neutral: createLightTone('neutral', '#e2e5ed', '#5b5d65'),
  },
};

/** UiProvider subscribes to the colour scheme once, instead of once in every text and icon. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function resolveColor(theme: Theme, name: ColorName): string {
  if (name === 'text' || name === 'muted') return theme.colors[name];
  if (name === 'onSolid') return theme.tones.accent.onSolid;
  return theme.tones[name].text;
}

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(darkTheme)),
    light: StyleSheet.create(buildStyles(lightTheme)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
