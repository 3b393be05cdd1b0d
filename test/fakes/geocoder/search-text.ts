// This parser is separate from the app's, so that a fault in one is not hidden by the other.

export interface SearchText {
  houseNumber: string | null;
  streetText: string;
  streetTokens: string[];
  boroughCode: number | null;
  zip: string | null;
}

const STREET_TYPES = new Map(
  Object.entries({
    AV: 'AVENUE',
    AVE: 'AVENUE',
    BLVD: 'BOULEVARD',
    CT: 'COURT',
    DR: 'DRIVE',
    LN: 'LANE',
    PKWY: 'PARKWAY',
    PL: 'PLACE',
    RD: 'ROAD',
    SQ: 'SQUARE',
    ST: 'STREET',
    TER: 'TERRACE',
  }),
);
const DIRECTIONS = new Map(Object.entries({ E: 'EAST', N: 'NORTH', S: 'SOUTH', W: 'WEST' }));
const ORDINAL_WORDS = 'FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH'.split(' ');
const GENERIC_TOKENS = new Set([...STREET_TYPES.values(), ...DIRECTIONS.values()]);

/** In the order of the borough codes. */
const BOROUGH_PATTERNS = [/MANHATTAN/, /BRONX/, /BROOKLYN/, /QUEENS/, /STATEN ISLAND/];
const LOCALITY_SUFFIX =
  /(\s+(MANHATTAN|(THE )?BRONX|BROOKLYN|QUEENS|STATEN ISLAND|NEW YORK|NYC?|USA|\d{5}))+$/;
const UNIT = /(\b(APT|APARTMENT|UNIT|SUITE)\b\.?|#)\s*\w+/g;
const HOUSE_NUMBER = /^(\d+(?:-\d+)?[A-Z]?)(?:\s+|$)/;

function normalizeToken(token: string): string {
  if (ORDINAL_WORDS.includes(token)) return String(ORDINAL_WORDS.indexOf(token) + 1);
  if (token === 'SAINT') return normalizeToken('ST');
  return STREET_TYPES.get(token) ?? DIRECTIONS.get(token) ?? token.replace(/^(\d+)(ST|ND|RD|TH)$/, '$1');
}

/** Splits an upper-case street name into words, without abbreviations or ordinal suffixes. */
export function tokenizeStreet(street: string): string[] {
  return (street.replaceAll("'", '').match(/[A-Z\d]+/g) ?? []).map(normalizeToken);
}

/** A street type or a direction, which many streets share. */
export function isGenericToken(token: string): boolean {
  return GENERIC_TOKENS.has(token);
}

export function parseSearchText(text: string): SearchText {
  const [firstSegment = '', ...otherSegments] = text.toUpperCase().replace(UNIT, '').split(',');
  const addressText = firstSegment.trim();
  const houseMatch = HOUSE_NUMBER.exec(addressText);
  const remainingText = addressText.slice(houseMatch?.[0].length);
  const streetText = remainingText.replace(LOCALITY_SUFFIX, '');
  const localityText = [remainingText.slice(streetText.length), ...otherSegments].join(' ');
  return {
    houseNumber: houseMatch?.[1] ?? null,
    streetText,
    streetTokens: tokenizeStreet(streetText),
    boroughCode: BOROUGH_PATTERNS.findIndex((pattern) => pattern.test(localityText)) + 1 || null,
    zip: /\b\d{5}\b/.exec(localityText)?.[0] ?? null,
  };
}
