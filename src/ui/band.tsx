import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View, type ViewProps } from 'react-native';
import { spacing } from './theme';
import { createThemedStyles } from './use-theme';

/** The near-black sign: a thin white rule above padded content. Text on it uses the `onBand` colors. */
export function Band({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={styles.rule} />
      <View style={[styles.content, style]} {...viewProps} />
    </View>
  );
}

/** Keeps the status bar light while a screen with a band at its top is focused. */
export function BandStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: { backgroundColor: colors.band },
  rule: { height: 2, backgroundColor: colors.onBand },
  content: { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: 18, gap: spacing.xs },
}));
