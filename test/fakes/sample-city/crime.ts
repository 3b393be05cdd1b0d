import type { TableQueries } from './sql';

/** Offense code, level and yearly complaints citywide. Codes 101 to 110 are the seven major felonies. */
const OFFENSES = `(VALUES
  (101, 'FELONY', 300), (104, 'FELONY', 2000), (105, 'FELONY', 14500), (106, 'FELONY', 29000),
  (107, 'FELONY', 12000), (109, 'FELONY', 45000), (110, 'FELONY', 13000), (121, 'FELONY', 30000),
  (126, 'FELONY', 42000), (341, 'MISDEMEANOR', 110000), (344, 'MISDEMEANOR', 75000),
  (351, 'MISDEMEANOR', 60000), (348, 'MISDEMEANOR', 57000), (578, 'VIOLATION', 90000)
) AS offenses (ky_cd, law_cat_cd, yearly_count)`;

/** A little over a year, so that a query with the wrong period gets the wrong count. */
const PERIOD_DAYS = 385;

/** A quarter is published about five weeks after it ends. */
const LATEST_DATE = `(date_trunc('quarter', get_today() - 35)::DATE - 1)`;

function buildComplaintsSql(yearOperator: '=' | '<'): string {
  return `
    WITH weighted AS (
      SELECT *, pow(precinct_resident_count, 0.6) * pow(greatest(zip_resident_count, 100), 0.4)
        * (0.6 + 0.8 * draw_uniform(precinct, 'crime')) * [1.4, 1.5, 0.95, 0.8, 0.55][borough_code] AS weight
      FROM sites
    ), complaints AS (
      SELECT site_id, precinct, south, west, ky_cd, law_cat_cd,
        unnest(range(draw_count(hash(site_id, ky_cd), 'complaints',
          yearly_count * ${PERIOD_DAYS} / 365 * weight / total_weight))) AS row_index
      FROM weighted, (SELECT round(sum(weight)) AS total_weight FROM weighted), ${OFFENSES}
    )
    SELECT ${LATEST_DATE} - draw_integer(hash(site_id, ky_cd, row_index), 'reported', 0, ${PERIOD_DAYS - 1})
      AS rpt_dt,
      precinct AS addr_pct_cd, law_cat_cd, ky_cd,
      -- Like the police, report a few fixed positions on each block.
      draw_latitude(hash(site_id, row_index % 4), south) AS latitude,
      draw_longitude(hash(site_id, row_index % 4), west) AS longitude
    FROM complaints WHERE year(rpt_dt) ${yearOperator} year(${LATEST_DATE})`;
}

export const CRIME_QUERIES: TableQueries = {
  currentComplaints: buildComplaintsSql('='),
  historicComplaints: buildComplaintsSql('<'),
};
