import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Theme } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import { AppEvents } from './app-events';

/** Puts the tabs under a screen that a link opens, so that Back leads to Search. */
export const rootLayoutSettings = { anchor: '(tabs)' };

export function RootLayout() {
  const theme = useTheme();
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={createNavigationTheme(theme)}>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} />
        <AppEvents />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.text,
      background: colors.ground,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.hazard,
    },
  };
}
