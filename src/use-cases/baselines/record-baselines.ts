import { rollup, sum } from 'd3-array';

import { fetchEvictionsByLot } from '../../api/datasets/evictions';
import { fetchCourtCasesByLot, fetchHarassmentFindingsByLot } from '../../api/datasets/litigations';
import type { LotCount } from '../../api/datasets/record-counts';
import { fetchHeatDaysByLot, fetchServiceRequestsByLot } from '../../api/datasets/service-requests';
import { fetchBedbugFindingsByLot } from '../../api/datasets/violations';
import type { PortalClient } from '../../api/portal-client';
import type { Bbl } from '../../domain/bbl';
import type { CalendarDate } from '../../domain/calendar';
import { getPastFiveYears, getPastYear } from '../../domain/housing/periods';
import { getLastWinterPeriod } from '../../domain/housing/winters';
import { sortAscending, type ComparisonGroup } from '../../domain/report/ranking';
import type { AreaCounts } from '../area-statistics/area-counts';
import { fetchInBatches } from '../fetch-in-batches';
import type { Resource } from '../resources/resource';
import { createComparisonSampleResource } from './comparison-sample';
import { ZIP_TOTALS } from './zip-totals';

const BATCH_LOT_COUNT = 300;

interface RecordBaseline {
  isPerHome: boolean;
  /** Null where the figure is not compared with the ZIP's rate. */
  zipTotals: Resource<AreaCounts> | null;
  fetchCounts(portal: PortalClient, bbls: readonly Bbl[], today: CalendarDate): Promise<LotCount[]>;
}

/** The figures that are ranked against the comparison sample, by metric key. */
export const RECORD_BASELINES = {
  serviceRequests: {
    isPerHome: true,
    // A ZIP's total includes streets and shops.
    zipTotals: null,
    fetchCounts: (portal, bbls, today) => fetchServiceRequestsByLot(portal, bbls, getPastYear(today)),
  },
  heatDays: {
    isPerHome: false,
    zipTotals: null,
    fetchCounts: (portal, bbls, today) => fetchHeatDaysByLot(portal, bbls, getLastWinterPeriod(today)),
  },
  bedbugFindings: {
    isPerHome: true,
    zipTotals: ZIP_TOTALS.bedbugFindings,
    fetchCounts: (portal, bbls, today) => fetchBedbugFindingsByLot(portal, bbls, getPastFiveYears(today)),
  },
  courtCases: {
    isPerHome: true,
    zipTotals: ZIP_TOTALS.courtCases,
    fetchCounts: (portal, bbls, today) => fetchCourtCasesByLot(portal, bbls, getPastFiveYears(today)),
  },
  harassmentFindings: { isPerHome: false, zipTotals: null, fetchCounts: fetchHarassmentFindingsByLot },
  evictions: {
    isPerHome: true,
    zipTotals: ZIP_TOTALS.evictions,
    fetchCounts: (portal, bbls, today) => fetchEvictionsByLot(portal, bbls, getPastFiveYears(today)),
  },
} satisfies Record<string, RecordBaseline>;

export type SampledMetricKey = keyof typeof RECORD_BASELINES;

/** The figure of every lot of the comparison sample, in ascending order. The group "all" holds raw counts. */
export function createDistributionResource(
  metricKey: SampledMetricKey,
  group: ComparisonGroup,
): Resource<number[]> {
  const { isPerHome, fetchCounts }: RecordBaseline = RECORD_BASELINES[metricKey];
  return {
    key: `distribution:${metricKey}:${group}`,
    version: 1,
    scope: 'baseline',
    async fetch({ portal, today, load }) {
      const lots = await load(createComparisonSampleResource(group));
      const bbls = lots.map((lot) => lot.bbl);
      const counts = await fetchInBatches(bbls, BATCH_LOT_COUNT, (batch) =>
        fetchCounts(portal, batch, today),
      );
      const countByBbl = rollup(
        counts,
        (entries) => sum(entries, (entry) => entry.count),
        (entry) => entry.bbl,
      );
      const isRankedPerHome = isPerHome && group !== 'all';
      return sortAscending(
        lots.map((lot) => (countByBbl.get(lot.bbl) ?? 0) / (isRankedPerHome ? lot.unitCount : 1)),
      );
    },
  };
}
