import { deduplicateBy } from '../collections';
import type { Coordinates } from '../coordinates';
import { formatList } from '../format';
import { selectNearest } from '../geo/nearest';

export type Accessibility = 'full' | 'partial' | 'none';

/** One set of platforms. Stations joined by a transfer share a `complexId`. */
export interface Station {
  complexId: string;
  name: string;
  routes: string[];
  coordinates: Coordinates | null;
  accessibility: Accessibility;
  /** What a partly accessible station serves, such as "Uptown only". */
  accessibilityNote: string | null;
}

export interface StationComplex {
  complexId: string;
  /** The name of the complex's station that is nearest to the origin. */
  name: string;
  distanceMeters: number;
  routes: string[];
  accessibility: Accessibility;
  accessibilityText: string;
}

/** The largest complex, Times Square, has five stations. */
const MAX_COMPLEX_STATION_COUNT = 6;

function describeAccessibility(stations: readonly Station[]) {
  const usableStations = stations.filter((station) => station.accessibility !== 'none');
  if (usableStations.length === 0)
    return { accessibility: 'none', accessibilityText: 'Not accessible' } as const;
  if (stations.every((station) => station.accessibility === 'full')) {
    return { accessibility: 'full', accessibilityText: 'Accessible' } as const;
  }
  const scopes = usableStations.flatMap(({ routes, accessibility, accessibilityNote }) => {
    if (accessibility === 'full') return routes;
    const note = accessibilityNote ?? 'some platforms';
    return stations.length === 1 ? [note] : [`${routes.join('/')} (${note})`];
  });
  return { accessibility: 'partial', accessibilityText: `Partly accessible: ${formatList(scopes)}` } as const;
}

/** Returns the `count` complexes nearest to `origin` in a straight line, nearest first. */
export function findNearestComplexes(
  stations: readonly Station[],
  origin: Coordinates,
  count: number,
): StationComplex[] {
  const nearestStations = selectNearest(stations, origin, count * MAX_COMPLEX_STATION_COUNT);
  return deduplicateBy(nearestStations, (station) => station.complexId)
    .slice(0, count)
    .map(({ complexId, name, distanceMeters }) => {
      const members = stations.filter((station) => station.complexId === complexId);
      return {
        complexId,
        name,
        distanceMeters,
        routes: [...new Set(members.flatMap((station) => station.routes))],
        ...describeAccessibility(members),
      };
    });
}

/** Returns the straight-line distance to the nearest station, in whole meters. */
export function computeSubwayDistance(stations: readonly Station[], origin: Coordinates): number {
  const [nearestStation] = selectNearest(stations, origin, 1);
  return Math.round(nearestStation?.distanceMeters ?? Infinity);
}
