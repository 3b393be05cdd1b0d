import { toSqlList, type TableQueries } from './sql';
import type { Volumes } from './volumes';

type RequestType = [agency: string, complaintType: string, descriptor: string];

const HEAT_TYPES: RequestType[] = [
  ['HPD', 'HEAT/HOT WATER', 'ENTIRE BUILDING'],
  ['HPD', 'HEAT/HOT WATER', 'APARTMENT ONLY'],
];
const BUILDING_TYPES: RequestType[] = [
  ['NYPD', 'Noise - Residential', 'Loud Music/Party'],
  ['HPD', 'UNSANITARY CONDITION', 'PESTS'],
  ['HPD', 'PLUMBING', 'WATER SUPPLY'],
  ['NYPD', 'Noise - Residential', 'Banging/Pounding'],
  ['HPD', 'PAINT/PLASTER', 'CEILING'],
  ['HPD', 'WATER LEAK', 'SLOW LEAK'],
  ['HPD', 'UNSANITARY CONDITION', 'MOLD'],
  ['HPD', 'DOOR/WINDOW', 'DOOR'],
  ['DOHMH', 'Rodent', 'Rat Sighting'],
  ['HPD', 'ELECTRIC', 'OUTLET/SWITCH'],
];
const STREET_TYPES: RequestType[] = [
  ['NYPD', 'Illegal Parking', 'Blocked Hydrant'],
  ['NYPD', 'Noise - Street/Sidewalk', 'Loud Music/Party'],
  ['NYPD', 'Blocked Driveway', 'No Access'],
  ['DOT', 'Street Condition', 'Pothole'],
  ['DSNY', 'Dirty Condition', 'Trash'],
  ['DEP', 'Noise', 'Noise: Construction Before/After Hours (NM1)'],
  ['DEP', 'Water System', 'Hydrant Leaking (WC1)'],
  ['DPR', 'Damaged Tree', 'Branch Cracked and Will Fall'],
];
const ALL_TYPES = [...HEAT_TYPES, ...BUILDING_TYPES, ...STREET_TYPES];

/** The share of a building's requests that concern heat, from January to December. */
const HEAT_SHARES = '[0.8, 0.7, 0.5, 0.25, 0.08, 0, 0, 0, 0, 0.3, 0.6, 0.75]';

function buildTypeIndexSql(types: RequestType[]): string {
  return `draw_skewed_item(key, 'type', [${types.map((type) => ALL_TYPES.indexOf(type) + 1)}])`;
}

function buildTypeFieldSql(fieldIndex: 0 | 1 | 2): string {
  return `${toSqlList(ALL_TYPES.map((type) => type[fieldIndex]))}[type_index]`;
}

export function buildServiceRequestQueries({ yearlyStreetRequestCount }: Volumes): TableQueries {
  return {
    // A lot has request_count rows in the past year. Of the four years before, only heat requests are kept.
    serviceRequests: `
      WITH lot_candidates AS (
        SELECT *, hash(bbl, row_index) AS key, row_index < request_count AS is_recent,
          if(is_recent, draw_past_date(key, 'created', 2, 360), draw_past_date(key, 'created', 370, 1825))
            AS created_on,
          is_rental AND draw_uniform(key, 'heat') < ${HEAT_SHARES}[month(created_on)] * severity AS is_heat
        FROM (
          SELECT bbl, zip, precinct, house_number || ' ' || street AS address, severity, request_count,
            (unit_count >= 3 OR open_count > 0)
              AND coalesce(featured_name, '') NOT IN ('publicHousing', 'newBuilding') AS is_rental,
            unnest(range(request_count * if(is_rental, 4, 1))) AS row_index
          FROM lots
        )
      ), requests AS (
        SELECT key, bbl, zip, precinct, address, created_on,
          CASE
            WHEN is_heat THEN ${buildTypeIndexSql(HEAT_TYPES)}
            WHEN is_rental AND draw_uniform(key, 'indoors') < 0.4 + severity / 2
              THEN ${buildTypeIndexSql(BUILDING_TYPES)}
            ELSE ${buildTypeIndexSql(STREET_TYPES)}
          END AS type_index
        FROM lot_candidates WHERE is_recent OR is_heat
        UNION ALL BY NAME
        SELECT hash(site_id, row_index, 'street') AS key, zip, precinct,
        draw_past_date(key, 'created', 2, 364) AS created_on,
          ${buildTypeIndexSql(STREET_TYPES)} AS type_index
        FROM (
          SELECT *, unnest(range(draw_count(site_id, 'requests',
            ${yearlyStreetRequestCount} * zip_resident_count / get_city_population()
              * (0.5 + draw_uniform(zip, 'requests'))))) AS row_index
          FROM sites WHERE zip_resident_count > 0
        )
      )
      SELECT 80000000 + row_number() OVER (ORDER BY created_on, key, bbl) AS unique_key,
        created_on + to_seconds(draw_integer(key, 'time', 0, 86399)) AS created_date,
        ${buildTypeFieldSql(0)} AS agency, ${buildTypeFieldSql(1)} AS complaint_type,
        ${buildTypeFieldSql(2)} AS descriptor,
        CASE
          WHEN agency = 'NYPD' OR created_on < get_today() - 21 THEN 'Closed'
          WHEN agency = 'HPD' THEN 'Open'
          ELSE 'In Progress'
        END AS status,
        if(status = 'Closed', created_date
          + to_hours(draw_integer(key, 'duration', 1, if(agency = 'NYPD', 8, 400))), NULL) AS closed_date,
        CASE
          WHEN status <> 'Closed' THEN NULL
          WHEN agency = 'NYPD' THEN 'Officers responded and found that no action was needed.'
          WHEN agency = 'HPD' THEN draw_item(key, 'resolution', [
            'An inspector visited the building and issued violations.',
            'An inspector could not get into the apartment, so the complaint was closed.',
            'A tenant confirmed that the condition was corrected.'])
          ELSE 'The agency inspected the location and addressed the condition.'
        END AS resolution_description,
        zip AS incident_zip, address AS incident_address, 'Precinct ' || precinct AS police_precinct, bbl
      FROM requests`,
  };
}
