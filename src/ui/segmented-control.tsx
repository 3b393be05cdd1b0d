import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SelectionProps } from './option';
import { Text } from './text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

type SegmentedControlProps<Value> = SelectionProps<Value> & { style?: StyleProp<ViewStyle> };

/** Fills the width of a column, and takes the width of its labels in a row. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, selectedValue, onSelect, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={isSelected ? 'text' : 'secondary'} maxFontSizeMultiplier={1.6}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: 12, backgroundColor: colors.fill },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  selectedThumb: { backgroundColor: colors.raised },
  pressed: { opacity: PRESSED_OPACITY },
}));
