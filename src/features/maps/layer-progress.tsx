import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import type { MapLayer } from '../../domain/maps/map-layers';
import { useResourceStore } from '../../hooks/resource-store-context';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

/** The portal states no total, so progress is measured against the usual size of each download. */
const EXPECTED_ROW_COUNTS: Partial<Record<MapLayer, number>> = {
  restaurants: 28_000,
  schools: 5_000,
  crime: 20_000,
};
const MIN_PROGRESS = 0.08;
const MAX_PROGRESS = 0.95;

/** The first download of a layer. Give it a `key` for each layer. */
export function LayerProgress({ layer }: { layer: MapLayer }) {
  const store = useResourceStore();
  const [rowCount, setRowCount] = useState(0);
  useEffect(
    () =>
      store.subscribeToPages((page) => {
        if (LAYER_DEFINITIONS[layer].sources.includes(page.source))
          setRowCount((count) => count + page.rowCount);
      }),
    [store, layer],
  );
  const progress = Math.min(MAX_PROGRESS, MIN_PROGRESS + rowCount / (EXPECTED_ROW_COUNTS[layer] ?? Infinity));
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong">Loading the city’s figures…</Text>
      <ProgressBar label="Loading the city’s figures" progress={progress} />
      <Text variant="caption">
        {rowCount > 1 ? `${formatCount(rowCount)} records so far. ` : 'The first load can take a minute. '}
        After that they’re saved on this phone.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
