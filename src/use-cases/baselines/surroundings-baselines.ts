import { sum } from 'd3-array';

import { findPointsAround, getCountColumn, type CityPoints } from '../../domain/geo/city-points';
import { mapInSlices } from '../../domain/collections';
import { NEARBY_RADIUS_METERS, type Coordinates } from '../../domain/coordinates';
import { sortAscending, type ComparisonGroup } from '../../domain/report/ranking';
import { GRADE_COUNT_NAMES, MIN_RANKED_RESTAURANT_COUNT } from '../../domain/restaurants/restaurant';
import { computeSubwayDistance } from '../../domain/surroundings/subway';
import {
  CRASH_POINTS_RESOURCE,
  createPermitPointsResource,
  RESTAURANT_POINTS_RESOURCE,
} from '../citywide/city-points';
import { STATIONS_RESOURCE } from '../citywide/stations';
import type { FetchContext, Resource } from '../resources/resource';
import { createComparisonSampleResource } from './comparison-sample';

export type SurroundingsMeasure =
  'crashes' | 'sheds' | 'construction' | 'restaurantAShare' | 'subwayDistance';

/** Loads `resource` and the positions of the comparison sample together. */
async function loadWithSample<Data>(
  { load }: FetchContext,
  group: ComparisonGroup,
  resource: Resource<Data>,
) {
  const [data, lots] = await Promise.all([load(resource), load(createComparisonSampleResource(group))]);
  return { data, centers: lots.flatMap((lot) => lot.coordinates ?? []) };
}

/** Returns, for each of `centers`, the totals of `countNames` within 250 m, in that order. */
async function sumAround<CountName extends string>(
  points: CityPoints<CountName>,
  centers: readonly Coordinates[],
  countNames: readonly NoInfer<CountName>[],
): Promise<number[][]> {
  const columns = countNames.map((countName) => getCountColumn(points, countName));
  const pointIndexLists = await findPointsAround(points, centers, NEARBY_RADIUS_METERS);
  return mapInSlices(pointIndexLists, (pointIndexes) =>
    columns.map((column) => sum(pointIndexes, (index) => column[index])),
  );
}

async function computeSampleValues(
  context: FetchContext,
  measure: SurroundingsMeasure,
  group: ComparisonGroup,
): Promise<number[]> {
  switch (measure) {
    case 'crashes': {
      const { data, centers } = await loadWithSample(context, group, CRASH_POINTS_RESOURCE);
      return (await sumAround(data, centers, ['crashCount'])).flat();
    }
    case 'sheds':
    case 'construction': {
      const { data, centers } = await loadWithSample(context, group, createPermitPointsResource(measure));
      return (await sumAround(data, centers, ['buildingCount'])).flat();
    }
    case 'restaurantAShare': {
      const { data, centers } = await loadWithSample(context, group, RESTAURANT_POINTS_RESOURCE);
      return (await sumAround(data, centers, GRADE_COUNT_NAMES)).flatMap(
        ([gradeACount = 0, ...otherCounts]) => {
          const gradedCount = gradeACount + sum(otherCounts);
          return gradedCount >= MIN_RANKED_RESTAURANT_COUNT ? [gradeACount / gradedCount] : [];
        },
      );
    }
    case 'subwayDistance': {
      const { data, centers } = await loadWithSample(context, group, STATIONS_RESOURCE);
      return mapInSlices(centers, (center) => computeSubwayDistance(data, center));
    }
  }
}

/** The value of `measure` at each lot of the comparison sample, in ascending order. */
export function createSurroundingsBaselineResource(
  measure: SurroundingsMeasure,
  group: ComparisonGroup,
): Resource<number[]> {
  return {
    key: `surroundings-baseline:${measure}:${group}`,
    version: 1,
    scope: 'baseline',
    fetch: async (context) => sortAscending(await computeSampleValues(context, measure, group)),
  };
}
