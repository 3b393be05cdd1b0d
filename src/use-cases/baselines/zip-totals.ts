import { fetchEvictionsByZip } from '../../api/datasets/evictions';
import { fetchCourtCasesByZip, fetchHarassmentFindingsByZip } from '../../api/datasets/litigations';
import { fetchUnitCountsByZip } from '../../api/datasets/pluto';
import type { ZipCount } from '../../api/datasets/record-counts';
import { fetchBedbugFindingsByZip } from '../../api/datasets/violations';
import type { PortalClient } from '../../api/portal-client';
import { getPastFiveYears } from '../../domain/housing/periods';
import { sumByArea, toZipAreaId, type AreaCounts } from '../area-statistics/area-counts';
import type { Resource } from '../resources/resource';
import type { DateRange } from '../../domain/reporting-period';

function createZipTotalsResource(
  name: string,
  fetchCounts: (portal: PortalClient, pastFiveYears: DateRange) => Promise<ZipCount[]>,
): Resource<AreaCounts> {
  return {
    key: `zip-totals:${name}`,
    version: 1,
    scope: 'baseline',
    async fetch({ portal, today }) {
      const rows = await fetchCounts(portal, getPastFiveYears(today));
      const areaIds = rows.map(({ zip }) => toZipAreaId(zip));
      const counts = rows.map(({ count }) => count);
      return sumByArea(areaIds, counts);
    },
  };
}

/** Keyed by ZIP area id. Harassment findings are of any date. The other records cover the past five years. */
export const ZIP_TOTALS = {
  homes: createZipTotalsResource('homes', fetchUnitCountsByZip),
  courtCases: createZipTotalsResource('court-cases', fetchCourtCasesByZip),
  harassmentFindings: createZipTotalsResource('harassment-findings', fetchHarassmentFindingsByZip),
  evictions: createZipTotalsResource('evictions', fetchEvictionsByZip),
  bedbugFindings: createZipTotalsResource('bedbug-findings', fetchBedbugFindingsByZip),
};
