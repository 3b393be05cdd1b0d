import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Theme } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import { AppEvents } from './app-events';

void preventAutoHideAsync();

/** Puts the tabs under a screen that a link opens, so that Back leads to Search. */
export const rootLayoutSettings = { anchor: '(tabs)' };

export function RootLayout() {
  const theme = useTheme();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
  });
  // After a font error the app runs on the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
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
