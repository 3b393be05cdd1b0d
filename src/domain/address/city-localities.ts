import type { Borough } from '../bbl';

/** Maps a nickname, as `foldText` returns it, to the name of the neighborhood. */
export const NEIGHBORHOOD_NICKNAMES: Readonly<Record<string, string>> = {
  'bed stuy': 'Bedford-Stuyvesant',
  'bed-stuy': 'Bedford-Stuyvesant',
  bedstuy: 'Bedford-Stuyvesant',
  billyburg: 'Williamsburg',
  bpc: 'Battery Park City',
  'el barrio': 'East Harlem',
  eny: 'East New York',
  ev: 'East Village',
  fidi: 'Financial District',
  les: 'Lower East Side',
  lic: 'Long Island City',
  plg: 'Prospect Lefferts Gardens',
  'spanish harlem': 'East Harlem',
  'stuy town': 'Stuyvesant Town',
  stuytown: 'Stuyvesant Town',
  'the village': 'Greenwich Village',
  ues: 'Upper East Side',
  uws: 'Upper West Side',
  wahi: 'Washington Heights',
  'wash heights': 'Washington Heights',
  wburg: 'Williamsburg',
};

export const BOROUGH_NAMES: Readonly<Record<Borough, string>> = {
  Manhattan: 'Manhattan, Manh, Mnhtn, Mhtn, New York County',
  Bronx: 'Bronx, The Bronx, BX, Bnx, Brnx, Bronks, Bronxs',
  Brooklyn: 'Brooklyn, BK, Bkln, Bklyn, Bkyln, Bkn, Kings, Kings County',
  Queens: 'Queens, QN, Qns, Quens, Queen, Qeens',
  'Staten Island':
    'Staten Island, SI, Staten, Staten Is, Staten Isl, Statenisland, Staton Island, Richmond, Richmond County',
};

/** The two borough names that people misspell in too many ways to list: "Brookyln", "Manhatten". */
export const BOROUGH_MISSPELLING_PATTERNS: readonly (readonly [Borough, RegExp])[] = [
  ['Brooklyn', /^BR[OKL]{2,5}[YIL]{0,3}N{1,2}Y?$/],
  ['Manhattan', /^MAN?H[AT]{2,5}[AEO]?N$/],
];

/**
 * Postal and real estate names that the bundled neighborhoods lack, and names that two boroughs share, which are
 * listed under the better-known borough.
 */
export const NEIGHBORHOOD_NAMES: Readonly<Record<Borough, string>> = {
  Manhattan:
    'Alphabet City, Battery Park, Beekman, Carnegie Hill, Central Harlem, Chelsea, Chinatown, Civic Center, Flatiron, ' +
    "Fort George, Garment District, Gramercy, Gramercy Park, Harlem, Hell's Kitchen, Hudson Heights, Hudson Square, " +
    'Hudson Yards, Inwood, Kips Bay, Koreatown, Lenox Hill, Little Italy, Marble Hill, Meatpacking District, Midtown, ' +
    'Midtown East, Midtown South, Midtown West, Murray Hill, NoHo, Nolita, NoMad, Roosevelt Island, Seaport, SoHo, ' +
    'Stuyvesant Town, Sugar Hill, Sutton Place, Theater District, Tribeca, Tudor City, Turtle Bay, Two Bridges, ' +
    'West Harlem, Yorkville',
  Bronx:
    'Baychester, Castle Hill, City Island, Co-op City, Coop City, Country Club, Edenwald, Fieldston, Fordham, ' +
    'Highbridge, Kingsbridge, Morris Park, Pelham Bay, Pelham Gardens, Pelham Parkway, Port Morris, Riverdale, ' +
    'South Bronx, Spuyten Duyvil, Throggs Neck, Throgs Neck, Van Nest, Westchester Square, Woodlawn',
  Brooklyn:
    'Bergen Beach, Boerum Hill, Boro Park, Carroll Gardens, Clinton Hill, Cobble Hill, Columbia Waterfront, ' +
    'Ditmas Park, Dumbo, Flatbush, Gerritsen Beach, Greenwood, Greenwood Heights, Kensington, Lefferts Gardens, ' +
    'Manhattan Beach, Mill Basin, Navy Yard, Ocean Hill, Prospect Lefferts Gardens, Prospect Park South, Red Hook, ' +
    'Sea Gate, Seagate, South Slope, Starrett City, Stuyvesant Heights, Vinegar Hill, Weeksville, Wingate',
  Queens:
    'Arverne, Astoria, Bay Terrace, Bayside, Bayside Hills, Beechhurst, Belle Harbor, Bellerose, Breezy Point, ' +
    'Briarwood, Broad Channel, Cambria Heights, College Point, Corona, Ditmars, Douglaston, East Elmhurst, Edgemere, ' +
    'Elmhurst, Far Rockaway, Flushing, Forest Hills, Fresh Meadows, Glen Oaks, Glendale, Hollis, Hollis Hills, ' +
    'Howard Beach, Hunters Point, Jackson Heights, Jamaica, Jamaica Estates, Kew Gardens, Kew Gardens Hills, ' +
    'Laurelton, Little Neck, Long Is City, LI City, Long Island City, Malba, Maspeth, Middle Village, Neponsit, ' +
    'Oakland Gardens, Ozone Park, Queens Village, Rego Park, Richmond Hill, Ridgewood, Rockaway, Rockaway Beach, ' +
    'Rockaway Park, Rockaways, Rosedale, St. Albans, South Ozone Park, South Richmond Hill, Springfield Gardens, ' +
    'Sunnyside, Whitestone, Woodhaven, Woodside',
  'Staten Island':
    'Annadale, Bulls Head, Dongan Hills, Eltingville, Grasmere, Great Kills, Huguenot, New Brighton, New Dorp, ' +
    'Port Richmond, Rosebank, St. George, Stapleton, Todt Hill, Tompkinsville, Tottenville, West Brighton',
};

/** Postal towns on both sides of the border between Queens and Nassau County. */
export const BORDER_TOWN_NAMES = 'Floral Park, New Hyde Park';
