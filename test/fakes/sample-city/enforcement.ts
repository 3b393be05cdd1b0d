import { SHORT_STREET_NAME_COUNT } from './names';
import type { TableQueries } from './sql';
import type { Volumes } from './volumes';

/** Five years, less a margin, so that a lot's counted records stay inside the report's period. */
const PERIOD_DAYS = 1800;

/** Selects one row per record: those of each lot, one older record at some lots, and those without a BBL. */
function buildRecordsSql(countColumn: string, yearlyUnmatchedCount: number, lagDays: number): string {
  return `
    SELECT *, hash(coalesce(bbl, zip::BIGINT), row_index, '${countColumn}') AS key,
      row_number() OVER (ORDER BY bbl, zip, row_index) AS record_number,
      if(row_index >= ${countColumn}, draw_past_date(key, 'date', 1900, 3200),
        draw_past_date(key, 'date', ${lagDays}, ${PERIOD_DAYS})) AS record_date
    FROM (
      SELECT bbl, bin, zip, borough_code, house_number || ' ' || street AS address, unit_count, owner_name,
        featured_name, ${countColumn}, unnest(range(${countColumn} + ${countColumn} // 3)) AS row_index
      FROM lots_with_owners WHERE ${countColumn} > 0
      UNION ALL BY NAME
      SELECT zip, borough_code, 20 AS unit_count,
        unnest(range(round(5 * ${yearlyUnmatchedCount} * (0.4 + 0.6 * relative_violation_rate)
          * population / get_city_population())::INTEGER)) AS row_index
      FROM zip_areas
    )`;
}

