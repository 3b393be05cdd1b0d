import { StyleSheet, View } from 'react-native';

import { joinSpokenParts } from '../../components/report/spoken-text';
import { GEOGRAPHY_NAMES } from '../../domain/maps/map-areas';
import { useToday } from '../../hooks/use-today';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import type { ReadyLayer } from '../../use-cases/area-statistics/layer-model';
import { describeLayerDate, getLayerTitle, summarizeRanking, type LayerChoice } from './map-texts';

/** The text equivalent of the map, shown while no area is selected. */
export function LayerSummary({
  model,
  hasMap,
  ...choice
}: LayerChoice & { model: ReadyLayer; hasMap: boolean }) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const entries = summarizeRanking(model.ranking, choice);
  const { singular } = GEOGRAPHY_NAMES[choice.geography];
  return (
    <>
      <Text role="heading" variant="bodyStrong">
        {getLayerTitle(choice)}
      </Text>
      <Text variant="caption">
        {describeLayerDate(model, today)}
        {hasMap && ` · Tap a ${singular}`}
      </Text>
      {entries.length === 0 && (
        <Text style={styles.entries}>No {singular} has enough records to be ranked.</Text>
      )}
      <View style={styles.entries}>
        {entries.map(({ label, areaText, valueText }) => (
          <View
            key={label}
            accessible
            aria-label={joinSpokenParts(`${label}: ${valueText}`, areaText)}
            style={isLargeText ? styles.halfWidthEntry : styles.entry}
          >
            <Text variant="heading" isTabular>
              {valueText}
            </Text>
            <Text variant="captionStrong">{label}</Text>
            {areaText && <Text variant="caption">{areaText}</Text>}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  entry: { flex: 1 },
  halfWidthEntry: { width: '48%' },
});
