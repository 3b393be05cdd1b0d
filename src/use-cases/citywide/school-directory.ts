import { group, rollup } from 'd3-array';

import { fetchSchoolLocations, type SchoolLocation } from '../../api/datasets/school-locations';
import {
  fetchLatestSchoolYear,
  fetchSchoolResults,
  type SchoolResultRow,
} from '../../api/datasets/school-results';
import type { PortalClient } from '../../api/portal-client';
import { mapInSlices } from '../../domain/collections';
import {
  formatSchoolName,
  formatSchoolYear,
  getSchoolBorough,
  listScores,
  sortShares,
  type School,
  type SchoolDirectory,
  type SchoolLevel,
} from '../../domain/schools/school';
import { formatStreetAddress } from '../../domain/text/text-case';
import type { Resource } from '../resources/resource';

export interface RankedSchoolDirectory extends SchoolDirectory {
  /** The overall share of every school of each level, in ascending order. */
  sortedSharesByLevel: Record<SchoolLevel, number[]>;
}

async function fetchLatestResults(portal: PortalClient) {
  const startYear = await fetchLatestSchoolYear(portal);
  return { schoolYear: formatSchoolYear(startYear), rows: await fetchSchoolResults(portal, startYear) };
}

function createSchool(
  dbn: string,
  resultRows: readonly SchoolResultRow[],
  location: SchoolLocation | undefined,
): School {
  return {
    dbn,
    // The results are five years newer than the locations, and names change.
    name: formatSchoolName(resultRows[0]?.name ?? location?.name ?? `School ${dbn}`),
    borough: getSchoolBorough(dbn),
    gradeRange: location?.gradeRange ?? null,
    address: location?.address ? formatStreetAddress(location.address) : null,
    coordinates: location?.coordinates ?? null,
    results: resultRows
      .flatMap((row) => row.result ?? [])
      .sort((first, second) => Number(first.level === 'high') - Number(second.level === 'high')),
  };
}

/** Every public and charter school that has results or a location, ordered by DBN. */
export const SCHOOL_DIRECTORY_RESOURCE: Resource<RankedSchoolDirectory> = {
  key: 'school-directory',
  version: 1,
  scope: 'citywide',
  async fetch({ portal }) {
    const [{ schoolYear, rows }, locations] = await Promise.all([
      fetchLatestResults(portal),
      fetchSchoolLocations(portal),
    ]);
    const resultRowsByDbn = group(rows, (row) => row.dbn);
    const locationByDbn = rollup(
      locations,
      (candidates) => candidates.find((location) => location.coordinates !== null) ?? candidates[0],
      (location) => location.dbn,
    );
    const dbns = [...new Set([...resultRowsByDbn.keys(), ...locationByDbn.keys()])].sort();
    const schools = await mapInSlices(dbns, (dbn) =>
      createSchool(dbn, resultRowsByDbn.get(dbn) ?? [], locationByDbn.get(dbn)),
    );
    const sortLevelShares = (level: SchoolLevel) => sortShares(listScores(schools, level, 'overall'));
    return {
      schoolYear,
      schools,
      sortedSharesByLevel: {
        elementary: sortLevelShares('elementary'),
        middle: sortLevelShares('middle'),
        k8: sortLevelShares('k8'),
        high: sortLevelShares('high'),
      },
    };
  },
};
