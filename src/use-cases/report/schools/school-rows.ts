import type { ZoneLookup } from '../../../api/datasets/school-zones';
import { formatDistance, formatShare, joinDetails } from '../../../domain/format';
import { getSchoolPath } from '../../../domain/links';
import type { WithDistance } from '../../../domain/geo/nearest';
import { createFactRow } from '../../../domain/report/fact-row';
import { createMetricRow } from '../../../domain/report/metric';
import type { ReportRow } from '../../../domain/report/report-model';
import {
  rankSchoolScore,
  SCHOOL_LEVEL_NAMES,
  SCHOOL_ZONE_EDITION,
  type School,
  type SchoolResult,
  type ZoneLevel,
} from '../../../domain/schools/school';
import type { RankedSchoolDirectory } from '../../citywide/school-directory';

const RESULT_METRICS: Record<ZoneLevel, { key: string; label: string }> = {
  elementary: { key: 'elementarySchoolResults', label: 'Elementary test results' },
  middle: { key: 'middleSchoolResults', label: 'Middle school test results' },
  high: { key: 'highSchoolResults', label: 'High school graduation' },
};

export function getZoneSubject(level: ZoneLevel) {
  return { key: `${level}Zone`, label: `Zoned ${SCHOOL_LEVEL_NAMES[level]}` };
}

function rankResult({ overall, level }: SchoolResult, directory: RankedSchoolDirectory) {
  return rankSchoolScore(overall, level, directory.sortedSharesByLevel[level]);
}

/** Returns "64% at grade level" or "91% graduate on time". */
function describeResult({ overall, level }: SchoolResult): string {
  return `${formatShare(overall.share)} ${level === 'high' ? 'graduate on time' : 'at grade level'}`;
}

export function describeRankedResult(result: SchoolResult, directory: RankedSchoolDirectory): string {
  return joinDetails(describeResult(result), rankResult(result, directory).sentence);
}

/** Returns "At grade level: reading 39%, math 37%" or "Graduate within four years". */
function describeMeasure({ level, reading, math }: SchoolResult): string {
  if (level === 'high') return 'Graduate within four years';
  const subjects = [
    reading && `reading ${formatShare(reading.share)}`,
    math && `math ${formatShare(math.share)}`,
  ];
  return `At grade level: ${subjects.filter(Boolean).join(', ')}`;
}

function createResultRow(
  zoneLevel: ZoneLevel,
  school: School,
  result: SchoolResult,
  directory: RankedSchoolDirectory,
) {
  const { overall } = result;
  const isGraduation = result.level === 'high';
  return createMetricRow({
    ...RESULT_METRICS[zoneLevel],
    value: Math.round(overall.share * 100),
    valueText: formatShare(overall.share),
    detail: joinDetails(describeMeasure(result), directory.schoolYear),
    direction: 'higherBetter',
    isHazard: false,
    rank: rankResult(result, directory),
    standout: {
      topic: 'schools',
      rule: 'rate',
      headline: `${formatShare(overall.share)} of students ${isGraduation ? 'graduate on time' : 'test at grade level'} at the zoned ${SCHOOL_LEVEL_NAMES[zoneLevel]}`,
      badgeText: formatShare(overall.share),
      canBeFavorable: true,
    },
    explanation: {
      period: `School year ${directory.schoolYear}`,
      method: `${isGraduation ? 'The share of students who graduate within four years.' : 'The share of state reading and math tests passed at level 3 or 4.'} Results reflect who attends a school as well as how it teaches.`,
      sources: ['schoolResults'],
    },
    link: { label: `See ${school.name}`, href: getSchoolPath(school.dbn) },
  });
}

interface ZoneRowsInput {
  level: ZoneLevel;
  zone: ZoneLookup;
  /** Null until the directory has loaded. */
  directory: RankedSchoolDirectory | null;
  /** The DBNs whose results an earlier row shows. A K-8 school can be zoned for two levels. */
  shownDbns: readonly string[];
}

export function createZoneRows({ level, zone, directory, shownDbns }: ZoneRowsInput): ReportRow[] {
  const subject = getZoneSubject(level);
  const fact = { kind: 'fact', icon: 'school', valueText: null, href: null } as const;
  if (zone.status === 'withdrawn') {
    const detail = `The city no longer publishes its ${SCHOOL_ZONE_EDITION} zone map`;
    return [{ ...fact, ...subject, detail, valueText: 'Unknown' }];
  }
  const remarks = zone.remarks.join(' ') || null;
  if (zone.dbns.length === 0) {
    return [{ ...fact, key: subject.key, label: `No zoned ${SCHOOL_LEVEL_NAMES[level]}`, detail: remarks }];
  }

  const isShared = zone.dbns.length > 1;
  const rows = zone.dbns.flatMap((dbn): ReportRow[] => {
    const school = directory?.schools.find((candidate) => candidate.dbn === dbn);
    const result = school?.results.find((candidate) => (candidate.level === 'high') === (level === 'high'));
    const row = {
      ...fact,
      key: `${subject.key}:${dbn}`,
      label: school?.name ?? `School ${dbn}`,
      href: getSchoolPath(dbn),
    };
    if (directory === null) return [{ ...row, detail: subject.label }];
    if (school === undefined || result === undefined) {
      return [{ ...row, detail: joinDetails(subject.label, 'No published results') }];
    }
    // No single school of a shared zone stands for the address, so none of them becomes its metric.
    if (isShared || shownDbns.includes(dbn)) {
      return [{ ...row, detail: joinDetails(subject.label, describeRankedResult(result, directory)) }];
    }
    return [{ ...row, detail: subject.label }, createResultRow(level, school, result, directory)];
  });
  return remarks === null ? rows : [...rows, { kind: 'note', key: `${subject.key}Remarks`, text: remarks }];
}

/** `isZoned` omits the result, which the school's zone row already shows. */
export function createNearbySchoolRow(
  school: WithDistance<School>,
  directory: RankedSchoolDirectory,
  isZoned: boolean,
): ReportRow {
  const [result] = school.results;
  return createFactRow(`nearbySchool:${school.dbn}`, school.name, {
    detail: joinDetails(
      formatDistance(school.distanceMeters),
      isZoned ? 'Zoned, see above' : result && describeRankedResult(result, directory),
    ),
    href: getSchoolPath(school.dbn),
  });
}
