import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../domain/format';
import { getZipPath } from '../../domain/links';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { describeMergedZips, type MapArea } from '../../domain/maps/map-areas';
import { describeVisitorEffect } from '../../domain/surroundings/crime';
import { useToday } from '../../hooks/use-today';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { PercentileTrack } from '../../ui/percentile-track';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { LayerModel } from '../../use-cases/area-statistics/layer-model';
import { describeAreaRank, describeLayerDate, type LayerChoice } from './map-texts';

interface AreaDetailsProps extends LayerChoice {
  area: MapArea;
  model: LayerModel;
  /** The progress or failure of the layer, shown instead of the area's figure. */
  layerStatus: ReactNode;
  onClose(): void;
}

export function AreaDetails({ area, layer, geography, model, layerStatus, onClose }: AreaDetailsProps) {
  const today = useToday();
  const { measure, describeFigure } = LAYER_DEFINITIONS[layer];
  const statistic =
    model.status === 'ready'
      ? model.ranking.statistics.find((entry) => entry.area.id === area.id)
      : undefined;
  const visitorNote = layer === 'crime' && geography === 'precinct' && describeVisitorEffect(Number(area.id));

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="heading">
            {area.title}
          </Text>
          {statistic?.rank.status === 'ranked' && (
            <Text variant="value" isTabular>
              {measure.formatRatio(statistic.rank.ratio)}
            </Text>
          )}
        </View>
        <View style={styles.closeButton}>
          <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />
        </View>
      </View>
      <Text variant="caption">
        {joinDetails(area.subtitle, geography === 'zip' && describeMergedZips(area))}
      </Text>
      {model.status === 'ready' && statistic ? (
        <View style={styles.figure}>
          {statistic.rank.status === 'ranked' && <PercentileTrack percentile={statistic.rank.percentile} />}
          <Text variant="captionStrong">{describeAreaRank(statistic, model.ranking, geography)}</Text>
          <Text variant="caption">
            {joinDetails(
              statistic.figure.count + statistic.figure.denominator > 0 && describeFigure(statistic.figure),
              model.isEstimate && 'Estimate',
              describeLayerDate(model, today),
            )}
          </Text>
          {visitorNote && <Text variant="caption">{visitorNote}</Text>}
        </View>
      ) : (
        <View style={styles.figure}>{layerStatus}</View>
      )}
      {geography === 'zip' ? (
        <Button
          label="Open ZIP report"
          onPress={() => router.push(getZipPath(area.id))}
          style={styles.actions}
        />
      ) : (
        <ZipLinks zips={area.zips} />
      )}
    </>
  );
}

function ZipLinks({ zips }: { zips: readonly string[] }) {
  if (zips.length === 0) return null;
  return (
    <View style={styles.actions}>
      <Text variant="captionStrong" color="secondary">
        ZIP reports in this precinct
      </Text>
      <View style={styles.zipButtons}>
        {zips.map((zip) => (
          <Button
            key={zip}
            variant="secondary"
            label={zip}
            onPress={() => router.push(getZipPath(zip))}
            style={styles.zipButton}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  closeButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  figure: { marginTop: spacing.sm, gap: spacing.xxs },
  actions: { marginTop: spacing.md },
  zipButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  zipButton: { minHeight: 44, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
