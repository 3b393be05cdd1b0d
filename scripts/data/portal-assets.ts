import { group, min, sum } from 'd3-array';

import { fetchCitywideLots, fetchCitywideViolationCounts } from '../../src/api/datasets/citywide-lots';
import type { PageSummary, PortalClient } from '../../src/api/portal-client';
import { findZipArea } from '../../src/domain/geo/areas';
import { VIOLATION_BASELINES } from '../../src/domain/housing/violation-baselines';
import { computeViolationBaselines } from './baselines';
import type { ResidentialLot } from './residential-lots';

async function fetchResidentialLots(portal: PortalClient): Promise<ResidentialLot[]> {
  const [lots, counts] = await Promise.all([fetchCitywideLots(portal), fetchCitywideViolationCounts(portal)]);
  const countsByBbl = group(counts, ({ bbl }) => bbl);
  return lots.map(({ bbl, postalZip, precinct, unitCount }) => {
    const lotCounts = countsByBbl.get(bbl) ?? [];
    return {
      zip: postalZip === null ? null : (findZipArea(postalZip)?.zip ?? null),
      precinct,
      unitCount,
      openViolations: sum(lotCounts, (row) => row.violationCount),
      openClassCViolations: sum(lotCounts, (row) => (row.violationClass === 'C' ? row.violationCount : 0)),
    };
  });
}

/** Computes baselines.json from the portal. The rat inspection baselines keep their values and their date. */
export async function buildPortalAssets(portal: PortalClient, signal?: AbortSignal) {
  const pages: PageSummary[] = [];
  const lots = await fetchResidentialLots(
    portal.withScope({ isBulk: true, signal, onPage: (page) => pages.push(page) }),
  );

  const unreadableRowCount = sum(pages, (page) => page.unreadableRowCount);
  if (unreadableRowCount > 0) throw new Error(`The portal returned ${unreadableRowCount} unreadable rows`);
  if (!lots.some((lot) => lot.openViolations > 0)) {
    throw new Error(`None of the ${lots.length} residential lots has an open violation: check the queries`);
  }
  const asOf = min(pages.flatMap((page) => (page.source === 'violations' ? (page.asOf ?? []) : [])));
  if (asOf === undefined) throw new Error('The violations dataset sent no Last-Modified header');

  const { failedRatInspections } = VIOLATION_BASELINES;
  return { 'baselines.json': { ...computeViolationBaselines(lots, asOf), failedRatInspections } };
}
