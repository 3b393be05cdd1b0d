import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './card';
import { ICON_TILE_SIZE } from './icon';
import { NO_BREAK_SPACE, Text } from './text';
import { radii, spacing, typeScale, type ColorToken, type TextVariant } from './theme';
import { useTheme } from './use-theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  color?: ColorToken;
}

/** A placeholder shape. Put shapes in a `SkeletonGroup`, which pulses them and names them. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.pill,
  color = 'fill',
}: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
}

interface TextSkeletonProps extends Pick<SkeletonProps, 'width' | 'color'> {
  variant: TextVariant;
}

/** A placeholder for one line of text. Its blank text gives it the line's height at every text size. */
export function TextSkeleton({ variant, ...skeletonProps }: TextSkeletonProps) {
  return (
    <View aria-hidden>
      <Text variant={variant}>{NO_BREAK_SPACE}</Text>
      <View style={styles.textShape}>
        <Skeleton height={typeScale[variant].fontSize * 0.8} {...skeletonProps} />
      </View>
    </View>
  );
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
  textShape: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, justifyContent: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
