import type { TableQueries } from './sql';
import type { Volumes } from './volumes';

const CRASH_PERIOD_DAYS = 400;
const ROUTES_BY_BOROUGH = `[
  ['1', '6', 'A C E', '2 3', 'N Q R W', 'B D F M', '4 5 6', 'L'], ['2 5', '4', '6', 'B D', '1'],
  ['B Q', '2 5', 'F G', 'L', 'A C', 'J Z', 'R', 'D N'], ['7', 'E F', 'N W', 'M R', 'J Z', 'A'], ['SIR']
]`;

function buildPermitsSql({ lotCount, shedCount, constructionSiteCount }: Volumes): string {
  return `
    WITH jobs AS (
      SELECT *, 'Sidewalk Shed' AS work_type FROM lots
      WHERE draw_uniform(bbl, 'shed') < activity * ${shedCount / lotCount}
        OR (is_on_featured_block AND lot = 3)
      UNION ALL
      SELECT *, draw_skewed_item(bbl, 'work',
        ['General Construction', 'General Construction', 'Structural', 'Foundation', 'Earth Work',
        'Full Demolition']) FROM lots
      WHERE draw_uniform(bbl, 'construction') < activity * ${constructionSiteCount / lotCount}
      UNION ALL
      SELECT *, draw_item(bbl, 'trade', ['Plumbing', 'Mechanical Systems', 'Solar']) FROM lots
      WHERE draw_uniform(bbl, 'installation') < ${constructionSiteCount / lotCount}
    )
    -- A renewal adds a row, and the expired permit keeps its status.
    SELECT bin, bbl, house_number AS house_no, street AS street_name, zip AS zip_code, latitude, longitude,
    work_type,
      if(renewal_age = 2, 'Signed-off', 'Permit Issued') AS permit_status,
      draw_past_date(hash(bbl, work_type), 'issued', 2, 330) - 365 * renewal_age::INTEGER AS issued_date,
      issued_date + 365 AS expired_date,
      if(work_type = 'Sidewalk Shed', 'INSTALL HEAVY DUTY SIDEWALK SHED DURING FACADE REPAIRS.',
        upper(work_type) || ' WORK AS SHOWN ON THE FILED PLANS.') AS job_description
    FROM (SELECT *, unnest(range(draw_integer(bbl, 'renewals', 1, 3))) AS renewal_age FROM jobs)`;
}

export function buildStreetQueries(volumes: Volumes): TableQueries {
  const crashCount = (volumes.yearlyCrashCount * CRASH_PERIOD_DAYS) / 365;
  return {
    permits: buildPermitsSql(volumes),

    crashes: `
      WITH crashes AS (
        SELECT *, hash(block_id, row_index) AS key, draw_uniform(key, 'position') < 0.93 AS has_position
        FROM (
          SELECT *, unnest(range(draw_count(block_id, 'crashes',
            ${crashCount} / (SELECT count(*) FROM blocks) * activity
              * (0.4 + 1.2 * draw_uniform(block_id, 'traffic'))))) AS row_index
          FROM blocks
        )
      )
      SELECT 6000000 + row_number() OVER (ORDER BY block_id, row_index) AS collision_id,
        draw_past_date(key, 'crashed', 3, ${CRASH_PERIOD_DAYS + 2}) AS crash_date,
        if(has_position, draw_latitude(key, south), NULL) AS latitude,
        if(has_position, draw_longitude(key, west), NULL) AS longitude,
        if(draw_uniform(key, 'zip') < 0.8, zip, NULL) AS zip_code,
        draw_skewed_item(key, 'injured', [0, 0, 0, 1, 1, 1, 1, 2]) AS number_of_persons_injured,
        (draw_uniform(key, 'killed') < 0.003)::INTEGER AS number_of_persons_killed
      FROM crashes`,

    // 445 complexes: one near the center of each ZIP area, and the rest across the city. Some have two stations.
    subwayStations: `
      WITH positions AS (
        SELECT borough_code, south + 0.004 * (draw_uniform(zip, 'north') - 0.5) AS south,
          west + 0.008 * (draw_uniform(zip, 'east') - 0.5) AS west, block_id - 1000000 AS priority
        FROM blocks WHERE rank_in_zip = 1
        UNION ALL
        SELECT borough_code, south, west, draw_uniform(site_id, 'station') FROM sites
      ), complexes AS (
        SELECT *, row_number() OVER (ORDER BY priority, south, west) AS complex_id
          FROM positions QUALIFY complex_id <= 445
      ), stations AS (
        SELECT *, unnest(range(if(complex_id % 8 = 0 AND borough_code < 5, 2, 1))) AS station_index
          FROM complexes
      )
      SELECT ['A', 'B'][station_index + 1] || printf('%03d', complex_id) AS gtfs_stop_id, complex_id,
        to_title_case(get_locality_name(complex_id * 3))
          || get_cyclic_item([' St', ' Av', ' Sq', ' Rd', ' Pkwy'], complex_id) AS stop_name,
        get_cyclic_item(${ROUTES_BY_BOROUGH}[borough_code],
          draw_integer(complex_id, 'route', 0, 39) + station_index) AS daytime_routes,
        round(south + station_index * 0.0004, 6) AS gtfs_latitude, round(west, 6) AS gtfs_longitude,
        CASE WHEN complex_id % 55 = 0 THEN '2' WHEN draw_uniform(gtfs_stop_id, 'ada') < 0.33
          THEN '1' ELSE '0' END AS ada,
        if(ada = '2', if(borough_code = 1, 'Uptown only', 'Manhattan-bound only'), 'NaN') AS ada_notes
      FROM stations`,
  };
}
