import { createWordSet } from '../collections';

/** The postal codes of states, territories and Canadian provinces, without New York. */
export const OTHER_STATE_CODES = createWordSet(
  'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NC ND OH OK ' +
    'OR PA PR RI SC SD TN TX UT VT VA WA WV WI WY QC BC',
);

/** State codes that are also ordinary words or abbreviations. */
export const AMBIGUOUS_STATE_CODES = createWordSet('AL CO DE HI ID IN LA ME MO OH OK OR');

export const OTHER_STATE_NAMES =
  'Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Conn, Delaware, Florida, Georgia, Hawaii, ' +
  'Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota, ' +
  'Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, Jersey, New Mexico, North Carolina, ' +
  'North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Puerto Rico, Rhode Island, South Carolina, South Dakota, ' +
  'Tennessee, Texas, Utah, Vermont, Virginia, Washington, West Virginia, Wisconsin, Wyoming';

const NEW_JERSEY_TOWNS =
  'Asbury Park, Atlantic City, Bayonne, Bloomfield, Carteret, Cliffside Park, East Orange, Edgewater, Edison, ' +
  'Elizabeth, Englewood, Englewood Cliffs, Fair Lawn, Fairview, Fort Lee, Guttenberg, Hackensack, Harrison, Hoboken, ' +
  'Jersey City, JC, Kearny, Leonia, Linden, Maplewood, Montclair, Morristown, New Brunswick, Newark, North Bergen, ' +
  'Palisades Park, Paramus, Passaic, Paterson, Perth Amboy, Princeton, Rahway, Rutherford, Secaucus, South Orange, ' +
  'Teaneck, Tenafly, Trenton, Union City, Weehawken, West New York, West Orange';

const LONG_ISLAND_TOWNS =
  'Long Island, Nassau, Nassau County, Suffolk, Suffolk County, Amityville, Atlantic Beach, Babylon, Baldwin, ' +
  'Bay Shore, Bellmore, Bethpage, Brentwood, Cedarhurst, Commack, East Hampton, East Meadow, East Rockaway, Elmont, ' +
  'Farmingdale, Franklin Square, Freeport, Garden City, Glen Cove, Great Neck, Hempstead, Hewlett, Hicksville, ' +
  'Huntington, Islip, Jericho, Kings Park, Kings Point, Lake Success, Lawrence, Levittown, Long Beach, Lynbrook, Malverne, Manhasset, ' +
  'Massapequa, Melville, Merrick, Mineola, Montauk, Oceanside, Oyster Bay, Patchogue, Plainview, Port Jefferson, ' +
  'Port Washington, Riverhead, Rockville Centre, Ronkonkoma, Roslyn, Smithtown, Southampton, Stony Brook, Syosset, ' +
  'Uniondale, Valley Stream, Wantagh, West Hempstead, Westbury, Woodmere';

const UPSTATE_TOWNS =
  'Westchester, Westchester County, Rockland County, Albany, Ardsley, Beacon, Binghamton, Bronxville, Buffalo, ' +
  'Chappaqua, Dobbs Ferry, Hartsdale, Hastings on Hudson, Irvington, Ithaca, Kingston, Larchmont, Mamaroneck, ' +
  'Mount Kisco, Mount Vernon, New City, New Paltz, New Rochelle, Newburgh, Niagara Falls, Nyack, Ossining, Peekskill, ' +
  'Pelham, Pelham Manor, Port Chester, Poughkeepsie, Rochester, Rye, Saratoga Springs, Scarsdale, Schenectady, ' +
  'Sleepy Hollow, Spring Valley, Syracuse, Tarrytown, Troy, Tuckahoe, Utica, White Plains, Yonkers';

const OTHER_US_CITIES =
  'Atlanta, Austin, Baltimore, Boston, Bridgeport, Cambridge, Charlotte, Chicago, Cincinnati, Cleveland, Columbus, ' +
  'Dallas, Denver, Detroit, Hartford, Honolulu, Houston, Indianapolis, Las Vegas, Los Angeles, Miami, Miami Beach, ' +
  'Milwaukee, Minneapolis, Nashville, New Haven, New Orleans, Norwalk, Oakland, Orlando, Philadelphia, Philly, ' +
  'Phoenix, Pittsburgh, Portland, Providence, San Antonio, San Diego, San Francisco, San Jose, Seattle, St. Louis, ' +
  'Stamford, Tampa';

const FOREIGN_PLACES =
  'Argentina, Australia, Austria, Belgium, Brazil, Canada, China, Colombia, Denmark, Deutschland, England, France, ' +
  'Germany, Greece, India, Ireland, Israel, Italia, Italy, Japan, Mexico, Netherlands, New Zealand, Norway, Poland, ' +
  'Portugal, Scotland, Singapore, South Africa, South Korea, Spain, Sweden, Switzerland, UK, United Kingdom, Wales, ' +
  'British Columbia, Ontario, Quebec, NSW, Amsterdam, Barcelona, Berlin, Dublin, Edinburgh, Hong Kong, London, ' +
  'Madrid, Manchester, Melbourne, Mexico City, Montreal, Mumbai, Ottawa, Paris, Roma, Rome, Sydney, Tokyo, Toronto, ' +
  'Vancouver';

/** Places that people name without a state. Any other town is recognized by its state or ZIP code. */
export const OUTSIDE_PLACE_NAMES = [
  NEW_JERSEY_TOWNS,
  LONG_ISLAND_TOWNS,
  UPSTATE_TOWNS,
  OTHER_US_CITIES,
  FOREIGN_PLACES,
].join(', ');

/** Outside places that are also personal names, city streets or the first word of common business names. */
export const AMBIGUOUS_PLACE_NAMES = createWordSet(
  'AMSTERDAM AUSTIN BALDWIN BEACON CHARLOTTE CHINA COLUMBUS EDISON ELIZABETH GEORGIA HARRISON INDIA ISRAEL JC JERSEY ' +
    'KINGSTON LAWRENCE LINDEN NASSAU ORLANDO PELHAM ROMA ROSLYN RYE SUFFOLK SYDNEY TROY UTICA VIRGINIA WASHINGTON',
);
