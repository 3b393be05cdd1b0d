import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from './theme';
import { createThemedStyles } from './use-theme';

export interface RowContainerProps extends AccessibilityProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The padding, touch target and pressed state of a card row. A screen reader reads it as one element. */
export function RowContainer({ onPress, style, ...rowProps }: RowContainerProps) {
  const styles = useStyles();
  if (!onPress) return <View accessible style={[styles.row, style]} {...rowProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, style]}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: 48, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: 10 },
  pressed: { backgroundColor: colors.pressed },
}));
