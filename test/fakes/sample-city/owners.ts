import { PERSON_NAME_COUNT, SHORT_STREET_NAME_COUNT } from './names';
import type { TableQueries } from './sql';
import type { Volumes } from './volumes';

const BUSINESS_ZIPS = `['11219', '10016', '11211', '10022', '11375', '10463', '11021', '10952', '11230']`;
const LONG_OWNER_NAME =
  'FEATHERSTONEHAUGH MEMORIAL BOULEVARD PRESERVATION HOUSING DEVELOPMENT FUND CORPORATION';

/** Adds buildings that match `condition` to a named landlord. A null corporation means one LLC per building. */
function buildMembershipSql(
  landlord: string,
  corporation: string | null,
  condition: string,
  buildingCount = 1,
) {
  return `
    INSERT INTO named_owners
    SELECT bin, ${corporation === null ? 'NULL' : `'${corporation}'`}, ${landlord}
    FROM registered_buildings ANTI JOIN named_owners USING (bin)
    WHERE ${condition} ORDER BY draw_uniform(bin, 'membership'), bin LIMIT ${buildingCount};`;
}

function buildNamedOwnersSql({ largePortfolioLotCounts: [largeCount, largestCount] }: Volumes): string {
  const troubledLandlord = `'MARLOW', 'VANTERPOLE', '11219'`;
  const namesake = `'MARLOW', 'VANTERPOLE', '10016'`;
  const largeLandlord = `'ODESSA', 'THRUSHWOOD', '10022'`;
  const isOrdinary = 'featured_name IS NULL AND unit_count >= 3';
  const isLikeTroubled = `${isOrdinary} AND borough_code = 3 AND unit_count BETWEEN 6 AND 60 AND severity > 0.3`;
  return [
    `CREATE TABLE named_owners (bin BIGINT, corporation TEXT, first_name TEXT, last_name TEXT, business_zip TEXT);`,
    buildMembershipSql(troubledLandlord, 'HARBOR LANTERN REALTY LLC', `featured_name = 'troubled'`),
    buildMembershipSql(troubledLandlord, 'HARBOR LANTERN REALTY LLC', isLikeTroubled, 5),
    buildMembershipSql(troubledLandlord, null, isLikeTroubled, 8),
    buildMembershipSql(namesake, null, isOrdinary, 3),
    buildMembershipSql(largeLandlord, 'GANNET PARKWAY TOWERS LLC', `featured_name = 'largest'`, 6),
    buildMembershipSql(largeLandlord, null, isOrdinary, largeCount - 1),
    buildMembershipSql(
      `'CASPIAN', 'WRENFIELD', '10017'`,
      'FIVE BRIDGES RESIDENTIAL LLC',
      isOrdinary,
      largestCount,
    ),
    buildMembershipSql(
      `'MAXIMILIANA', 'OYELARAN-WOLFESCHLEGEL', '10314'`,
      LONG_OWNER_NAME,
      `featured_name = 'longNames'`,
    ),
    buildMembershipSql(
      `'IMOGEN', 'STARLINGTON', '11221'`,
      'SISKIN FRONT HOUSE LLC',
      `featured_name = 'twoBuildings' AND building_index = 0`,
    ),
    buildMembershipSql(
      `'TOBIAS', 'REDPOLLEN', '11375'`,
      'REDPOLLEN REAR HOUSE CORP',
      `featured_name = 'twoBuildings'`,
    ),
  ].join('');
}

/** Creates `owners`, with one row for each registered building. */
export function buildOwnersSql(volumes: Volumes): string {
  return `
    CREATE TABLE registered_buildings AS
    SELECT bin, bbl, borough_code, block, lot, zip, house_number, street, unit_count, severity,
    featured_name, building_index
    FROM buildings
    WHERE if(
      featured_name IS NULL,
      unit_count > 0 AND draw_uniform(bbl, 'registered') < if(unit_count >= 3, 0.95, 0.05),
      unit_count >= 3 AND featured_name <> 'publicHousing'
    );

    ${buildNamedOwnersSql(volumes)}

    CREATE TABLE owners AS
    WITH classified AS (
      SELECT *,
        CASE
          WHEN last_name IS NOT NULL OR featured_name IS NOT NULL THEN 'GEN.PART'
          WHEN unit_count < 6 AND draw_uniform(bin, 'form') < 0.6 THEN 'INDIV'
          WHEN severity < 0.6 AND draw_uniform(bin, 'form') > 0.75
            THEN draw_item(bin, 'board', ['CONDO', 'CO-OP'])
          ELSE draw_item(bin, 'company', ['GEN.PART', 'CORP'])
        END AS ownership_form,
        -- A squared uniform value gives a few large portfolios and many with one building.
        floor(count(*) OVER () * if(ownership_form = 'INDIV', 0.4 + 0.6 * draw_uniform(bin, 'owner'),
          0.4 * pow(draw_uniform(bin, 'owner'), 2)))::INTEGER AS person_index
      FROM registered_buildings LEFT JOIN named_owners USING (bin)
    )
    SELECT * REPLACE (
      coalesce(first_name, get_first_name(person_index)) AS first_name,
      coalesce(last_name, get_last_name(person_index)) AS last_name,
      coalesce(business_zip, get_cyclic_item(${BUSINESS_ZIPS},
        person_index % ${PERSON_NAME_COUNT} + person_index // ${PERSON_NAME_COUNT})) AS business_zip,
      -- The suffix differs by borough because an address is unique only within one.
      coalesce(corporation, house_number || ' ' || street || CASE ownership_form
        WHEN 'INDIV' THEN NULL
        WHEN 'CONDO' THEN [' CONDOMINIUM', ' CONDO', ' CONDO ASSOC', ' CONDO BOARD', ' HOA'][borough_code]
        WHEN 'CO-OP' THEN [' OWNERS CORP', ' HDFC', ' TENANTS CORP', ' APT CORP', ' OWNERS INC'][borough_code]
        ELSE [' OWNER LLC', ' ASSOCIATES LLC', ' LLC', ' REALTY LLC', ' HOLDINGS LLC'][borough_code]
      END) AS corporation
    ), get_registration_id(bin) AS registration_id
    FROM classified;

    CREATE VIEW lots_with_owners AS
    SELECT lots.*, registration_id,
      CASE
        WHEN lots.featured_name = 'publicHousing' THEN 'NYC HOUSING AUTHORITY'
        WHEN registration_id IS NOT NULL THEN coalesce(corporation, last_name || ', ' || first_name)
        WHEN lots.unit_count = 0 THEN get_last_name(bin) || ' COMMERCIAL LLC'
        WHEN lots.featured_name IS NULL AND draw_uniform(bin, 'unavailable') < 0.01 THEN 'UNAVAILABLE OWNER'
        ELSE get_last_name(bin) || ', ' || get_first_name(bin)
      END AS owner_name
    FROM lots LEFT JOIN owners USING (bin);
  `;
}

