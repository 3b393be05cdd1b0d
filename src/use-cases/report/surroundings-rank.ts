import { getComparisonGroup } from '../../domain/lot';
import type { Rank } from '../../domain/report/metric';
import {
  computeSampleRank,
  createMissingRank,
  describeComparisonGroup,
  type RankWording,
} from '../../domain/report/ranking';
import {
  createSurroundingsBaselineResource,
  type SurroundingsMeasure,
} from '../baselines/surroundings-baselines';
import type { ReadResource } from '../resources/resource';
import { readLot, type BuildingTarget } from './building-context';

export const SURROUNDINGS_RANK_METHOD =
  'The rank compares it with the same figure at a citywide sample of buildings of similar size.';

/** Ranks a figure of the building's surroundings among the buildings of its size class. */
export function readSurroundingsRank(
  target: BuildingTarget,
  read: ReadResource,
  figure: { measure: SurroundingsMeasure; value: number; wording?: RankWording },
): Rank {
  const lot = readLot(target, read);
  if (lot.status !== 'ready') return createMissingRank(lot.status);
  const group = getComparisonGroup(lot.data);
  const baseline = read(createSurroundingsBaselineResource(figure.measure, group));
  if (baseline.status !== 'ready') return createMissingRank(baseline.status);
  return computeSampleRank({
    ...figure,
    sortedValues: baseline.data,
    comparisonSet: describeComparisonGroup(group),
  });
}
