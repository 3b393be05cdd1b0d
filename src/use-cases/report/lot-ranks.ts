import { getComparisonGroup, listCoverageGaps, type Lot } from '../../domain/lot';
import type { AreaComparison, Rank } from '../../domain/report/metric';
import {
  compareWithArea,
  computeRanking,
  computeSampleRank,
  createMissingRank,
  describeComparisonGroup,
  type ComparisonGroup,
} from '../../domain/report/ranking';
import type { UnavailableStatus } from '../../domain/report/report-model';
import { VIOLATION_BASELINES } from '../../domain/housing/violation-baselines';
import { toZipAreaId } from '../area-statistics/area-counts';
import {
  createDistributionResource,
  RECORD_BASELINES,
  type SampledMetricKey,
} from '../baselines/record-baselines';
import { ZIP_TOTALS } from '../baselines/zip-totals';
import type { ReadResource } from '../resources/resource';
import { getPostalZip, readLot, type BuildingContext } from './building-context';

export interface ReadyLotProfile {
  status: 'ready';
  lot: Lot | null;
  unitCount: number | null;
  group: ComparisonGroup;
  zipAreaId: string | null;
  hasCoverageGap: boolean;
}

/** What decides a lot's comparison set. Raw counts are shown whatever its status. */
export type LotProfile = ReadyLotProfile | { status: UnavailableStatus };

export function readLotProfile(context: BuildingContext, read: ReadResource): LotProfile {
  const state = readLot(context, read);
  if (state.status !== 'ready') return state;
  const lot = state.data;
  return {
    status: 'ready',
    lot,
    unitCount: lot?.unitCount ?? null,
    group: getComparisonGroup(lot),
    zipAreaId: toZipAreaId(getPostalZip(context, lot)),
    hasCoverageGap: listCoverageGaps(lot, context.today).length > 0,
  };
}

function rankLot(profile: LotProfile, computeRank: (readyProfile: ReadyLotProfile) => Rank): Rank {
  if (profile.status !== 'ready') return createMissingRank(profile.status);
  return profile.lot?.isPublicHousing
    ? { status: 'withheld', reason: 'Not ranked: public housing records are incomplete' }
    : computeRank(profile);
}

function compareWithZip(
  { unitCount, zipAreaId }: ReadyLotProfile,
  recordCount: number,
  zipRecordCount = 0,
  zipUnitCount = 0,
): AreaComparison | null {
  return compareWithArea(
    { recordCount, denominator: unitCount ?? 0 },
    { recordCount: zipRecordCount, denominator: zipUnitCount },
    `the rate per home in ${zipAreaId}`,
  );
}

function getCutoffs(
  metricKey: 'openViolations' | 'openClassCViolations' | 'failedRatInspections',
  group: ComparisonGroup,
) {
  const distributions = VIOLATION_BASELINES[metricKey];
  return (group === 'all' ? distributions.allBuildings : distributions.bySizeClass[group]).cutoffs;
}

/** Ranks against the bundled cutoffs, so it needs no request. */
export function rankOpenViolations(
  profile: LotProfile,
  metricKey: 'openViolations' | 'openClassCViolations',
  count: number,
): Rank {
  return rankLot(profile, (readyProfile) => {
    const { unitCount, group, zipAreaId } = readyProfile;
    const zipTotals = VIOLATION_BASELINES.totals.byZip[zipAreaId ?? ''];
    return computeRanking({
      value: count / (unitCount ?? 1),
      sortedValues: getCutoffs(metricKey, group),
      comparisonSet: describeComparisonGroup(group),
      areaComparison: compareWithZip(readyProfile, count, zipTotals?.[metricKey], zipTotals?.unitCount),
    });
  });
}

export function rankFailedRatInspections(profile: LotProfile, count: number): Rank {
  return rankLot(profile, ({ group }) =>
    computeRanking({
      value: count,
      sortedValues: getCutoffs('failedRatInspections', group),
      comparisonSet: describeComparisonGroup(group),
    }),
  );
}

function readZipComparison(
  profile: ReadyLotProfile,
  metricKey: SampledMetricKey,
  count: number,
  read: ReadResource,
): { status: 'ready'; comparison: AreaComparison | null } | { status: UnavailableStatus } {
  const { zipTotals } = RECORD_BASELINES[metricKey];
  const { zipAreaId, unitCount } = profile;
  if (zipTotals === null || zipAreaId === null || unitCount === null)
    return { status: 'ready', comparison: null };
  const records = read(zipTotals);
  const homes = read(ZIP_TOTALS.homes);
  if (records.status !== 'ready') return records;
  if (homes.status !== 'ready') return homes;
  return {
    status: 'ready',
    comparison: compareWithZip(profile, count, records.data[zipAreaId], homes.data[zipAreaId]),
  };
}

/** Ranks against the comparison sample. The rank includes the ZIP's rate, so it waits for both. */
export function readSampleRank(
  profile: LotProfile,
  metricKey: SampledMetricKey,
  count: number,
  read: ReadResource,
): Rank {
  return rankLot(profile, (readyProfile) => {
    const { unitCount, group } = readyProfile;
    const distribution = read(createDistributionResource(metricKey, group));
    const zip = readZipComparison(readyProfile, metricKey, count, read);
    if (distribution.status !== 'ready') return createMissingRank(distribution.status);
    if (zip.status !== 'ready') return createMissingRank(zip.status);
    return computeSampleRank({
      value: RECORD_BASELINES[metricKey].isPerHome ? count / (unitCount ?? 1) : count,
      sortedValues: distribution.data,
      comparisonSet: describeComparisonGroup(group),
      areaComparison: zip.comparison,
    });
  });
}
