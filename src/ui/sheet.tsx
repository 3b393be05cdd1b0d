import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { Modal, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const DRAG_THRESHOLD = 6;

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /**
   * True if the system's share sheet can be on top of this one, which only the user may then close. Hiding an iOS
   * modal in that state dismisses the share sheet instead, and leaves an empty modal that blocks every touch.
   */
  hostsShareSheet?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet. The scrim, the close button, a drag on its header and Android's back close it. */
export function Sheet({ isVisible, hostsShareSheet = false, ...panelProps }: SheetProps) {
  // A native modal covers every screen, including one that a notification or a link opens.
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(panelProps.onClose);
  useEffect(() => {
    if (isVisible && !isFocused && !hostsShareSheet) closeSheet();
  }, [isVisible, isFocused, hostsShareSheet]);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Pick<SheetProps, 'title' | 'onClose' | 'children'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_THRESHOLD,
        onPanResponderMove: (_, { dy }) => offsetY.set(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => (dy > DISMISS_DISTANCE ? onClose() : offsetY.set(withTiming(0))),
      }),
    [offsetY, onClose],
  );

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
        <View {...dragResponder.panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />
          </View>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.ground,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.chartMark,
    opacity: 0.5,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.md },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
