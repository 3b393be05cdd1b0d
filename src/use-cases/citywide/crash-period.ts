import { fetchLatestCrashDate } from '../../api/datasets/crashes';
import { createYearEndingOn, type DateRange } from '../../domain/reporting-period';
import type { Resource } from '../resources/resource';

/** The 12 months that end at the newest crash. Publication has stopped for months before. */
export const CRASH_PERIOD_RESOURCE: Resource<DateRange> = {
  key: 'crash-period',
  version: 1,
  scope: 'citywide',
  fetch: async ({ portal, today }) => createYearEndingOn(await fetchLatestCrashDate(portal, today)),
};
