import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';

/** Fixes the theme of a subtree, such as an exported image, whatever the system's color scheme. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const colorScheme = useColorScheme();
  return use(ThemeOverrideContext) ?? (colorScheme === 'dark' ? darkTheme : lightTheme);
}

/** Returns a hook that selects the style sheet of the current theme. Both sheets are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