export function buildEnforcementQueries(volumes: Volumes): TableQueries {
  return {
    litigations: `
      WITH cases AS (
        SELECT *,
          if(featured_name IS NULL, bbl IS NOT NULL AND draw_uniform(key, 'finding') < 0.003,
            featured_name = 'harassment' AND row_index = 0) AS has_finding,
          CASE
            WHEN has_finding THEN 'Tenant Action/Harrassment'
            WHEN featured_name IS NULL AND draw_uniform(key, 'certificate') < 0.02 THEN 'CONH'
            ELSE draw_skewed_item(key, 'type',
              ['Tenant Action', 'Heat and Hot Water', 'Tenant Action/Harrassment',
              'Access Warrant - Non-Lead', 'Comprehensive'])
          END AS case_type,
          if(has_finding, least(record_date, get_today() - 400), record_date) AS opened_on
        FROM (${buildRecordsSql('case_count', volumes.yearlyUnmatchedCaseCount, 35)})
      )
      SELECT 1000000 + record_number AS litigationid, get_building_id(bin) AS buildingid, zip,
      case_type AS casetype,
        opened_on AS caseopendate,
        CASE
          WHEN case_type = 'CONH' THEN 'GRANTED - ' || strftime(opened_on + 30, '%m/%d/%Y')
          WHEN opened_on > get_today() - 300 THEN 'PENDING'
          ELSE 'CLOSED'
        END AS casestatus,
        if(has_finding OR (casestatus = 'CLOSED' AND draw_uniform(key, 'judgement') < 0.1), 'YES', 'NO')
          AS casejudgement,
        CASE
          WHEN has_finding THEN draw_skewed_item(key, 'outcome', ['After Inquest', 'After Trial'])
          WHEN case_type = 'Tenant Action/Harrassment' AND casestatus = 'CLOSED'
            AND draw_uniform(key, 'outcome') < 0.4 THEN 'No Harassment'
        END AS findingofharassment,
        if(has_finding, strftime(opened_on + 240, '%m/%d/%Y 00:00:00'), NULL) AS findingdate,
        if(has_finding, 1000 * draw_integer(key, 'penalty', 2, 10), NULL) AS penalty,
        owner_name AS respondent, bin, bbl
      FROM cases`,

    // The dataset has no row id and repeats some rows exactly.
    evictions: `
      SELECT * EXCLUDE (copy_index) FROM (
        SELECT record_date AS executed_date,
          if(featured_name IS NULL AND draw_uniform(key, 'use') < 0.08, 'Commercial', 'Residential')
            AS residential_commercial_ind,
          (300000 + record_number) || strftime(record_date - 200, '/%y') AS court_index_number,
          printf('%06d', record_number) AS docket_number, upper(get_borough_name(borough_code)) AS borough,
          coalesce(address, draw_integer(key, 'house', 2000, 2999) || ' '
            || get_street_name(record_number % ${SHORT_STREET_NAME_COUNT})) AS eviction_address,
          draw_apartment(key, unit_count) AS eviction_apt_num, zip AS eviction_zip,
          to_title_case(get_last_name(draw_integer(key, 'marshal', 0, 20))) AS marshal_last_name, bin, bbl,
          unnest(range(if(featured_name IS NULL AND draw_uniform(key, 'repeat') < 0.02, 2, 1))) AS copy_index
        FROM (${buildRecordsSql('eviction_count', volumes.yearlyUnmatchedEvictionCount, 14)})
      )`,

    // A filing period runs from November 1 to October 31, and is published the next year.
    bedbugFilings: `
      SELECT get_building_id(bin) AS building_id, unit_count AS of_dwelling_units,
        if(bedbug_count > 0 OR draw_uniform(hash(bbl, end_year), 'infested') < severity * 0.08,
          draw_integer(hash(bbl, end_year), 'homes', 1, ceil(unit_count / 8)), 0)
            AS infested_dwelling_unit_count,
        ceil(infested_dwelling_unit_count * 0.7) AS eradicated_unit_count,
        infested_dwelling_unit_count // 4 AS re_infested_dwelling_unit,
        make_date(end_year, 12, draw_integer(bbl, 'filed', 1, 31)) AS filing_date,
        make_date(end_year - 1, 11, 1) AS filing_period_start_date,
        make_date(end_year, 10, 31) AS filling_period_end_date, bin, bbl
      FROM lots_with_owners, (SELECT year(get_today() - 45) - unnest([1, 2, 3, 4]) AS end_year)
      WHERE registration_id IS NOT NULL AND unit_count >= 3 AND year_built < end_year`,

    rodentInspections: `
      SELECT 'PC' || (20000000 + row_number() OVER (ORDER BY bbl, row_index)) AS job_id,
        draw_past_date(hash(bbl, row_index), 'inspected', 3, 1000) + INTERVAL 10 HOUR AS inspection_date,
        CASE
          WHEN draw_uniform(hash(bbl, row_index), 'rats') > pow(severity, 3) * 0.9 THEN 'Passed'
          ELSE draw_skewed_item(hash(bbl, row_index), 'result',
            ['Failed for Rat Activity', 'Bait applied', 'Failed for Rat Activity and Other Reason',
            'Failed for Other Reason'])
        END AS result,
        CASE WHEN result = 'Bait applied' THEN 'Treatments' WHEN row_index = 0
          THEN 'Initial' ELSE 'Compliance' END AS inspection_type,
        zip AS zip_code, bbl
      FROM (
        SELECT *, unnest(range(draw_count(bbl, 'inspections',
          if(unit_count >= 3, 0.3 + 4 * pow(severity, 3), 0.1)))) AS row_index
        FROM lots WHERE featured_name IS DISTINCT FROM 'newBuilding'
      )`,

    vacateOrders: `
      SELECT get_building_id(bin) AS building_id, bin - 500000 AS vacate_order_number,
        if(featured_name = 'vacated', 'Fire Damage',
          draw_item(bbl, 'reason', ['Fire Damage', 'Illegal Occupancy', 'Habitability']))
          AS primary_vacate_reason,
        if(featured_name = 'vacated' OR draw_uniform(bbl, 'extent') < 0.2, 'Entire Building', 'Partial')
          AS vacate_type,
        if(featured_name = 'vacated', get_today() - 75, draw_past_date(bbl, 'vacated', 200, 3000))
          AS vacate_effective_date,
        if(featured_name IS NULL AND draw_uniform(bbl, 'rescinded') < 0.6, vacate_effective_date + 180, NULL)
          AS actual_rescind_date,
        if(vacate_type = 'Partial', 1, unit_count) AS number_of_vacated_units, bin, bbl
      FROM lots
      WHERE if(featured_name IS NULL, open_count > 2 AND draw_uniform(bbl, 'vacate') < 0.05,
        featured_name = 'vacated')`,

    alternativeEnforcement: `
      SELECT get_building_id(bin) AS building_id,
        if(featured_name = 'harassment' OR draw_uniform(bbl, 'active') < 0.2, 'AEP Active', 'AEP Discharged')
          AS current_status,
        make_date(year(get_today()) - if(current_status = 'AEP Active', 1,
          draw_integer(bbl, 'round', 3, 12)), 1, 31) AS aep_start_date,
        if(current_status = 'AEP Active', NULL, aep_start_date + draw_integer(bbl, 'discharge', 120, 600))
          AS discharge_date, bin, bbl
      FROM lots
      WHERE if(featured_name IS NULL,
        unit_count >= 3 AND severity > 0.95 AND draw_uniform(bbl, 'program') < 0.5,
        featured_name = 'harassment')`,
  };
}
