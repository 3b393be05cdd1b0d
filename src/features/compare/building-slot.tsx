import { Pressable, View } from 'react-native';

import { joinSpokenParts } from '../../components/report/spoken-text';
import type { Side } from '../../domain/compare/pair';
import { joinDetails } from '../../domain/format';
import type { Report } from '../../domain/report/report-model';
import { TextSkeleton } from '../../ui/skeleton';
import { NO_BREAK_SPACE, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';
import { SideMarker } from './side-marker';

export const SIDE_NAMES = ['First building', 'Second building'] as const;

const MAX_INLINE_TITLE_LENGTH = 26;

interface BuildingSlotProps {
  side: Side;
  /** Null while no building is chosen. */
  report: Report | null;
  onPress: () => void;
}

/** One of the two buildings on the band. Pressing it starts the choice of another. */
export function BuildingSlot({ side, report, onPress }: BuildingSlotProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isActionStacked = isLargeText || (report?.title.length ?? 0) > MAX_INLINE_TITLE_LENGTH;
  const facts = report && joinDetails(...report.headerFacts);
  const title = report?.isTitleLoading ? 'Address loading' : report?.title;
  const actionLabel = report ? 'Change' : 'Choose';
  const action = (
    <Text variant="label" color="onBand" style={styles.action}>
      {actionLabel}
    </Text>
  );
  return (
    <Pressable
      role="button"
      aria-label={joinSpokenParts(SIDE_NAMES[side], title, report?.subtitle, facts, actionLabel)}
      onPress={onPress}
      style={({ pressed }) => [styles.slot, pressed && styles.pressed]}
    >
      <View style={styles.marker}>
        <SideMarker side={side} size={18} isOnBand />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={styles.texts}>
            {report?.isTitleLoading ? (
              <TextSkeleton variant="heading" width="76%" color="bandPressed" />
            ) : (
              <Text variant="heading" color={report ? 'onBand' : 'onBandSecondary'}>
                {title ?? SIDE_NAMES[side]}
              </Text>
            )}
          </View>
          {!isActionStacked && action}
        </View>
        {report && (
          <Text variant="caption" color="onBandSecondary">
            {report.subtitle}
            {'\n'}
            {(isLargeText ? report.headerFacts.join('\n') : facts) || NO_BREAK_SPACE}
          </Text>
        )}
        {isActionStacked && <View style={styles.stackedAction}>{action}</View>}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    marginVertical: -spacing.xs,
    borderRadius: radii.tile,
  },
  pressed: { backgroundColor: colors.bandPressed },
  marker: { marginTop: spacing.xs },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  stackedAction: { marginTop: spacing.xs },
  action: {
    flexShrink: 0,
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 13,
    overflow: 'hidden',
    backgroundColor: colors.bandPressed,
  },
}));
