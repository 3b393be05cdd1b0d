import { createWordSet } from '../collections';

/** Maps each word of each entry to the entry's first word. */
function createSpellingMap(entries: string): ReadonlyMap<string, string> {
  return new Map(
    entries.split(', ').flatMap((entry) => {
      const spellings = entry.split(' ');
      return spellings.map((spelling) => [spelling, spellings[0] ?? spelling] as const);
    }),
  );
}

/** Words that end a street name. */
export const STREET_TYPES = createSpellingMap(
  'STREET ST STR STRE STREE STRET STEET SREET, AVENUE AVE AV AVEN AVENU AVN AVNUE AVENEU, ROAD RD, ' +
    'BOULEVARD BLVD BLV BOUL BLVRD BVD, PLACE PL PLC, DRIVE DR DRV, LANE LN, COURT CT CRT, TERRACE TER TERR, ' +
    'PARKWAY PKWY PKY PKWAY PWY, HIGHWAY HWY, EXPRESSWAY EXPY EXPWY EXPWAY EXWY, TURNPIKE TPKE TPK TNPK, ' +
    'PLAZA PLZ, SQUARE SQ, CIRCLE CIR, CRESCENT CRES, CONCOURSE CONC CONCRS, LOOP, OVAL, WAY, FREEWAY FWY',
);

/** Words that end a street name only when no street type follows: "Park Row", but "Green Valley Road". */
export const SECONDARY_STREET_TYPES = createSpellingMap(
  'CENTER CTR, ROW, SLIP, WALK, PATH, ALLEY ALY, MEWS, GREEN, MALL, ESPLANADE, PROMENADE, BOARDWALK, TRAIL TRL, ' +
    'PIKE, CLOSE, COVE, WHARF, YARDS, LANDING, PIER',
);

/** Streets whose names need no street type. */
export const STANDALONE_STREETS = createSpellingMap('BROADWAY BWAY BDWY BRDWY BROADWY, BOWERY');

export const DIRECTIONS = createSpellingMap('NORTH N NO, SOUTH S SO, EAST E, WEST W, SOUTHWEST SW');

/** Words that can continue a street after its type: "Flatbush Avenue Extension". */
export const STREET_SUFFIXES = createSpellingMap('EXTENSION EXT, VILLAGE, LANDING');

export const NAME_ABBREVIATIONS = createSpellingMap(
  'FORT FT, MOUNT MT, POINT PT, PARK PK PRK, HEIGHTS HTS HGTS, BEACH BCH, GARDENS GDNS, JR JUNIOR',
);

export const STREET_NICKNAMES: ReadonlyMap<string, string> = new Map([
  ['CPW', 'CENTRAL PARK WEST'],
  ['CPS', 'CENTRAL PARK SOUTH'],
  ['PPW', 'PROSPECT PARK WEST'],
  ['RSD', 'RIVERSIDE DRIVE'],
]);

export const SPELLED_HOUSE_NUMBERS: ReadonlyMap<string, number> = new Map([
  ...'ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN ELEVEN TWELVE THIRTEEN FOURTEEN FIFTEEN'
    .split(' ')
    .map((word, index) => [word, index + 1] as const),
  ...'TWENTY THIRTY FORTY FIFTY SIXTY SEVENTY EIGHTY NINETY'
    .split(' ')
    .map((word, index) => [word, (index + 2) * 10] as const),
]);

/** Words that a unit's id follows. */
export const UNIT_DESIGNATORS = createWordSet(
  '# APT APTS APARTMENT APPT AP UNIT SUITE STE ROOM RM FLOOR FL FLR BLDG BUILDING BOX',
);
export const FLOOR_DESIGNATORS = createWordSet('FLOOR FL FLR');

/** Words that describe a part of a building, so that they are neither a street nor a town. */
export const UNIT_WORDS = createWordSet(
  'PH PENTHOUSE BSMT BASEMENT CELLAR GROUND GRND TOP UPPER LOWER LEVEL LOBBY REAR FRONT GARDEN PARLOR STUDIO ' +
    'DUPLEX TRIPLEX LOFT STORE STOREFRONT OFFICE TOWER TOWERS HOUSE HOUSES TOWNHOUSE HALL APARTMENTS CONDO COOP ' +
    'ENTRANCE DOOR BUZZER UPSTAIRS DOWNSTAIRS THE DOWNTOWN UPTOWN',
);

export const COMPANY_SUFFIXES = createWordSet(
  'LLC LLP LP INC CORP CORPORATION HDFC REALTY ASSOCIATES OWNERS',
);

/** Words that begin a remark after an address: "12 Elm St, near Williamsburg". */
export const REMARK_WORDS = createWordSet(
  'NEAR FROM TO BY OFF BETWEEN BTWN BET CORNER ACROSS THAN BUT WITH IS WAS FOR AND OR & I WE YOU IT LET CALL',
);

/** Words of sentences and listings that no street name contains: "2 beds on Kent Ave". */
export const NON_STREET_WORDS = createWordSet(
  'ON IN AT ARE MY YOUR OUR THIS THAT AM PM AWAY LATE BEST REASONS THINGS WAYS PEOPLE ' +
    'BED BEDS BEDROOM BEDROOMS BR BD BDRM BA BATHS BATHROOM ROOMS UNITS FAMILY SQFT FEE RENT SALE ' +
    'MIN MINS MINUTE MINUTES HOUR HOURS DAYS WEEK WEEKS MONTH MONTHS YEAR YEARS BLOCK BLOCKS STOP STOPS MILES ' +
    'TRAIN APARTMENTS HOMES RENTALS LISTINGS',
);
