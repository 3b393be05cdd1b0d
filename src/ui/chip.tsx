import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View, type ViewProps } from 'react-native';
import type { Action } from './action';
import { Icon } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii } from './theme';
import { createThemedStyles } from './use-theme';

interface ChipProps extends Action, Pick<ViewProps, 'onLayout' | 'role' | 'aria-label' | 'aria-expanded'> {
  icon?: LucideIcon;
  /** Adds the trailing arrow of a chip that opens a list of options. */
  hasMenu?: boolean;
  isSelected?: boolean;
}

export function Chip({ label, icon, hasMenu, isSelected, role = 'button', ...pressableProps }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={role}
      aria-selected={isSelected}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View style={[styles.pill, hasMenu && styles.menuPill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} maxFontSizeMultiplier={1.6} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  menuPill: { gap: 2, paddingLeft: 12, paddingRight: 8 },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
}));
