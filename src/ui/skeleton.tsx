import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './card';
import { ICON_TILE_SIZE } from './icon';
import { radii, spacing } from './theme';
import { useTheme } from './use-theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A placeholder shape. Put shapes in a `SkeletonGroup`, which pulses them and names them. */
export function Skeleton({ width = '100%', height = 12, radius = radii.pill }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

/** Reanimated skips the pulse when the system's Reduce Motion setting is on. */
export function SkeletonGroup({ label, children }: { label: string; children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} aria-busy style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

interface SkeletonListProps {
  /** The accessible name, such as "Loading landlords". */
  label: string;
  rowCount?: number;
  hasIcons?: boolean;
}

/** A card of placeholders, each as tall as a `ListRow` with a subtitle. */
export function SkeletonList({ label, rowCount = 3, hasIcons = true }: SkeletonListProps) {
  return (
    <Card>
      <SkeletonGroup label={label}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasIcons && <Skeleton width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} radius={radii.tile} />}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '64%' : '48%'} height={14} />
              <Skeleton width="34%" height={10} />
            </View>
          </View>
        ))}
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 61,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
