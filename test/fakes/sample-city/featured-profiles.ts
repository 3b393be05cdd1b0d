import { FEATURED_LOTS, type FeaturedLotName } from './featured-lots';

const DEFAULT_PROFILE = {
  building_count: 1,
  year_built: 1931,
  /** The rank of the lot's problems within its size class, from 0 to 1. */
  severity: 0.5,
  open_count: 0,
  class_c_count: 0,
  bedbug_count: 0,
  request_count: 0,
  case_count: 0,
  eviction_count: 0,
};

type FeaturedProfile = Partial<typeof DEFAULT_PROFILE> & { zip: string; unit_count: number };

/** Each lot takes the block nearest to the center of its ZIP area, so no two may share a ZIP code. */
const PROFILES: Record<FeaturedLotName, FeaturedProfile> = {
  troubled: {
    zip: '11226',
    unit_count: 12,
    year_built: 1928,
    severity: 0.93,
    open_count: 38,
    class_c_count: 14,
    request_count: 41,
    case_count: 3,
    eviction_count: 1,
  },
  sameAddress: { zip: '10458', unit_count: 24, open_count: 7, class_c_count: 1, request_count: 9 },
  clean: { zip: '11215', unit_count: 32, year_built: 1962, severity: 0 },
  ordinaryHouse: { zip: '10301', unit_count: 1, year_built: 1955 },
  ordinarySmall: { zip: '11222', unit_count: 4, year_built: 1910, open_count: 1, request_count: 1 },
  ordinaryMedium: { zip: '10009', unit_count: 10, year_built: 1900, open_count: 4, request_count: 3 },
  ordinaryLarge: { zip: '11372', unit_count: 36, open_count: 12, class_c_count: 2, request_count: 12 },
  ordinaryTower: {
    zip: '10025',
    unit_count: 140,
    year_built: 1964,
    open_count: 16,
    class_c_count: 3,
    request_count: 31,
    eviction_count: 1,
  },
  twoFamily: { zip: '11421', unit_count: 2, year_built: 1925 },
  publicHousing: {
    zip: '10454',
    unit_count: 620,
    building_count: 4,
    year_built: 1958,
    severity: 0.1,
    request_count: 22,
    eviction_count: 2,
  },
  vacated: {
    zip: '11103',
    unit_count: 4,
    severity: 0.92,
    open_count: 21,
    class_c_count: 6,
    request_count: 9,
    case_count: 1,
  },
  harassment: {
    zip: '10453',
    unit_count: 28,
    year_built: 1924,
    severity: 0.99,
    open_count: 264,
    class_c_count: 81,
    bedbug_count: 4,
    request_count: 187,
    case_count: 9,
    eviction_count: 6,
  },
  flooded: { zip: '11231', unit_count: 8, year_built: 1899, open_count: 3, request_count: 4 },
  newBuilding: { zip: '11101', unit_count: 96, severity: 0, request_count: 2 },
  nonResidential: { zip: '10018', unit_count: 0, request_count: 5 },
  twoBuildings: {
    zip: '11221',
    unit_count: 14,
    building_count: 2,
    open_count: 9,
    class_c_count: 2,
    request_count: 6,
  },
  largest: {
    zip: '10467',
    unit_count: 1450,
    building_count: 6,
    year_built: 1941,
    severity: 0.96,
    open_count: 3200,
    class_c_count: 780,
    bedbug_count: 12,
    request_count: 1900,
    case_count: 42,
    eviction_count: 65,
  },
  longNames: {
    zip: '10314',
    unit_count: 18,
    year_built: 1972,
    severity: 0.8,
    open_count: 33,
    class_c_count: 7,
    request_count: 14,
    case_count: 1,
  },
};

const ADDRESS_PATTERN = /^(\d+-)?(\d+) (.+),/;

function isFeaturedLotName(name: string): name is FeaturedLotName {
  return name in FEATURED_LOTS;
}

/** The rows of the `featured_lots` working table. */
export const FEATURED_PROFILES = Object.keys(FEATURED_LOTS)
  .filter(isFeaturedLotName)
  .map((name) => {
    const { address, bbl, bin } = FEATURED_LOTS[name];
    const [, housePrefix = '', houseNumber = '', street = ''] = ADDRESS_PATTERN.exec(address) ?? [];
    return {
      ...DEFAULT_PROFILE,
      ...PROFILES[name],
      featured_name: name,
      block: Number(bbl.slice(1, 6)),
      bin: Number(bin),
      house_prefix: housePrefix,
      first_house_number: Number(houseNumber),
      street: street.toUpperCase(),
    };
  });
