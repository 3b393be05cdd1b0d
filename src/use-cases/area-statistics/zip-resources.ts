import { groups } from 'd3-array';

import type { CrashCountName } from '../../api/datasets/crashes';
import type { PermitKind } from '../../domain/surroundings/permit';
import type { DateRange } from '../../domain/reporting-period';
import { CRASH_POINTS_RESOURCE, createPermitPointsResource } from '../citywide/city-points';
import { STATIONS_RESOURCE } from '../citywide/stations';
import type { Resource } from '../resources/resource';
import { listPointZipAreas, locatePoints, sumByArea, sumPointsByArea, type AreaCounts } from './area-counts';
import { createBoundariesResource, locateItems } from './boundaries';

// Figures of the ZIP report that no map draws.

export type ZipCrashes = Record<CrashCountName, AreaCounts> & { period: DateRange };

export const ZIP_CRASHES_RESOURCE: Resource<ZipCrashes> = {
  key: 'area-crashes:zip',
  version: 1,
  scope: 'baseline',
  async fetch({ load }) {
    const [points, shapes] = await Promise.all([
      load(CRASH_POINTS_RESOURCE),
      load(createBoundariesResource('zip')),
    ]);
    // Crashes on highways have a position and no ZIP code.
    const areaIds = await locatePoints(points, shapes, await listPointZipAreas(points));
    return {
      period: points.period,
      crashCount: await sumPointsByArea(points, areaIds, 'crashCount'),
      injuredCount: await sumPointsByArea(points, areaIds, 'injuredCount'),
      killedCount: await sumPointsByArea(points, areaIds, 'killedCount'),
    };
  },
};

/** Counts the buildings with an active permit of `kind`. */
export function createZipPermitsResource(kind: PermitKind): Resource<AreaCounts> {
  return {
    key: `area-permits:zip:${kind}`,
    version: 1,
    scope: 'baseline',
    async fetch({ load }) {
      const points = await load(createPermitPointsResource(kind));
      return sumPointsByArea(points, await listPointZipAreas(points), 'buildingCount');
    },
  };
}

export type ZipStations = Record<'complexCount' | 'accessibleCount', AreaCounts>;

/** A complex counts once, in the area of its first station. */
export const ZIP_STATIONS_RESOURCE: Resource<ZipStations> = {
  key: 'area-stations:zip',
  version: 1,
  scope: 'baseline',
  async fetch({ load }) {
    const [stations, shapes] = await Promise.all([
      load(STATIONS_RESOURCE),
      load(createBoundariesResource('zip')),
    ]);
    const complexes = groups(stations, (station) => station.complexId).map(([, members]) => members);
    const areaIds = await locateItems(shapes, complexes, ([station]) => station?.coordinates ?? null);
    const accessibleFlags = complexes.map((members) =>
      Number(members.every((station) => station.accessibility === 'full')),
    );
    return {
      complexCount: await sumByArea(
        areaIds,
        complexes.map(() => 1),
      ),
      accessibleCount: await sumByArea(areaIds, accessibleFlags),
    };
  },
};
