import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, type AccessibilityProps } from 'react-native';
import type { Action } from './action';
import { Icon } from './icon';
import { MIN_TOUCH_SIZE, radii, type ColorToken } from './theme';
import { useTheme } from './use-theme';

interface IconButtonProps extends Action, AccessibilityProps {
  icon: LucideIcon;
  isOnBand?: boolean;
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
}

/** `label` is the accessible name; it is not drawn. */
export function IconButton(props: IconButtonProps) {
  const { icon, label, isOnBand = false, color, isFilled, isDisabled, ...pressableProps } = props;
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: isOnBand ? colors.bandPressed : colors.fill },
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      <Icon icon={icon} size={22} color={color ?? (isOnBand ? 'onBand' : 'text')} isFilled={isFilled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
