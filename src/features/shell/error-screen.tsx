import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { StateView } from '../../ui/state-view';
import { createThemedStyles } from '../../ui/use-theme';

/** Replaces the app after a rendering error. It uses no navigation, which may be what failed. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateView
        kind="error"
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your starred places and recent searches are still on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
