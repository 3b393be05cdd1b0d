import type { TableQueries } from './sql';
import type { Volumes } from './volumes';

/** The elementary districts without zones. */
const CHOICE_DISTRICTS = '[1, 7, 23]';

/** Creates `schools`. School 0 of a ZIP area is its zoned elementary school, and school 3 may share the zone. */
export function buildSchoolsSql({ schoolsPerZip }: Volumes): string {
  return `
    CREATE MACRO draw_district(key, borough_code) AS
      draw_integer(key, 'district', [1, 7, 13, 24, 31][borough_code], [6, 12, 23, 30, 31][borough_code]);

    CREATE TABLE schools AS
    WITH candidates AS (
      SELECT *, row_number() OVER (PARTITION BY zip ORDER BY rank_in_zip > 3,
        draw_uniform(block_id, 'school'), block_id) - 1 AS candidate_index,
        count(*) OVER (PARTITION BY zip) AS candidate_count
      FROM blocks
    ), numbered AS (
      SELECT *, hash(zip, school_index) AS key, draw_district(zip, borough_code) AS district,
        row_number() OVER (PARTITION BY borough_code ORDER BY school_index, zip) AS school_number,
        get_cyclic_item(['Elementary', 'Middle', 'High School', 'Elementary', 'K-8'], school_index)
          AS school_type
      FROM candidates JOIN range(${schoolsPerZip})
        AS indexes (school_index) ON school_index % candidate_count = candidate_index
    )
    SELECT *, printf('%02d%s%03d', district, 'MXKQR'[borough_code], school_number) AS dbn,
      to_title_case(get_locality_name(school_number + 500 * borough_code)) AS locality,
      CASE school_type
        WHEN 'Elementary' THEN printf('P.S. %03d %s', school_number, to_title_case(street))
        WHEN 'Middle' THEN printf('I.S. %03d %s', school_number, locality)
        WHEN 'K-8' THEN printf('P.S./I.S. %03d The %s School', school_number, locality)
        ELSE locality || draw_skewed_item(key, 'theme',
          [' High School', ' Academy of Arts and Letters', ' High School for Law and Public Safety'])
      END AS school_name,
      0.25 + 0.4 * draw_uniform(zip, 'results') + 0.25 * draw_uniform(key, 'results') AS proficiency
    FROM numbered;
  `;
}

export const SCHOOL_QUERIES: TableQueries = {
  // A few schools with results are missing from the older list of locations.
  schoolLocations: `
    SELECT dbn AS system_code, school_name AS location_name,
      CASE school_type WHEN 'Middle' THEN 'Junior High-Intermediate-Middle' WHEN 'High School'
        THEN 'High school' ELSE school_type END AS location_category_description,
      CASE school_type
        WHEN 'Elementary' THEN 'PK,0K,01,02,03,04,05' WHEN 'Middle' THEN '06,07,08'
        WHEN 'K-8' THEN '0K,01,02,03,04,05,06,07,08' ELSE '09,10,11,12'
      END AS grades_final_text,
      house_prefix || (first_house_number + 97) || ' ' || street AS primary_address_line_1,
      'Open' AS status_descriptions, precinct AS police_precinct,
      draw_latitude(key, south) AS latitude, draw_longitude(key, west) AS longitude
    FROM schools WHERE school_index < 4 OR draw_uniform(key, 'listed') < 0.92`,

  // School year 2024 means 2024-25, and is published in April 2026.
  schoolResults: `
    SELECT dbn, school_name, year(get_today() - 100) - year_offset AS school_year,
      if(school_type = 'High School', 'HS', 'EMS') AS report_type, school_type, metric_variable_name,
      if(school_index >= 3 AND draw_uniform(key, 'suppressed') < 0.03, NULL, round(
        if(school_type = 'High School', 0.66 + 0.33 * proficiency, proficiency)
          + 0.08 * (draw_uniform(hash(key, year_offset), metric_variable_name) - 0.5), 3)) AS metric_value,
      draw_integer(key, 'students', 60, 520) AS number_of_students
    FROM (
      SELECT *, unnest(if(school_type = 'High School', ['grad_pct_4_all'],
        ['prof_pct_ela_all', 'prof_pct_mth_all'])) AS metric_variable_name
      FROM schools
    ), (VALUES (2), (3)) AS years (year_offset)`,

  elementaryZones: `
    WITH zones AS (
      SELECT the_geom, zoned.*, partner.dbn AS partner_dbn,
        zoned.district IN ${CHOICE_DISTRICTS} AND zip NOT IN (SELECT zip FROM featured_lots) AS is_choice,
        draw_uniform(zip, 'shared') < 0.08 AS is_shared
      FROM zip_areas JOIN schools AS zoned USING (zip) JOIN schools AS partner USING (zip)
      WHERE zoned.school_index = 0 AND partner.school_index = 3
    )
    SELECT the_geom,
      CASE WHEN is_choice THEN NULL WHEN is_shared
        THEN dbn || draw_item(zip, 'comma', [',', ', ']) || partner_dbn ELSE dbn END AS dbn,
      if(is_choice, 'D' || district, school_number::TEXT) AS label,
      CASE
        WHEN is_choice THEN 'District ' || district || ' is a choice district with no zoned schools'
        WHEN is_shared THEN 'Grades K-2 are zoned to ' || zones.dbn || '; grades 3-5 are zoned to '
          || partner_dbn
      END AS remarks,
      district AS zoned_dist
    FROM zones
    UNION ALL BY NAME
    SELECT the_geom, 'park' AS remarks FROM zip_areas WHERE population = 0`,

  middleZones: `
    SELECT the_geom, dbn, coalesce(school_number::TEXT,
      'D' || draw_district(precinct, precincts.borough_code)) AS label,
      if(dbn IS NULL, 'No zoned school; students apply to the middle schools of their district', NULL)
        AS remarks,
      coalesce(district, draw_district(precinct, precincts.borough_code)) AS zoned_dist
    FROM precincts LEFT JOIN (
      SELECT DISTINCT ON (precinct) * FROM schools
      WHERE school_type = 'Middle' AND draw_uniform(precinct, 'middle') < 0.7 ORDER BY precinct, dbn
    ) USING (precinct)`,

  highZones: `
    SELECT the_geom, dbn, dbn AS label, if(dbn IS NULL, 'Citywide High School Choice', NULL) AS remarks,
      district AS zoned_dist, coalesce(upper(school_name), 'Citywide High School Choice') AS sch_name
    FROM precincts LEFT JOIN (
      SELECT DISTINCT ON (precinct) * FROM schools
      WHERE school_type = 'High School' AND borough_code > 1 AND draw_uniform(precinct, 'high') < 0.35
        ORDER BY precinct, dbn
    ) USING (precinct)`,
};
