import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { Chip } from './chip';
import type { SelectionProps } from './option';
import { spacing } from './theme';
import { useIsMotionReduced } from './use-is-motion-reduced';

/** A full-width row of chips that scrolls to keep the selected one in view. It includes the side margins. */
export function ChipRow<Value extends string | number>(props: SelectionProps<Value>) {
  const { label, options, selectedValue, onSelect } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayoutsRef = useRef(new Map<Value, LayoutRectangle>());
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    const layout = chipLayoutsRef.current.get(selectedValue);
    if (!layout) return;
    scrollViewRef.current?.scrollTo({
      x: getCenteredOffset(layout, windowWidth),
      animated: !isMotionReduced,
    });
  }, [selectedValue, windowWidth, isMotionReduced]);

  function recordChipLayout(value: Value, layout: LayoutRectangle) {
    chipLayoutsRef.current.set(value, layout);
    if (value !== selectedValue) return;
    scrollViewRef.current?.scrollTo({ x: getCenteredOffset(layout, windowWidth), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          onLayout={(event) => recordChipLayout(option.value, event.nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}

function getCenteredOffset(chipLayout: LayoutRectangle, rowWidth: number): number {
  return Math.max(0, chipLayout.x + (chipLayout.width - rowWidth) / 2);
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
