import { useCallback, useMemo } from 'react';

import type { AreaShape } from '../../domain/maps/geometry';
import { MAP_AREAS } from '../../domain/maps/map-areas';
import type { Geography } from '../../domain/maps/map-layers';
import { useModel } from '../../hooks/use-model';
import { createBoundariesResource } from '../../use-cases/area-statistics/boundaries';
import type { ReadResource } from '../../use-cases/resources/resource';

/** Loads the boundaries of the areas that have figures. `shapes` is empty until they arrive. */
export function useMapShapes(geography: Geography) {
  const { model, retry } = useModel(
    useCallback((read: ReadResource) => read(createBoundariesResource(geography)), [geography]),
  );
  const allShapes = model.status === 'ready' ? model.data : null;
  const shapes = useMemo((): AreaShape[] => {
    const areaIds = new Set(MAP_AREAS[geography].map((area) => area.id));
    return allShapes?.filter((shape) => areaIds.has(shape.id)) ?? [];
  }, [allShapes, geography]);
  return { status: model.status, shapes, retry: () => void retry() };
}
