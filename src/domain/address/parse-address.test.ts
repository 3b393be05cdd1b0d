import fc from 'fast-check';

import { testAddressExamples } from '../../../test/support/address-examples';
import { BOROUGHS } from '../bbl';
import { parseAddress } from './parse-address';

describe('a street of several words without its type', () => {
  testAddressExamples([
    ['6 Metro Tech', '6|METRO TECH'],
    ['2289 Adam Clayton Powell Jr, Harlem', '2289|ADAM CLAYTON POWELL JR|Manhattan'],
    ['500 De Kalb Brooklyn', '500|DE KALB|Brooklyn'],
    ['100 Fort Washington', '100|FORT WASHINGTON'],
    ['100 White Plains', '100|WHITE PLAINS'],
    ['100 New Jersey', '100|NEW JERSEY'],
    ['100 Gun Hill, Yonkers', 'outsideNyc'],
    ['5 Napkin Burger', 'other'],
    ['1 Hotel Brooklyn Bridge', 'other'],
    ['530 Parkside Holdings', 'other'],
  ]);
});

describe('words after the street', () => {
  testAddressExamples([
    ['100 5th Ave E Brooklyn', '100|5 AVENUE|Brooklyn'],
    ['100 7th Ave S', '100|7 AVENUE SOUTH'],
    ['70 Clark St Brooklyn or maybe Jersey City', '70|CLARK STREET|Brooklyn'],
    ['70 Clark St, Bend, OR', 'outsideNyc'],
  ]);
});

describe('street spellings', () => {
  testAddressExamples([
    ['410 w57th', '410|WEST 57 STREET'],
    ['410W57thSt', '410|WEST 57 STREET'],
    ['410 W. 57 St.', '410|WEST 57 STREET'],
    ['410 west 57st', '410|WEST 57 STREET'],
    ['300 E 21st St', '300|EAST 21 STREET'],
    ['88 3 rd ave', '88|3 AVENUE'],
    ['88 2d Ave', '88|2 AVENUE'],
    ['12 West Twenty-Third Street', '12|WEST 23 STREET'],
    ['2 East One Hundred Twenty Fifth St', '2|EAST 125 STREET'],
    ['9 west fortieth st', '9|WEST 40 STREET'],
    ['One Fifth Avenue', '1|5 AVENUE'],
    ['Two Penn Plaza', '2|PENN PLAZA'],
    ['1 World Trade Center', '1|WORLD TRADE CENTER'],
    ['1 New York Plaza', '1|NEW YORK PLAZA'],
    ['770 B’way', '770|BROADWAY'],
    ['40 E Bway', '40|EAST BROADWAY'],
    ['16 Broadway Terrace', '16|BROADWAY TERRACE'],
    ['310 Bowery NYC', '310|BOWERY'],
    ["77 St. Mark's Pl", '77|SAINT MARKS PLACE'],
    ['20 St Pauls Ct', '20|SAINT PAULS COURT'],
    ['960 Ave St John', '960|AVENUE SAINT JOHN'],
    ['1802 Ave N', '1802|AVENUE N'],
    ['120 Avenue C East Village', '120|AVENUE C|Manhattan'],
    ['200 Park Ave S', '200|PARK AVENUE SOUTH'],
    ['30 Central Park S', '30|CENTRAL PARK SOUTH'],
    ['15 CPW', '15|CENTRAL PARK WEST'],
    ['55 Little W 12th St', '55|LITTLE WEST 12 STREET'],
    ['150 S Oxford St', '150|SOUTH OXFORD STREET'],
    ['500 Thomas S. Boyland St', '500|THOMAS S BOYLAND STREET'],
    ['2100 Adam Clayton Powell Jr. Blvd', '2100|ADAM CLAYTON POWELL JR BOULEVARD'],
    ['1600 Dr Martin Luther King Jr Blvd', '1600|DR MARTIN LUTHER KING JR BOULEVARD'],
    ['455 F.D.R. Dr', '455|FDR DRIVE'],
    ['380 Flatbush Ave Ext', '380|FLATBUSH AVENUE EXTENSION'],
    ['3100 Brighton 3rd St', '3100|BRIGHTON 3 STREET'],
    ['140 B 116th St', '140|BEACH 116 STREET'],
    ['30 Terrace View Ave', '30|TERRACE VIEW AVENUE'],
    ['250 Court St', '250|COURT STREET'],
    ['60 Plaza St E', '60|PLAZA STREET EAST'],
    ['900 Concourse Village W', '900|CONCOURSE VILLAGE WEST'],
    ['3 Washington Sq Village', '3|WASHINGTON SQUARE VILLAGE'],
    ['26 Gramercy Park', '26|GRAMERCY PARK'],
    ['15 Park Row', '15|PARK ROW'],
    ['70 Bath Ave', '70|BATH AVENUE'],
    ['2000 Five Corners Rd', '2000|FIVE CORNERS ROAD'],
    ['480 Parkside', '480|PARKSIDE'],
    ['100 W Houston', '100|WEST HOUSTON'],
    ['1900 Story Ave', '1900|STORY AVENUE'],
    ['80 Columbia Hts', '80|COLUMBIA HEIGHTS'],
    ['90 Prospect Park SW', '90|PROSPECT PARK SOUTHWEST'],
    ['90 Van Cortlandt Ave W', '90|VAN CORTLANDT AVENUE WEST'],
    ['Twenty Exchange Place', '20|EXCHANGE PLACE'],
    ['9 Bronx Terminal Market, Bronx, NY 10451', '9|BRONX TERMINAL MARKET|Bronx|10451'],
  ]);
});

