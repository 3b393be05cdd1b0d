import { fetchLotCount, fetchSampleLots, type SampleLot } from '../../api/datasets/pluto';
import type { ComparisonGroup } from '../../domain/report/ranking';
import { computeSampleModulus } from '../../domain/report/sample-modulus';
import type { Resource } from '../resources/resource';

/** About 900 lots of `group`, spread evenly over the city. */
export function createComparisonSampleResource(group: ComparisonGroup): Resource<SampleLot[]> {
  return {
    key: `comparison-sample:${group}`,
    version: 1,
    scope: 'baseline',
    async fetch({ portal }) {
      return fetchSampleLots(portal, group, computeSampleModulus(await fetchLotCount(portal, group)));
    },
  };
}
