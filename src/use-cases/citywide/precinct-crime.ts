import { groups, max } from 'd3-array';

import { fetchComplaintGroups, fetchLatestComplaintDate } from '../../api/datasets/complaints';
import {
  computePrecinctRate,
  findMissingRange,
  splitCrimePeriod,
  sumComplaints,
  type CrimeCounts,
  type CrimePeriod,
} from '../../domain/surroundings/crime';
import { createYearEndingOn } from '../../domain/reporting-period';
import type { Resource } from '../resources/resource';

export interface PrecinctCrime extends CrimeCounts {
  precinct: number;
  /** Major felonies per 1,000 residents. Null for precinct 22, which has no residents. */
  majorFelonyRate: number | null;
}

export interface CityCrime {
  /** `splitCrimePeriod(period.endDate)` gives the range of each table. */
  period: CrimePeriod;
  /** The precincts that have at least one complaint. */
  precincts: PrecinctCrime[];
}

/** The complaints of every precinct in the 12 months that end at the newest record. */
export const PRECINCT_CRIME_RESOURCE: Resource<CityCrime> = {
  key: 'precinct-crime',
  version: 1,
  scope: 'citywide',
  async fetch({ portal, today }) {
    const latestDate = await fetchLatestComplaintDate(portal, today);
    const { current, historic } = splitCrimePeriod(latestDate);
    const [currentGroups, historicGroups] = await Promise.all([
      fetchComplaintGroups(portal, 'current', current),
      historic === null ? [] : fetchComplaintGroups(portal, 'historic', historic),
    ]);
    const latestHistoricDate = max(historicGroups, (group) => group.latestDate) ?? null;
    const groupsByPrecinct = groups([...currentGroups, ...historicGroups], (group) => group.precinct);
    return {
      period: {
        ...createYearEndingOn(latestDate),
        missingRange: historic && findMissingRange(historic, latestHistoricDate),
      },
      precincts: groupsByPrecinct.flatMap(([precinct, precinctGroups]) => {
        if (precinct === null) return [];
        const counts = sumComplaints(precinctGroups);
        return [
          { ...counts, precinct, majorFelonyRate: computePrecinctRate(precinct, counts.majorFelonyCount) },
        ];
      }),
    };
  },
};
