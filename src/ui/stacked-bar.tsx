import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ColorToken } from './theme';
import { useTheme } from './use-theme';

export interface Segment {
  value: number;
  color: ColorToken;
}

/** Parts of a whole. Decorative: the text beside it states each part. */
export function StackedBar({ segments }: { segments: readonly Segment[] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View key={index} style={{ flex: value, minWidth: 4, backgroundColor: colors[color] }} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: spacing.xxs, borderRadius: radii.pill, overflow: 'hidden' },
});
