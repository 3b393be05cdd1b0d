import type { CalendarDate } from '../../domain/calendar';
import { formatQuantity, formatShare, joinDetails } from '../../domain/format';
import { combineFreshness } from '../../domain/report/freshness';
import type { Metric } from '../../domain/report/metric';
import type { Freshness, UnavailableStatus } from '../../domain/report/report-model';
import {
  combineScores,
  getSchoolBorough,
  listScores,
  rankSchoolScore,
  sortShares,
  type School,
  type SchoolDirectory,
  type SchoolMeasure,
  type SchoolResult,
} from '../../domain/schools/school';
import { SCHOOL_DIRECTORY_RESOURCE } from '../citywide/school-directory';
import { getAsOf, type ReadResource, type ResourceState } from '../resources/resource';
import { createSchoolZonesResource, type SchoolZones } from './zone-resources';

export type SchoolModel =
  | { status: UnavailableStatus }
  | { status: 'notFound' }
  | {
      status: 'found';
      school: School;
      schoolYear: string;
      resultsAsOf: CalendarDate;
      metrics: Metric[];
      zones: ResourceState<SchoolZones>;
      freshness: Freshness;
    };

const MEASURE_LABELS: Record<SchoolMeasure, string> = {
  reading: 'Reading at grade level',
  math: 'Math at grade level',
  overall: 'Graduate in four years',
};

function createMetrics(result: SchoolResult, { schools, schoolYear }: SchoolDirectory): Metric[] {
  const measures: SchoolMeasure[] = result.level === 'high' ? ['overall'] : ['reading', 'math'];
  return measures.flatMap((measure): Metric[] => {
    const score = result[measure];
    if (score === null) return [];
    const peerScores = listScores(schools, result.level, measure);
    const average = combineScores(peerScores);
    return [
      {
        key: `${result.level}:${measure}`,
        label: MEASURE_LABELS[measure],
        value: Math.round(score.share * 100),
        valueText: formatShare(score.share),
        detail: joinDetails(
          formatQuantity(score.studentCount, 'student'),
          average && `City average ${formatShare(average.share)}`,
        ),
        direction: 'higherBetter',
        isHazard: false,
        rank: rankSchoolScore(score, result.level, sortShares(peerScores)),
        standout: null,
        explanation: {
          period: `School year ${schoolYear}`,
          method: 'The city average covers the students of the listed schools of the same level.',
          sources: ['schoolResults'],
        },
        link: null,
      },
    ];
  });
}

/** A few zoned schools are in neither the results nor the list of locations. */
function createUnlistedSchool(dbn: string): School {
  const unknownFields = { gradeRange: null, address: null, coordinates: null };
  return { dbn, name: `School ${dbn}`, borough: getSchoolBorough(dbn), results: [], ...unknownFields };
}

export function buildSchoolModel(dbn: string, read: ReadResource): SchoolModel {
  const directory = read(SCHOOL_DIRECTORY_RESOURCE);
  const zones = read(createSchoolZonesResource(dbn));
  if (directory.status !== 'ready') return directory;

  const listedSchool = directory.data.schools.find((candidate) => candidate.dbn === dbn);
  if (listedSchool === undefined) {
    if (zones.status !== 'ready') return zones;
    if (zones.data.zones.length === 0) return { status: 'notFound' };
  }
  const school = listedSchool ?? createUnlistedSchool(dbn);

  return {
    status: 'found',
    school,
    schoolYear: directory.data.schoolYear,
    resultsAsOf: getAsOf(directory, 'schoolResults'),
    metrics: school.results.flatMap((result) => createMetrics(result, directory.data)),
    zones,
    freshness: combineFreshness([directory]),
  };
}
