import { z } from 'zod';

import { combineScores, parseDbn, type SchoolResult, type Score } from '../../domain/schools/school';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { soql } from '../soql';
import { numberColumn, optionalNumberColumn, optionalTextColumn } from './column-schemas';

// One row per school, year, report type and metric.
const DATASET: Dataset = { id: 'dnpx-dfnc', source: 'schoolResults', portal: 'cityPortal' };

const METRIC_NAMES = { reading: 'prof_pct_ela_all', math: 'prof_pct_mth_all', graduation: 'grad_pct_4_all' };

const LEVEL_BY_SCHOOL_TYPE = {
  Elementary: 'elementary',
  Middle: 'middle',
  'K-8': 'k8',
  'High School': 'high',
} as const;

const schoolTypeSchema = z.enum(['Elementary', 'Middle', 'K-8', 'High School']);

export interface SchoolResultRow {
  dbn: string;
  name: string | null;
  /** Null when the city suppressed every figure. */
  result: SchoolResult | null;
}

function createScore(share: number | null, studentCount: number | null): Score | null {
  return share === null || share < 0 || share > 1 || !studentCount ? null : { share, studentCount };
}

const resultRowSchema = z
  .object({
    dbn: z.string().transform(parseDbn).pipe(z.string()),
    school_name: optionalTextColumn,
    school_type: schoolTypeSchema,
    reading: optionalNumberColumn,
    reading_n: optionalNumberColumn,
    math: optionalNumberColumn,
    math_n: optionalNumberColumn,
    graduation: optionalNumberColumn,
    graduation_n: optionalNumberColumn,
  })
  .transform((row): SchoolResultRow => {
    const level = LEVEL_BY_SCHOOL_TYPE[row.school_type];
    const reading = createScore(row.reading, row.reading_n);
    const math = createScore(row.math, row.math_n);
    const overall =
      level === 'high' ? createScore(row.graduation, row.graduation_n) : combineScores([reading, math]);
    return { dbn: row.dbn, name: row.school_name, result: overall && { level, reading, math, overall } };
  });

/** Fetches the first calendar year of the newest school year that has test results. */
export async function fetchLatestSchoolYear(portal: PortalClient): Promise<number> {
  const query = {
    select: ['max(school_year) AS latest_year'],
    where: soql`metric_variable_name = ${METRIC_NAMES.reading} AND metric_value IS NOT NULL`,
    limit: 1,
  };
  const [row] = await portal.fetchRows(DATASET, query, z.object({ latest_year: numberColumn }));
  if (row === undefined) throw new RequestError('malformed', `Dataset ${DATASET.id} has no test result`);
  return row.latest_year;
}

/** Fetches one row per school and level. */
export function fetchSchoolResults(portal: PortalClient, schoolYear: number): Promise<SchoolResultRow[]> {
  const group = ['dbn', 'school_name', 'school_type'];
  const metricColumns = Object.entries(METRIC_NAMES).flatMap(([alias, metricName]) => [
    `max(case(metric_variable_name = '${metricName}', metric_value)) AS ${alias}`,
    `max(case(metric_variable_name = '${metricName}', number_of_students)) AS ${alias}_n`,
  ]);
  const where = soql`school_year = ${schoolYear} AND report_type IN ('EMS', 'HS')
    AND school_type IN ${schoolTypeSchema.options} AND metric_variable_name IN ${Object.values(METRIC_NAMES)}`;
  return portal.fetchAllRows(
    DATASET,
    { select: [...group, ...metricColumns], where, group, order: group },
    resultRowSchema,
  );
}
