import { fetchEvictionsByZip } from '../../api/datasets/evictions';
import { fetchCourtCasesByZip, fetchHarassmentFindingsByZip } from '../../api/datasets/litigations';
import { fetchUnitCountsByZip } from '../../api/datasets/pluto';
import type { ZipCount } from '../../api/datasets/record-counts';
import { fetchBedbugFindingsByZip } from '../../api/datasets/violations';
import type { PortalClient } from '../../api/portal-client';
import { findZipArea } from '../../domain/areas';
import { getPastFiveYears } from '../../domain/housing/periods';
import type { Resource } from '../resources/resource';
import type { DateRange } from '../../domain/reporting-period';

/** Keyed by ZIP area id, with the member ZIP codes summed. An area without records has no entry. */
export type ZipTotals = Record<string, number>;

function sumByZipArea(counts: readonly ZipCount[]): ZipTotals {
  const totals: ZipTotals = {};
  for (const { zip, count } of counts) {
    const area = zip === null ? null : findZipArea(zip);
    if (area !== null) totals[area.zip] = (totals[area.zip] ?? 0) + count;
  }
  return totals;
}

function createZipTotalsResource(
  name: string,
  fetchCounts: (portal: PortalClient, pastFiveYears: DateRange) => Promise<ZipCount[]>,
): Resource<ZipTotals> {
  return {
    key: `zip-totals:${name}`,
    version: 1,
    scope: 'baseline',
    fetch: async ({ portal, today }) => sumByZipArea(await fetchCounts(portal, getPastFiveYears(today))),
  };
}

/** Harassment findings are of any date. The other records cover the past five years. */
export const ZIP_TOTALS = {
  homes: createZipTotalsResource('homes', fetchUnitCountsByZip),
  courtCases: createZipTotalsResource('court-cases', fetchCourtCasesByZip),
  harassmentFindings: createZipTotalsResource('harassment-findings', fetchHarassmentFindingsByZip),
  evictions: createZipTotalsResource('evictions', fetchEvictionsByZip),
  bedbugFindings: createZipTotalsResource('bedbug-findings', fetchBedbugFindingsByZip),
};
