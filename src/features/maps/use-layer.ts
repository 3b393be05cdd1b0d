import { useCallback } from 'react';

import { useModel } from '../../hooks/use-model';
import { COLOR_RAMPS } from '../../ui/map-colors';
import { useTheme } from '../../ui/use-theme';
import { buildLayerModel } from '../../use-cases/area-statistics/layer-model';
import type { ReadResource } from '../../use-cases/resources/resource';
import type { MapLayer } from '../../domain/maps/map-layers';
import type { LayerChoice } from './map-texts';

const LIGHT_RAMPS: Record<MapLayer, readonly string[]> = {
  violations: COLOR_RAMPS.orange,
  requests: COLOR_RAMPS.orange,
  restaurants: COLOR_RAMPS.green,
  schools: COLOR_RAMPS.green,
  flood: COLOR_RAMPS.blue,
  crime: COLOR_RAMPS.purple,
};

/** Loads a layer's ranking. `ramp` has one color per quantile class. */
export function useLayer({ layer, geography }: LayerChoice) {
  const { scheme } = useTheme();
  const { model, retry } = useModel(
    useCallback((read: ReadResource) => buildLayerModel(layer, geography, read), [layer, geography]),
  );
  return {
    model,
    retry: () => void retry(),
    ramp: scheme === 'dark' ? COLOR_RAMPS.viridis : LIGHT_RAMPS[layer],
  };
}