export const OWNER_QUERIES: TableQueries = {
  pluto: `
    SELECT bbl, ['MN', 'BX', 'BK', 'QN', 'SI'][borough_code] AS borough,
    house_number || ' ' || street AS address,
      zip AS zipcode, precinct AS policeprct, owner_name AS ownername,
      CASE
        WHEN unit_count = 0 THEN if(featured_name IS NULL, draw_item(bbl, 'use', ['K1', 'O5', 'G7', 'M1']),
          'O5')
        WHEN unit_count <= 4 THEN ['A1', 'B1', 'C0', 'C3'][unit_count]
        WHEN unit_count <= 6 THEN 'C2'
        WHEN unit_count < 50 THEN 'C1'
        ELSE 'D1'
      END AS bldgclass,
      unit_count * draw_integer(bbl, 'area', 650, 1200) AS resarea, building_count AS numbldgs,
      unit_count AS unitsres, greatest(unit_count, 1) AS unitstotal, year_built AS yearbuilt, latitude,
      longitude,
      if(coastal_rank < 0.04, 1, NULL) AS firm07_flag, if(coastal_rank < 0.076, 1, NULL) AS pfirm15_flag,
      strftime(get_today() - 60, '%y') || 'v' || quarter(get_today() - 60) AS version
    FROM lots_with_owners`,

  // Publication lags by two months, and a registration ends on September 1.
  registrations: `
    SELECT registration_id AS registrationid, get_building_id(bin) AS buildingid, borough_code AS boroid,
      house_number AS housenumber, street AS streetname, zip, block, lot, bin,
      if(featured_name IS NULL AND draw_uniform(bin, 'lapsed') < 0.15,
        draw_past_date(bin, 'registered', 500, 2500), draw_past_date(bin, 'registered', 60, 170))
          AS lastregistrationdate,
      make_date(year(lastregistrationdate) + if(month(lastregistrationdate) >= 3, 1, 0), 9, 1)
        AS registrationenddate
    FROM owners`,

  registrationContacts: `
    WITH contacts AS (
      SELECT registration_id, ownership_form, 1 AS contact_index, 'CorporateOwner' AS type, corporation,
        NULL AS first_name, NULL AS last_name, business_zip, hash(last_name) AS office_key
      FROM owners WHERE corporation IS NOT NULL
      UNION ALL
      SELECT registration_id, ownership_form, 2, if(corporation IS NULL, 'IndividualOwner', 'HeadOfficer'),
      NULL,
        if(draw_uniform(bin, 'case') < 0.15, to_title_case(first_name), first_name),
        if(draw_uniform(bin, 'case') < 0.15, to_title_case(last_name), last_name), business_zip,
        hash(last_name)
      FROM owners
      UNION ALL
      SELECT registration_id, ownership_form, 3, 'Agent',
      get_plant_name(agent_index) || ' PROPERTY MANAGEMENT INC',
        get_first_name(agent_index), get_last_name(agent_index * 7),
        get_cyclic_item(${BUSINESS_ZIPS}, agent_index), hash(agent_index)
      FROM (SELECT *, draw_integer(last_name, 'agent', 0, 46) AS agent_index FROM owners
        WHERE corporation IS NOT NULL)
      UNION ALL
      SELECT registration_id, ownership_form, 4, 'SiteManager', NULL, get_first_name(bin),
      get_last_name(bin), NULL, NULL
      FROM owners
    )
    SELECT registration_id * 10 + contact_index AS registrationcontactid, registration_id AS registrationid,
    type,
      ownership_form AS contactdescription, corporation AS corporationname, first_name AS firstname,
      last_name AS lastname,
      1 + office_key % 900 AS businesshousenumber,
      get_street_name((office_key % ${SHORT_STREET_NAME_COUNT})::INTEGER) AS businessstreetname,
      CASE business_zip[:3]
        WHEN '100' THEN 'NEW YORK' WHEN '103' THEN 'STATEN ISLAND' WHEN '104' THEN 'BRONX' WHEN '109'
          THEN 'MONSEY'
        WHEN '110' THEN 'GREAT NECK' WHEN '112' THEN 'BROOKLYN' WHEN '113' THEN 'FOREST HILLS'
      END AS businesscity,
      if(business_zip IS NULL, NULL, 'NY') AS businessstate, business_zip AS businesszip
    FROM contacts`,
};
