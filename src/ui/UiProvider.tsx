import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from './OverlayProvider';
import { ScreenLayer } from './ScreenLayer';
import { darkTheme, fonts, lightTheme, ThemeContext } from './theme';

const FONT_FILES = {
  [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fonts.medium]: AtkinsonHyperlegibleNext_500Medium,
  [fonts.semibold]: AtkinsonHyperlegibleNext_600SemiBold,
  [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
};

/** Sheets render at this level, so mount it inside every provider that their content needs. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ThemeContext value={theme}>
            <OverlayProvider>
              <ScreenLayer>{children}</ScreenLayer>
            </OverlayProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
