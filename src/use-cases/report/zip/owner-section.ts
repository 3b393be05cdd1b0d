import { fetchLot } from '../../../api/datasets/pluto';
import { fetchMostCitedLots, fetchOpenViolationCountsByLot } from '../../../api/datasets/violations';
import type { ZipArea } from '../../../domain/geo/areas';
import type { Bbl } from '../../../domain/bbl';
import { formatCount, formatList, formatQuantity, joinDetails } from '../../../domain/format';
import { getBuildingPath } from '../../../domain/links';
import { formatLotLabel, type Lot } from '../../../domain/lot';
import type { Ownership } from '../../../domain/owner/ownership';
import { createFactRow } from '../../../domain/report/fact-row';
import { NONE_RECORDED } from '../../../domain/report/metric';
import type { ReportRow } from '../../../domain/report/report-model';
import { formatName } from '../../../domain/text/text-case';
import { getAsOf, type Resource } from '../../resources/resource';
import type { SectionDefinition } from '../assemble-report';
import { createOwnershipResource } from '../owner/ownership-resource';
import type { ZipContext } from './zip-metric';

const LISTED_LOT_COUNT = 5;
const LISTED_OWNER_COUNT = 2;

interface CitedLot {
  bbl: Bbl;
  label: string;
  /** False for a lot that PLUTO lacks, which has no report. */
  isListed: boolean;
  unitCount: number | null;
  ownerText: string;
  openViolationCount: number;
}

function describeOwners(ownerships: readonly Ownership[], lot: Lot | null): string {
  const names = [...new Set(ownerships.flatMap((ownership) => ownership.ownerNames))];
  if (names.length > LISTED_OWNER_COUNT) return `${names[0]} and ${names.length - 1} other owners`;
  if (names.length > 0) return formatList(names);
  return lot?.ownerName ? `${formatName(lot.ownerName)} (tax records)` : 'No registered owner';
}

function createCitedLotsResource({ zip, memberZips }: ZipArea): Resource<CitedLot[]> {
  return {
    key: `most-cited-lots:${zip}`,
    version: 1,
    scope: 'place',
    async fetch({ portal, load }) {
      const bbls = await fetchMostCitedLots(
        portal.withScope({ hasLongTimeout: true }),
        memberZips,
        LISTED_LOT_COUNT,
      );
      if (bbls.length === 0) return [];
      // Counted again by lot, as in the lot's own report: some of its rows can have another ZIP code.
      const [countsByBbl, lots, lotOwnerships] = await Promise.all([
        fetchOpenViolationCountsByLot(portal, bbls),
        Promise.all(bbls.map((bbl) => fetchLot(portal, bbl))),
        Promise.all(bbls.map((bbl) => load(createOwnershipResource(bbl, null)))),
      ]);
      const citedLots = bbls.map((bbl, index): CitedLot => {
        const lot = lots[index] ?? null;
        const ownerships = lotOwnerships[index]?.ownerships ?? [];
        return {
          bbl,
          label: formatLotLabel(bbl, lot?.address ?? ownerships[0]?.addresses[0] ?? null),
          isListed: lot !== null,
          unitCount: lot?.unitCount ?? null,
          ownerText: describeOwners(ownerships, lot),
          openViolationCount: countsByBbl.get(bbl)?.openCount ?? 0,
        };
      });
      return citedLots.sort((first, second) => second.openViolationCount - first.openViolationCount);
    },
  };
}

function createCitedLotRow(lot: CitedLot): ReportRow {
  return createFactRow(`citedLot${lot.bbl}`, lot.label, {
    detail: joinDetails(lot.ownerText, lot.unitCount !== null && formatQuantity(lot.unitCount, 'home')),
    valueText: `${formatCount(lot.openViolationCount)} open`,
    href: lot.isListed ? getBuildingPath(lot.bbl) : null,
  });
}

export const ZIP_OWNER_SECTION: SectionDefinition<ZipContext> = {
  name: 'owner',
  buildContent({ area }, read) {
    const state = read(createCitedLotsResource(area));
    if (state.status !== 'ready') return { status: state.status };
    const asOf = getAsOf(state, 'violations');
    const label = 'Buildings with the most open violations';
    if (state.data.length === 0) {
      return {
        status: 'empty',
        asOf,
        rows: [createFactRow('citedLots', label, { valueText: NONE_RECORDED })],
      };
    }
    const rows: ReportRow[] = [
      { kind: 'heading', key: 'citedLots', text: label },
      ...state.data.map(createCitedLotRow),
      {
        kind: 'note',
        key: 'citedLotsNote',
        text: 'Larger buildings tend to have more. Open one to compare it with buildings of its size.',
      },
    ];
    return { status: 'ok', asOf, rows };
  },
};
