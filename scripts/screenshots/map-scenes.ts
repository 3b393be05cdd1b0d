import { getMapPath, getRankedListPath } from '../../src/domain/links';
import { MAP_LAYERS } from '../../src/domain/maps/map-layers';
import { createRequestScenes, type Scene } from './scene';
import { typeText } from './scene-steps';

const LIST_PATH = getRankedListPath('violations', 'zip');
const CRIME_LIST_PATH = getRankedListPath('crime', 'precinct');

export const MAP_SCENES: Scene[] = [
  ...MAP_LAYERS.map((layer) => ({
    name: `maps-${layer}`,
    path: getMapPath({ layer }),
    expectedText: 'Citywide',
  })),
  { name: 'maps-zip-area', path: getMapPath({ area: '11226' }), expectedText: 'Open ZIP report' },
  {
    name: 'maps-precinct-area',
    path: getMapPath({ layer: 'crime', geography: 'precinct', area: '14' }),
    expectedText: 'ZIP reports in this precinct',
  },
  {
    name: 'maps-long-text',
    path: getMapPath({
      pin: { lat: 40.6465, lon: -73.957 },
      pinLabel: 'Professor Wilhelmina Featherstonehaugh Memorial Noodle House',
    }),
    expectedText: 'Open ZIP report',
  },
  ...createRequestScenes('maps', { path: getMapPath({ layer: 'crime' }) }),

  { name: 'ranked-list-full', path: LIST_PATH, expectedText: 'Citywide' },
  { name: 'ranked-list-long-text', path: CRIME_LIST_PATH, expectedText: 'Citywide' },
  { name: 'ranked-list-empty', path: LIST_PATH, interact: typeText('zzz'), expectedText: 'Show all' },
  ...createRequestScenes('ranked-list', { path: CRIME_LIST_PATH }),
];
