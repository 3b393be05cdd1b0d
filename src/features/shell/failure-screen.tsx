import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { StateView } from '../../ui/state-view';
import { createThemedStyles } from '../../ui/use-theme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app. It uses no navigation, which may be what failed. */
export function FailureScreen({ onRetry, ...texts }: FailureScreenProps) {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateView
        kind="error"
        icon={TriangleAlert}
        {...texts}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
