import { StyleSheet, View } from 'react-native';

import type { UnavailableStatus } from '../../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { StateRow } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import { LayerProgress } from './layer-progress';
import { getLayerTitle, type LayerChoice } from './map-texts';

interface LayerStatusProps extends LayerChoice {
  status: UnavailableStatus;
  onRetry(): void;
}

/** What the map's panel shows while a layer has no figures. */
export function LayerStatus({ status, onRetry, ...choice }: LayerStatusProps) {
  if (status === 'loading')
    return <LayerProgress key={`${choice.layer}:${choice.geography}`} layer={choice.layer} />;
  return (
    <View style={styles.fullBleed}>
      <StateRow
        kind={status}
        title={UNAVAILABLE_TEXT[status]}
        message={getLayerTitle(choice)}
        action={{ label: 'retry', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fullBleed: { marginHorizontal: -spacing.lg } });
