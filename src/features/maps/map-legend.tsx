import { View } from 'react-native';

import { formatList } from '../../domain/format';
import type { AreaRanking } from '../../domain/maps/area-ranking';
import type { Measure } from '../../domain/maps/measures';
import { MAP_COLORS } from '../../ui/map-colors';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

const CLASS_WIDTH = 36;
/** The legend covers the map, so its text grows only a little. The Ranked List has the same figures at any size. */
const MAX_FONT_SCALE = 1.1;

interface MapLegendProps {
  title: string;
  /** Leaves out the title, on a short screen. */
  isCompact: boolean;
  ranking: AreaRanking;
  measure: Measure;
  ramp: readonly string[];
}

export function MapLegend({ title, isCompact, ranking, measure, ramp }: MapLegendProps) {
  const styles = useStyles();
  const thresholdTexts = ranking.classThresholds.map((ratio) => measure.formatRatio(ratio));
  if (thresholdTexts.length === 0) return null;
  return (
    <View
      accessible
      aria-label={`Legend: ${title}. Five colors, divided at ${formatList(thresholdTexts)}`}
      style={styles.card}
    >
      {!isCompact && (
        <Text variant="microStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
      )}
      <View style={styles.ramp}>
        {ramp.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.thresholds}>
        {thresholdTexts.map((text, index) => (
          <Text key={index} variant="micro" allowFontScaling={false} style={styles.threshold}>
            {text}
          </Text>
        ))}
      </View>
      {ranking.sortedRatios.length < ranking.statistics.length && (
        <View style={styles.unranked}>
          <View style={styles.unrankedSwatch} />
          <Text variant="micro" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Not ranked
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  card: {
    alignSelf: 'flex-start',
    width: CLASS_WIDTH * 5 + 20,
    padding: 10,
    gap: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  ramp: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    overflow: 'hidden',
    borderWidth: 0.5,
    borderColor: colors.hairline,
  },
  swatch: { flex: 1, height: 8 },
  thresholds: { flexDirection: 'row', justifyContent: 'center' },
  threshold: { width: CLASS_WIDTH, textAlign: 'center', fontSize: 10 },
  unranked: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unrankedSwatch: {
    width: 14,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: MAP_COLORS[scheme].noData,
  },
}));
