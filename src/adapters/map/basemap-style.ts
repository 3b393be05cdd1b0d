import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { AreaMapProps } from '../../services/area-map';
import { MAP_COLORS } from '../../ui/map-colors';

const TILE_SERVER_URL = 'https://tiles.openfreemap.org';
const ATTRIBUTION =
  '<a href="https://openfreemap.org">OpenFreeMap</a> <a href="https://www.openmaptiles.org/">© OpenMapTiles</a> ' +
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>';

export const BASEMAP_SOURCE_ID = 'basemap';
/** Area fills go below this layer, so that streets and names stay readable. */
export const FIRST_OVERLAY_LAYER_ID = 'roads';

export function createBackgroundLayer(scheme: AreaMapProps['scheme']): LayerSpecification {
  return { id: 'land', type: 'background', paint: { 'background-color': MAP_COLORS[scheme].land } };
}

/** The style is inline, so it loads without a network and the areas draw when the tile server fails. */
export function createBasemapStyle(scheme: AreaMapProps['scheme']): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  const source = BASEMAP_SOURCE_ID;
  const labelPaint = {
    'text-color': colors.label,
    'text-halo-color': colors.labelHalo,
    'text-halo-width': 1.2,
  };
  return {
    version: 8,
    glyphs: `${TILE_SERVER_URL}/fonts/{fontstack}/{range}.pbf`,
    sources: { [source]: { type: 'vector', url: `${TILE_SERVER_URL}/planet`, attribution: ATTRIBUTION } },
    layers: [
      createBackgroundLayer(scheme),
      { id: 'water', type: 'fill', source, 'source-layer': 'water', paint: { 'fill-color': colors.water } },
      {
        id: FIRST_OVERLAY_LAYER_ID,
        type: 'line',
        source,
        'source-layer': 'transportation',
        minzoom: 11,
        filter: [
          'match',
          ['get', 'class'],
          ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor'],
          true,
          false,
        ],
        paint: {
          'line-color': colors.road,
          'line-opacity': 0.5,
          'line-width': ['interpolate', ['linear'], ['zoom'], 11, 0.3, 16, 3],
        },
      },
      {
        id: 'street-names',
        type: 'symbol',
        source,
        'source-layer': 'transportation_name',
        minzoom: 13,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['Noto Sans Regular'],
          'text-size': 11,
        },
        paint: labelPaint,
      },
      {
        id: 'place-names',
        type: 'symbol',
        source,
        'source-layer': 'place',
        minzoom: 10.5,
        layout: { 'text-field': ['get', 'name'], 'text-font': ['Noto Sans Regular'], 'text-size': 12 },
        paint: labelPaint,
      },
    ],
  };
}
