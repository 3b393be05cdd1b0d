import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, spacing } from './theme';
import { useTheme } from './use-theme';

/** Goes back, or to Search when a link started the app and there is no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface NavigationBarProps {
  /** Null while the large title is in view. */
  title: string | null;
  isOnBand: boolean;
  hasBackButton: boolean;
  actions?: ReactNode;
}

export function NavigationBar({ title, isOnBand, hasBackButton, actions }: NavigationBarProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: isOnBand ? colors.band : colors.ground }}>
      <View style={styles.bar}>
        {hasBackButton && (
          <IconButton icon={ChevronLeft} label="Back" isOnBand={isOnBand} onPress={navigateBack} />
        )}
        <View style={[styles.title, !hasBackButton && styles.leadingTitle]}>
          {title !== null && (
            <Animated.View entering={FadeIn.duration(150)}>
              <Text
                variant="bodyStrong"
                color={isOnBand ? 'onBand' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Animated.View>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: 10 },
});
