import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

import type { Coordinates } from '../coordinates';

/** Drawn clockwise through the rivers and up to a few hundred meters beyond the land borders, as [lon, lat]. */
const CITY_OUTLINE: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      // Westchester County
      [-73.919, 40.92],
      [-73.86, 40.9035],
      [-73.853, 40.912],
      [-73.839, 40.906],
      [-73.836, 40.896],
      [-73.815, 40.8905],
      [-73.79, 40.885],
      // Long Island Sound
      [-73.757, 40.874],
      [-73.757, 40.84],
      [-73.772, 40.81],
      // Nassau County
      [-73.748, 40.783],
      [-73.7, 40.754],
      [-73.698, 40.738],
      [-73.706, 40.726],
      [-73.727, 40.72],
      [-73.724, 40.683],
      [-73.723, 40.651],
      [-73.739, 40.645],
      [-73.739, 40.634],
      [-73.763, 40.626],
      [-73.763, 40.617],
      [-73.744, 40.613],
      [-73.736, 40.603],
      [-73.736, 40.592],
      [-73.76, 40.589],
      // The ocean and Raritan Bay
      [-73.77, 40.57],
      [-73.95, 40.53],
      [-74.23, 40.485],
      [-74.259, 40.494],
      // The Arthur Kill and the Kill Van Kull
      [-74.258, 40.51],
      [-74.247, 40.521],
      [-74.251, 40.544],
      [-74.233, 40.559],
      [-74.217, 40.559],
      [-74.206, 40.589],
      [-74.201, 40.599],
      [-74.2045, 40.607],
      [-74.2035, 40.632],
      [-74.186, 40.647],
      [-74.16, 40.646],
      [-74.142, 40.642],
      [-74.125, 40.6435],
      [-74.11, 40.6475],
      [-74.085, 40.651],
      [-74.056, 40.652],
      // The Upper Bay, with Liberty Island and Ellis Island, and the Hudson River
      [-74.049, 40.691],
      [-74.043, 40.701],
      [-74.026, 40.702],
      [-74.02, 40.73],
      [-74.014, 40.757],
      [-73.985, 40.798],
      [-73.964, 40.827],
      [-73.952, 40.852],
      [-73.934, 40.882],
      [-73.919, 40.92],
    ],
  ],
};

/** The outline is generous: piers and the first blocks past a land border count as inside. */
export function isInsideCity({ lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], CITY_OUTLINE);
}
