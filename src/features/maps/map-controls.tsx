import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { View } from 'react-native';

import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { GEOGRAPHY_NAMES } from '../../domain/maps/map-areas';
import { GEOGRAPHIES, MAP_LAYERS, type Geography, type MapLayer } from '../../domain/maps/map-layers';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { IconButton } from '../../ui/icon-button';
import { navigateBack } from '../../ui/navigation-bar';
import { SegmentedControl } from '../../ui/segmented-control';
import { radii, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';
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
  const styles = useStyles();
  const navigation = useNavigation();
  // A link from a report or a detail screen opens the tabs above that screen.
  const [hasScreenBelow] = useState(() => (navigation.getParent()?.getState().index ?? 0) > 0);
  return (
    <>
      <ChipRow label="Map layer" options={LAYER_OPTIONS} selectedValue={layer} onSelect={onSelectLayer} />
      <View style={styles.row}>
        {hasScreenBelow && (
          <View style={styles.backButton}>
            <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
          </View>
        )}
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

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  backButton: { borderRadius: radii.pill, backgroundColor: colors.card },
  toggle: { flexShrink: 1, marginRight: 'auto' },
}));
