import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Standout, StandoutSummary } from '../../domain/report/report-model';
import { Button } from '../../ui/button';
import { Card, CardContent, Hairline } from '../../ui/card';
import { DetailText, preventNumberBreaks } from '../../ui/detail-text';
import { RowContainer } from '../../ui/row-container';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { spacing, TONE_COLORS } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { EXPLANATION_HINT } from './spoken-text';
import { getStandoutTone } from './standout-tone';
import { RESERVED_STANDOUT_COUNT, useStableStandouts } from './use-stable-standouts';

/** A row whose headline and comparison have two lines each, and its hairline. */
const RESERVED_ROW_HEIGHT = 107;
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
  const { isLoading, message } = summary;
  const items = useStableStandouts(summary);
  const placeholderCount = isLoading ? RESERVED_STANDOUT_COUNT - items.length : 0;
  return (
    <Card>
      {(isLoading || items.length > 0) && (
        <View key="items" style={isLoading && styles.reservedSpace}>
          {items.map((standout, index) => (
            <Fragment key={standout.metricKey}>
              {index > 0 && <Hairline />}
              <StandoutRow standout={standout} onPress={() => onSelect(standout.metricKey)} />
            </Fragment>
          ))}
          {placeholderCount > 0 && <StandoutPlaceholders count={placeholderCount} />}
        </View>
      )}
      {message !== null && (
        <CardContent>
          <Text variant={items.length > 0 || isLoading ? 'caption' : 'body'}>{message}</Text>
        </CardContent>
      )}
      {onRetry && (
        <Button variant="text" label="Load what’s missing" onPress={onRetry} style={styles.retry} />
      )}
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
            <Skeleton width="55%" height={14} />
            <Skeleton width="75%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The word joiner U+2060 prevents a line break inside a range such as "20–49". */
function formatComparison({ comparison }: Standout): string {
  return comparison.replaceAll('–', '–\u2060');
}

function StandoutRow({ standout, onPress }: { standout: Standout; onPress: () => void }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[getStandoutTone(standout)];
  return (
    <RowContainer
      aria-label={standout.text}
      accessibilityHint={EXPLANATION_HINT}
      onPress={onPress}
      style={[styles.row, isLargeText ? styles.stackedRow : styles.inlineRow]}
    >
      <View style={[styles.badge, isLargeText && styles.largeBadge, { backgroundColor: colors[background] }]}>
        <Text
          variant={standout.badgeText.length > MAX_LARGE_BADGE_LENGTH ? 'bodyStrong' : 'heading'}
          color={foreground}
        >
          {standout.badgeText}
        </Text>
      </View>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <Text variant="bodyStrong">{preventNumberBreaks(standout.headline)}</Text>
        <DetailText text={formatComparison(standout)} />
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
  largeBadge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  texts: { maxWidth: '100%', gap: spacing.xxs },
  fill: { flex: 1 },
  retry: { minHeight: 48, justifyContent: 'flex-start', paddingHorizontal: spacing.lg },
  reservedSpace: { minHeight: RESERVED_STANDOUT_COUNT * RESERVED_ROW_HEIGHT },
  placeholder: { height: RESERVED_ROW_HEIGHT, paddingHorizontal: spacing.lg, gap: spacing.md },
  placeholderLines: { flex: 1, gap: spacing.sm },
});
