import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { StyleSheet, View } from 'react-native';

import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { GEOGRAPHY_NAMES } from '../../domain/maps/map-areas';
import { GEOGRAPHIES, MAP_LAYERS, type Geography, type MapLayer } from '../../domain/maps/map-layers';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/theme';
import type { LayerChoice } from './map-texts';

const LAYER_OPTIONS = MAP_LAYERS.map((value) => ({ value, label: LAYER_DEFINITIONS[value].label }));
const GEOGRAPHY_OPTIONS = GEOGRAPHIES.map((value) => ({ value, label: GEOGRAPHY_NAMES[value].label }));

interface MapControlsProps extends LayerChoice {
  onSelectLayer(layer: MapLayer): void;
  onSelectGeography(geography: Geography): void;
  onOpenList(): void;
}

export function MapControls({
  layer,
  geography,
  onSelectLayer,
  onSelectGeography,
  onOpenList,
}: MapControlsProps) {
  return (
    <>
      <ChipRow label="Map layer" options={LAYER_OPTIONS} selectedValue={layer} onSelect={onSelectLayer} />
      <View style={styles.row}>
        <SegmentedControl
          label="Areas"
          options={GEOGRAPHY_OPTIONS}
          selectedValue={geography}
          onSelect={onSelectGeography}
          style={styles.toggle}
        />
        <Chip label="List" icon={ListOrdered} onPress={onOpenList} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  toggle: { flexShrink: 1 },
});
