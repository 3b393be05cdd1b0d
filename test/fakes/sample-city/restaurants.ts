import { toSqlList, type TableQueries } from './sql';
import type { Volumes } from './volumes';

const CUISINES = toSqlList([
  'American',
  'Chinese',
  'Coffee/Tea',
  'Pizza',
  'Mexican',
  'Caribbean',
  'Bakery Products/Desserts',
  'Japanese',
  'Italian',
  'Indian',
  'Thai',
]);
/** In the order of `CUISINES`. */
const NAME_SUFFIXES = toSqlList([
  'DINER',
  'DUMPLING HOUSE',
  'COFFEE',
  'PIZZA',
  'TAQUERIA',
  'JERK KITCHEN',
  'BAKERY',
  'SUSHI & RAMEN',
  'TRATTORIA',
  'CURRY HOUSE',
  'THAI KITCHEN',
]);

/** Codes that start with 02 to 06 are critical. */
const FINDINGS = {
  '10F': 'A surface that does not touch food is made of unsuitable material or cannot be cleaned.',
  '02G': 'Cold food was held above 41 °F.',
  '08A': 'Conditions in the establishment attract rodents, insects or other pests.',
  '06D': 'A food contact surface was not washed, rinsed and sanitized after use.',
  '10B': 'Drainage or backflow prevention is missing or not working.',
  '04L': 'Evidence of mice in food or non-food areas.',
  '02B': 'Hot food was held below 140 °F.',
};

export function buildRestaurantQueries({ restaurantCount, lotCount }: Volumes): TableQueries {
  return {
    restaurantInspections: `
      WITH premises AS (
        SELECT bbl, borough_code, house_number, street, zip, latitude, longitude, is_on_featured_block,
          unnest(range(if(is_on_featured_block AND lot BETWEEN 2 AND 8, 2,
            draw_count(bbl, 'restaurants',
              if(featured_name IS NULL, activity * ${restaurantCount / lotCount}, 0))))) AS premises_index
        FROM lots
      ), restaurants AS (
        SELECT *, 60000000 + row_number() OVER (ORDER BY bbl, premises_index) AS camis,
          draw_integer(camis, 'cuisine', 1, len(${CUISINES})) AS cuisine_index,
          CASE draw_integer(camis, 'style', 1, 3)
            WHEN 1 THEN get_first_name(draw_integer(camis, 'name', 0, 999)) || '''S'
            WHEN 2 THEN get_locality_name(draw_integer(camis, 'name', 0, 9999))
            ELSE draw_item(camis, 'adjective', ['GOLDEN ', 'LITTLE ', 'BLUE ', 'LUCKY ', 'THE '])
              || get_plant_name(draw_integer(camis, 'name', 0, 999))
          END || ' ' || ${NAME_SUFFIXES}[cuisine_index] AS dba,
          is_on_featured_block OR draw_uniform(camis, 'position') < 0.98 AS has_position,
          if(is_on_featured_block OR draw_uniform(camis, 'new') < 0.9, draw_integer(camis, 'cycles', 1, 3),
            0) AS cycle_count
        FROM premises
      ), cycles AS (
        -- Cycle 0 is the newest. A first inspection is graded only when it earns an A.
        SELECT *, hash(camis, cycle_index) AS key,
          draw_past_date(camis, 'inspected', 45, 380) - 390 * cycle_index::INTEGER AS started_on,
          draw_uniform(key, 'passed') < 0.45 + 0.35 * draw_uniform(zip, 'hygiene') AS is_passed,
          cycle_index = 0 AND NOT is_on_featured_block AND draw_uniform(key, 'waiting') < 0.12
            AS is_awaiting_reinspection
        FROM (SELECT *, unnest(range(cycle_count)) AS cycle_index FROM restaurants)
      ), inspections AS (
        SELECT camis, key, started_on AS inspection_date,
        'Cycle Inspection / Initial Inspection' AS inspection_type,
          if(is_passed, draw_integer(key, 'score', 0, 13), draw_integer(key, 'score', 14, 45)) AS score,
          CASE WHEN is_passed THEN 'A' WHEN is_awaiting_reinspection AND cycle_count = 1 THEN 'N' END AS grade
        FROM cycles
        UNION ALL
        SELECT camis, hash(key), started_on + draw_integer(key, 'delay', 20, 42),
        'Cycle Inspection / Re-inspection',
          5 + floor(pow(draw_uniform(key, 'rescore'), 2.5) * 32) AS score,
          CASE
            WHEN score <= 13 THEN 'A'
            WHEN cycle_index = 0 AND draw_uniform(key, 'appeal') < 0.25
              THEN draw_skewed_item(key, 'pending', ['Z', 'Z', 'P'])
            WHEN score <= 27 THEN 'B'
            ELSE 'C'
          END
        FROM cycles WHERE NOT is_passed AND NOT is_awaiting_reinspection
      ), findings AS (
        SELECT *, draw_integer(key, 'finding', 0, 6) + unnest(range(1 + score::INTEGER // 8))
          AS finding_index FROM inspections
      )
      SELECT camis, dba, get_borough_name(borough_code) AS boro, house_number AS building, street,
      zip AS zipcode,
        if(score IS NULL, NULL, ${CUISINES}[cuisine_index]) AS cuisine_description,
        coalesce(inspection_date, DATE '1900-01-01') AS inspection_date, inspection_type,
        CASE
          WHEN score = 0 THEN 'No violations were recorded at the time of this inspection.'
          WHEN grade = 'P' THEN 'Establishment re-opened by DOHMH.'
          WHEN score > 0 THEN 'Violations were cited in the following area(s).'
        END AS action,
        if(score > 0, get_cyclic_item(${toSqlList(Object.keys(FINDINGS))}, finding_index), NULL)
          AS violation_code,
        if(score > 0, get_cyclic_item(${toSqlList(Object.values(FINDINGS))}, finding_index), NULL)
          AS violation_description,
        CASE WHEN violation_code IS NULL THEN 'Not Applicable' WHEN violation_code < '07'
          THEN 'Critical' ELSE 'Not Critical' END AS critical_flag,
        score, grade, if(grade <> 'N', inspection_date, NULL) AS grade_date,
        get_today() - 1 + INTERVAL 6 HOUR AS record_date,
        if(has_position, latitude, draw_item(camis, 'missing', [0, NULL])) AS latitude,
        if(has_position, longitude, draw_item(camis, 'missing', [0, NULL])) AS longitude, bbl
      FROM restaurants LEFT JOIN findings USING (camis)`,
  };
}
