import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import type { BoundingBox, Coordinates } from '../../domain/coordinates';
import type { AreaShape } from '../../domain/maps/geometry';
import type { AreaMapProps } from '../../services/area-map';
import { MAP_COLORS } from '../../ui/map-colors';

// Sources and layers in the MapLibre style specification, which the native and the browser renderer share.

export const AREA_SOURCE_ID = 'areas';
export const PIN_SOURCE_ID = 'pins';
export const ZOOM_RANGE = { minZoom: 7, maxZoom: 16 };

export function toLngLatBounds({ west, south, east, north }: BoundingBox): [number, number, number, number] {
  return [west, south, east, north];
}

export function createAreaFeatures(shapes: readonly AreaShape[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: shapes.map(({ id, geometry }) => ({ type: 'Feature', properties: { areaId: id }, geometry })),
  };
}

export function createPinFeatures(pins: readonly Coordinates[] = []): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map(({ lon, lat }) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
}

export function readAreaId(features: readonly { properties: Record<string, unknown> | null }[]) {
  const areaId = features[0]?.properties?.areaId;
  return typeof areaId === 'string' ? areaId : null;
}

/** Colors are a paint property, so switching layers sends no geometry to the renderer. */
export function createFillLayer(props: AreaMapProps): FillLayerSpecification {
  const { noData } = MAP_COLORS[props.scheme];
  const [firstEntry, ...otherEntries] = Object.entries(props.colorsByAreaId);
  return {
    id: 'area-fill',
    type: 'fill',
    source: AREA_SOURCE_ID,
    paint: {
      'fill-color': firstEntry
        ? ['match', ['get', 'areaId'], ...firstEntry, ...otherEntries.flat(), noData]
        : noData,
      'fill-opacity': props.fillOpacity ?? 1,
    },
  };
}

export function createOutlineLayers({ scheme, selectedAreaId }: AreaMapProps): LineLayerSpecification[] {
  const colors = MAP_COLORS[scheme];
  const createSelectionLayer = (id: string, color: string, width: number): LineLayerSpecification => ({
    id,
    type: 'line',
    source: AREA_SOURCE_ID,
    filter: ['==', ['get', 'areaId'], selectedAreaId ?? ''],
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  });
  return [
    {
      id: 'area-border',
      type: 'line',
      source: AREA_SOURCE_ID,
      paint: {
        'line-color': colors.areaBorder,
        'line-width': ['interpolate', ['linear'], ['zoom'], 9, 0.4, 14, 2],
      },
    },
    createSelectionLayer('selection-halo', colors.selectionHalo, 5),
    createSelectionLayer('selection', colors.selection, 2.5),
  ];
}

export function createPinLayer({ scheme }: AreaMapProps): CircleLayerSpecification {
  const colors = MAP_COLORS[scheme];
  return {
    id: 'pin',
    type: 'circle',
    source: PIN_SOURCE_ID,
    paint: {
      'circle-radius': 7,
      'circle-color': colors.selection,
      'circle-stroke-width': 3,
      'circle-stroke-color': colors.selectionHalo,
    },
  };
}
