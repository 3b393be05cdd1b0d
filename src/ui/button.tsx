import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from './action';
import { Icon } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing, type ColorToken } from './theme';
import { createThemedStyles, useTheme } from './use-theme';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'text', text: 'link' } as const;

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Overrides the label color: `onBand` on the band, `hazard` for a destructive command. */
  color?: ColorToken;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled = false, isBusy = false, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = props.color ?? LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.fill },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
}));