describe('house numbers', () => {
  testAddressExamples([
    ['31–12 Ditmars Blvd', '31-12|DITMARS BOULEVARD'],
    ['31 - 12 23rd Ave', '31-12|23 AVENUE'],
    ['31 12 23 ave', '31-12|23 AVENUE'],
    ['25 10 Crescent St', '25-10|CRESCENT STREET'],
    ['40 12 Broadway Astoria', '40-12|BROADWAY|Queens'],
    ['3112 23rd Ave Astoria', '3112|23 AVENUE|Queens'],
    ['31 12 ave', '31|12 AVENUE'],
    ['44½ Bedford St', '44 1/2|BEDFORD STREET'],
    ['44-1/2 Bedford St', '44 1/2|BEDFORD STREET'],
    ['44 1/2 Avenue A', '44 1/2|AVENUE A'],
    ['44 1/2 St Marks Pl', '44 1/2|SAINT MARKS PLACE'],
    ['44-A Monroe St', '44A|MONROE STREET'],
    ['44 A Monroe St', '44A|MONROE STREET'],
    ['44 rear Monroe St', '44 REAR|MONROE STREET'],
    ['44 Front St', '44|FRONT STREET'],
    ['44, Monroe Street', '44|MONROE STREET'],
    ['#44 Monroe Street', '44|MONROE STREET'],
    ['44/46 Monroe St', '44|MONROE STREET'],
    ['44Monroe St', '44|MONROE STREET'],
  ]);
});

describe('units and building names', () => {
  testAddressExamples(
    [
      '70 Clark St Apt. #4-B',
      '70 Clark St#4B',
      '70 Clark St 4B',
      '70 Clark St apt4b',
      '70 Clark St, PH',
      '70 Clark St 2 FL',
      '70 Clark St second floor',
      '70 Clark St garden level',
      '70 Clark St (rear)',
      '70 Clark St Unit LA',
      '70 Clark St Suite 10200',
      '70 Clark St E',
      '70 Clark St, Apt 4, NY',
      '70 Clark St, The Standish, New York',
      'Apt 4 70 Clark St',
      '#12 70 Clark St',
      '4B 70 Clark St',
      'Suite 200, 70 Clark St',
      'Floor 3 70 Clark St',
      '3rd floor 70 Clark St',
      'The Standish 70 Clark St',
      'One Clinton Square, 70 Clark St',
      '99 Cent Store, 70 Clark St',
      'Studio 54\n70 Clark St',
      'Address: 70 Clark St.',
      '70 Clark St between Henry and Hicks',
      '70 Clark St at Georgia Ave',
    ].map((text) => [text, '70|CLARK STREET']),
  );
});

test.each([
  '',
  ' , # ',
  '530',
  '42nd Street',
  '42 street',
  '5 ave brooklyn',
  'W 42 St Manhattan',
  'Beach 116 Street',
  'Avenue J',
  '5th Ave & 42nd St',
  '14 St and 8 Ave',
  'New Jersey Avenue',
  'White Plains Road, Bronx',
  'Main St, Staten Island, NY 10307',
  'Washington Heights',
  'Long Island City',
  'Boston Market',
  "Jersey Mike's",
  'Acme Holding Co',
  '2 Bros Pizza',
  'P.S. 11 Brooklyn',
  '480 Parkside Avenue LLC',
  'Smith, Elizabeth',
  'Order 12345',
  'constructor',
])('%j is no address', (text) => {
  expect(parseAddress(text)).toEqual({ kind: 'other' });
});

test('text over 200 characters is refused', () => {
  expect(parseAddress('70 Clark St'.padEnd(200)).kind).toBe('address');
  expect(parseAddress('70 Clark St'.padEnd(201)).kind).toBe('other');
});

test('no text makes the parser throw', () => {
  fc.assert(fc.property(fc.fullUnicodeString({ maxLength: 120 }), (text) => 'kind' in parseAddress(text)));
});

test('units, separators and letter case do not change the address', () => {
  const streets = fc.constantFrom(
    ['E 9th St', 'EAST 9 STREET'],
    ['Ave S', 'AVENUE S'],
    ['St. Johns Pl.', 'SAINT JOHNS PLACE'],
    ['Delaware Ave', 'DELAWARE AVENUE'],
    ['Prospect Park W', 'PROSPECT PARK WEST'],
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      streets,
      fc.constantFrom('', 'Apt 4B', '#12', '3rd Fl', 'Unit PH-A'),
      fc.constantFrom(...BOROUGHS),
      fc.constantFrom(' ', ', ', '\n', '\u00a0'),
      fc.boolean(),
      (number, [typedStreet, street], unit, borough, separator, isLowerCase) => {
        const text = [`${number} ${typedStreet}`, unit, borough, 'NY'].filter(Boolean).join(separator);
        const expected = { kind: 'address', houseNumber: String(number), street, borough };

        expect(parseAddress(isLowerCase ? text.toLowerCase() : text)).toEqual(expected);
      },
    ),
    { numRuns: 500 },
  );
});
