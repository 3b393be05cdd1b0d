import { StyleSheet, View } from 'react-native';

import type { Standout, StandoutSummary } from '../../domain/report/report-model';
import { Card, CardContent } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { RowContainer } from '../../ui/row-container';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { spacing, TONE_COLORS } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { getStandoutTone } from './standout-tone';

const TYPICAL_ITEM_COUNT = 2;
const BADGE_WIDTH = 64;
const BADGE_HEIGHT = 48;
const BADGE_RADIUS = 12;
const MAX_LARGE_BADGE_LENGTH = 4;

interface StandoutsCardProps {
  summary: StandoutSummary;
  onSelect: (metricKey: string) => void;
  /** Present while a retry could complete the summary. */
  onRetry?: () => void;
}

export function StandoutsCard({ summary, onSelect, onRetry }: StandoutsCardProps) {
  const { items, isLoading, message } = summary;
  const placeholderCount = isLoading ? Math.max(0, TYPICAL_ITEM_COUNT - items.length) : 0;
  return (
    <Card>
      {items.map((standout) => (
        <StandoutRow
          key={standout.metricKey}
          standout={standout}
          onPress={() => onSelect(standout.metricKey)}
        />
      ))}
      {placeholderCount > 0 && <StandoutPlaceholders count={placeholderCount} />}
      {message !== null && (
        <CardContent>
          <Text variant={items.length > 0 || isLoading ? 'caption' : 'body'}>{message}</Text>
        </CardContent>
      )}
      {onRetry && <LinkRow label="Load what’s missing" onPress={onRetry} />}
    </Card>
  );
}

function StandoutPlaceholders({ count }: { count: number }) {
  return (
    <SkeletonGroup label="Loading what stands out">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.inlineRow, styles.placeholder]}>
          <Skeleton width={BADGE_WIDTH} height={BADGE_HEIGHT} radius={BADGE_RADIUS} />
          <View style={styles.placeholderLines}>
            <Skeleton width="90%" height={14} />
            <Skeleton width="55%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

function StandoutRow({ standout, onPress }: { standout: Standout; onPress: () => void }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[getStandoutTone(standout)];
  return (
    <RowContainer
      aria-label={standout.text}
      accessibilityHint="Explains this figure"
      onPress={onPress}
      style={[styles.row, isLargeText ? styles.stackedRow : styles.inlineRow]}
    >
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Text
          variant={standout.badgeText.length > MAX_LARGE_BADGE_LENGTH ? 'bodyStrong' : 'heading'}
          color={foreground}
        >
          {standout.badgeText}
        </Text>
      </View>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <Text variant="bodyStrong">{standout.headline}</Text>
        <Text variant="caption">{standout.comparison}</Text>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: spacing.md },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { alignItems: 'flex-start' },
  badge: {
    minWidth: BADGE_WIDTH,
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: BADGE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { gap: spacing.xxs },
  fill: { flex: 1 },
  placeholder: { paddingHorizontal: spacing.lg, paddingVertical: 20, gap: spacing.md },
  placeholderLines: { flex: 1, gap: spacing.sm },
});
