/** The BBL of `createLotRow()`. */
export const TEST_BBL = '3050010010';

/** Creates a PLUTO row: by default a 12-home building in Flatbush. */
export function createLotRow(overrides: Record<string, string | number> = {}) {
  return {
    bbl: TEST_BBL,
    borough: 'BK',
    address: '120 ALDER STREET',
    zipcode: 11226,
    policeprct: 70,
    latitude: 40.6465,
    longitude: -73.957,
    unitsres: 12,
    resarea: 9600,
    numbldgs: 1,
    bldgclass: 'C1',
    yearbuilt: 1928,
    ownername: 'HARBOR LANTERN REALTY LLC',
    ...overrides,
  };
}
