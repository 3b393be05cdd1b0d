import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import { StateView } from '../../ui/state-view';
import { createThemedStyles } from '../../ui/use-theme';

/** Shown in place of the router when the database cannot be opened. */
export function StartupFailureScreen({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  useEffect(hideSplashScreen, []);
  return (
    <View style={styles.screen}>
      <StateView
        kind="error"
        title="Couldn’t open the app’s storage"
        message="Your phone may be out of space. Free some up and try again. Nothing you saved has been removed."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
