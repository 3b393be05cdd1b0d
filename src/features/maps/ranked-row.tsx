import { View } from 'react-native';

import { joinSpokenParts } from '../../components/report/spoken-text';
import { joinDetails } from '../../domain/format';
import type { AreaRanking, AreaStatistic } from '../../domain/maps/area-ranking';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { describeMergedZips } from '../../domain/maps/map-areas';
import { RowContainer } from '../../ui/row-container';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';
import { describeAreaRank, type LayerChoice } from './map-texts';

const BAR_WIDTH = 56;
const BAR_HEIGHT = 8;

interface RankedRowProps extends LayerChoice {
  statistic: AreaStatistic;
  ranking: AreaRanking;
  ramp: readonly string[];
  onPress(): void;
}

export function RankedRow({ statistic, ranking, layer, geography, ramp, onPress }: RankedRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { area, figure, rank } = statistic;
  const { measure, describeFigure } = LAYER_DEFINITIONS[layer];
  const mergeText = geography === 'zip' ? describeMergedZips(area) : null;
  const valueText = rank.status === 'ranked' ? measure.formatRatio(rank.ratio) : null;
  const rankText = joinDetails(
    describeAreaRank(statistic, ranking, geography),
    rank.status === 'unranked' && figure.count > 0 && describeFigure(figure),
  );

  const value = rank.status === 'ranked' && (
    <View style={!isLargeText && styles.inlineValue}>
      <Text variant="bodyStrong" isTabular>
        {valueText}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              width: (BAR_WIDTH * rank.ratio) / (ranking.sortedRatios.at(-1) || 1),
              backgroundColor: ramp[rank.classIndex],
            },
          ]}
        />
      </View>
    </View>
  );

  return (
    <RowContainer
      aria-label={joinSpokenParts(
        area.title,
        area.subtitle,
        mergeText,
        valueText && `${valueText} ${measure.unitText}`.trim(),
        rankText,
      )}
      accessibilityHint={geography === 'zip' ? 'Opens the ZIP report' : 'Shows the precinct on the map'}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="label" color="secondary" isTabular style={styles.position}>
        {rank.status === 'ranked' ? rank.position : '–'}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {area.title}
          {mergeText && <Text variant="caption">{`  ${mergeText}`}</Text>}
        </Text>
        <Text variant="caption" numberOfLines={isLargeText ? undefined : 2}>
          {area.subtitle}
        </Text>
        {rank.status === 'unranked' && (
          <Text variant="caption" color="text">
            {rankText}
          </Text>
        )}
        {isLargeText && value}
      </View>
      {!isLargeText && value}
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  position: { minWidth: 28 },
  texts: { flex: 1 },
  inlineValue: { alignItems: 'flex-end', marginLeft: spacing.xs },
  track: {
    width: BAR_WIDTH,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  bar: {
    borderWidth: 0.5,
    borderColor: colors.chartMark,
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.pill,
  },
}));
