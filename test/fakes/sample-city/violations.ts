import { toSqlList, type TableQueries } from './sql';

type Order = [orderNumber: string, text: string];

/** Invented texts for real order numbers, the most frequent first. A text that ends in "IN THE" continues with a room. */
const ORDERS: Record<'A' | 'B' | 'C', Order[]> = {
  A: [
    ['556', '§ 27-2013 HMC: PAINT OVER THE STAINED AND FLAKING WALLS IN THE'],
    ['1507', '(A) § HMC: FILE THE OVERDUE YEARLY REPORT ON BEDBUGS'],
    ['529', '§ 27-2005 HMC: MAKE THE STICKING DOOR FIT ITS FRAME IN THE'],
    ['554', '§ 27-2005 HMC: PAINT THE RUSTED RADIATOR IN THE'],
  ],
  B: [
    ['508', '§ 27-2005 HMC: REPAIR CRUMBLING PLASTER ALONG THE NORTH WALL IN THE'],
    ['583', '§ 27-2026 HMC: CORRECT WHAT CAUSES WATER TO DRIP FROM THE CEILING IN THE'],
    ['501', '§ 27-2005 HMC: REPAIR ONE BROKEN WINDOW LATCH IN THE'],
    ['702', '§ 27-2045 HMC: INSTALL A WORKING SMOKE ALARM IN THE'],
    ['550', '§ 27-2017.3 HMC: REMOVE ABOUT 12 SQ. FT. OF MOLD FROM THE CEILING IN THE'],
    ['502', 'SECTION 27-2005 HMC: REPLACE SEVERAL ***LOOSE FLOOR TILES*** IN THE'],
    ['1503', '§ 27-2046.1 HMC: INSTALL A WORKING CARBON MONOXIDE ALARM IN THE'],
    ['538', '§ 27-2007 HMC: REMOVE FURNITURE THAT BLOCKS THE EXIT AT PUBLIC HALL, 2nd STORY'],
  ],
  C: [
    ['569', '§ 27-2017.4 HMC: REMOVE MICE AND SEAL THEIR ENTRY HOLES IN THE'],
    ['568', '§ 27-2017.4 HMC: REMOVE ROACHES AND THEIR NESTS IN THE'],
    ['666', '§ 27-2029 HMC: MAINTAIN THE LEGAL MINIMUM TEMPERATURE IN THE'],
    ['670', '§ 27-2031 HMC: MAKE EVERY HOT TAP RUN HOT IN THE'],
    ['616', '§ 27-2056.6 HMC: REMOVE FLAKING PAINT, PRESUMED TO HOLD LEAD, FROM THE WINDOW FRAME IN THE'],
    ['530', '§ 27-2041.1 HMC: MAKE THE ENTRANCE DOOR SHUT AND LATCH UNAIDED IN THE'],
    ['790', '§ 27-2043.1 HMC: INSTALL A GUARD ON EACH UNPROTECTED WINDOW IN THE'],
  ],
};
const BEDBUG_TEXT = '§ 27-2018 HMC: REMOVE LIVE BEDBUGS AND THEIR EGGS IN THE';
const UNREGISTERED_TEXT = '§ 27-2107 HMC: FILE THE OVERDUE REGISTRATION OF THE BUILDING';

const OPEN_STATUSES = toSqlList([
  'NOV SENT OUT',
  'NOT COMPLIED WITH',
  'FIRST NO ACCESS TO RE- INSPECT VIOLATION',
  'INVALID CERTIFICATION',
]);

function buildOrderSql(fieldIndex: 0 | 1): string {
  const branches = Object.entries(ORDERS).map(
    ([violationClass, orders]) =>
      `WHEN '${violationClass}' THEN draw_skewed_item(key, 'order', ${toSqlList(orders.map((order) => order[fieldIndex]))})`,
  );
  return `CASE class ${branches.join(' ')} END`;
}

export const VIOLATION_QUERIES: TableQueries = {
  // A lot's rows are its open class C, bedbug and other violations, then closed ones, then class I.
  violations: `
    WITH totals AS (
      SELECT *,
        open_count + draw_count(bbl, 'closed', open_count * 0.5 + if(severity > 0, unit_count * 0.05, 0))
          AS repair_count,
        repair_count + (featured_name IS NULL AND unit_count > 0 AND draw_uniform(bbl, 'order') < severity
          * 0.2)::INTEGER AS row_count,
        sum(row_count) OVER (ORDER BY bbl) AS last_id
      FROM lots_with_owners
    ), numbered AS (
      SELECT *, unnest(range(row_count)) AS row_index FROM totals
    ), classified AS (
      SELECT *, hash(bbl, row_index) AS key,
        row_index % building_count AS building_index,
        row_index < open_count OR row_index >= repair_count AS is_open,
        row_index >= class_c_count AND row_index < class_c_count + bedbug_count AS is_bedbug,
        CASE
          WHEN row_index >= repair_count THEN 'I'
          WHEN row_index < class_c_count OR (NOT is_open AND draw_uniform(key, 'hazard') < 0.25) THEN 'C'
          WHEN is_bedbug OR draw_uniform(key, 'class') < 0.67 THEN 'B'
          ELSE 'A'
        END AS class,
        -- An inspector writes about three violations a visit.
        get_today() - if(is_open, 4, 90)
          - floor(pow(draw_uniform(hash(bbl, row_index // 3), 'visit'), 2.5)
            * if(is_bedbug OR class = 'C', 1400, 3600))::INTEGER AS inspected_on
      FROM numbered
    ), described AS (
      SELECT *,
        CASE WHEN class = 'I' THEN '${UNREGISTERED_TEXT}' WHEN is_bedbug
          THEN '${BEDBUG_TEXT}' ELSE ${buildOrderSql(1)} END AS order_text,
        if(ends_with(order_text, 'IN THE'), draw_apartment(hash(bbl, row_index // 3), unit_count), NULL)
          AS apartment
      FROM classified
    )
    SELECT 30000000 + last_id - row_index AS violationid, get_building_id(bin + building_index) AS buildingid,
      coalesce(registration_id + building_index, 0) AS registrationid, borough_code AS boroid, block, lot,
      if(building_index = 0, house_number, house_prefix || (first_house_number - 2 * building_index))
        AS housenumber,
      street AS streetname, zip, apartment, apartment[1] AS story, class,
      inspected_on AS inspectiondate, inspected_on + draw_integer(key, 'approval', 0, 2) AS approveddate,
      CASE WHEN class = 'I' THEN '780' WHEN is_bedbug
        THEN if(unit_count > 2, '570', '870') ELSE ${buildOrderSql(0)} END AS ordernumber,
      concat(order_text, ' ' || draw_item(key, 'room', ['KITCHEN', 'BATHROOM', 'ENTIRE APARTMENT', 'FOYER'])
        || ' LOCATED AT APT ' || apartment) AS novdescription,
      if(class = 'I', NULL, inspected_on + 3) AS novissueddate,
      if(is_open, draw_skewed_item(key, 'status', ${OPEN_STATUSES}),
        draw_item(key, 'status', ['VIOLATION CLOSED', 'VIOLATION DISMISSED'])) AS currentstatus,
      inspected_on + if(is_open, 3, draw_integer(key, 'closure', 20, 85)) AS currentstatusdate,
      if(is_open, 'Open', 'Close') AS violationstatus,
      if(class IN ('B', 'C') AND draw_uniform(key, 'rent') < 0.05, 'Y', 'N') AS rentimpairing,
      bin + building_index AS bin, bbl
    FROM described`,
};
