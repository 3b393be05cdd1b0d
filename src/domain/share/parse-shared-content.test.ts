import fc from 'fast-check';

import { extractUrl, parseSharedContent } from './parse-shared-content';

/** Joins the result's fields, or returns its kind when it has none. */
function summarizeLocation({ kind, houseNumber, street, borough, zip, bbl, lat, lon }) {
  return [houseNumber, street, borough, zip, bbl, lat, lon].filter(Boolean).join('|') || kind;
}

/** Each line of `table` is a URL, a space and the expected summary. */
function testUrls(table) {
  const examples = table
    .trim()
    .split(/\n\s*/)
    .map((line) => /^(\S+) (.+)$/.exec(line).slice(1));
  test.each(examples)('%s is %s', (url, expected) => {
    expect(
      summarizeLocation(parseSharedContent({ url: url.startsWith('geo:') ? url : `https://${url}` })),
    ).toBe(expected);
  });
}

describe('listing sites', () => {
  testUrls(`
    streeteasy.com/building/70-clark-street-brooklyn/4b?utm_source=share 70|CLARK STREET|Brooklyn
    streeteasy.com/building/31_12-23-avenue-astoria 31-12|23 AVENUE|Queens
    streeteasy.com/building/88-central-park-west-new_york 88|CENTRAL PARK WEST|Manhattan
    streeteasy.com/building/99-avenue-b-new_york/2 99|AVENUE B|Manhattan
    streeteasy.com/building/tower-28-42_12-28-street-long_island_city 42-12|28 STREET|Queens
    streeteasy.com/building/50-west-50-west-street-new_york 50|WEST STREET|Manhattan
    streeteasy.com/building/300-grand-street-hoboken/5 outsideNyc
    streeteasy.com/building/70-greene-street-jersey_city outsideNyc
    streeteasy.com/building/55-riverwalk-place-west_new_york outsideNyc
    streeteasy.com/building/the-montauk needsPage
    streeteasy.com/building/100-barclay/12a needsPage
    streeteasy.com/rental/4410001 needsPage
    streeteasy.com/sale/12345-condo-70-clark-street-brooklyn-heights-brooklyn 70|CLARK STREET|Brooklyn
    streeteasy.com/nyc/sale/612345-coop-9-east-10th-street-greenwich-village-new-york 9|EAST 10 STREET|Manhattan
    streeteasy.com/property/1234-70-clark-street-4b 70|CLARK STREET
    streeteasy.com/for-sale/brooklyn/price:-900000 none
    streeteasy.com/blog/10-best-blocks-on-park-avenue none
    www.zillow.com/homedetails/31-12-23rd-Ave-2F-Astoria-NY-11105/1_zpid/ 31-12|23 AVENUE|Queens|11105
    www.zillow.com/homedetails/1802-Avenue-N-APT-3-Brooklyn-NY-11230/1_zpid/ 1802|AVENUE N|Brooklyn|11230
    www.zillow.com/homedetails/88-Central-Park-W-5-New-York-NY-10023/1_zpid/ 88|CENTRAL PARK WEST|Manhattan|10023
    www.zillow.com/homedetails/70-Clark-St-FLOOR-2-Brooklyn-NY-11201/1_zpid/ 70|CLARK STREET|Brooklyn|11201
    www.zillow.com/homedetails/8710-257th-St-Floral-Park-NY-11001/1_zpid/ 8710|257 STREET|Queens|11001
    www.zillow.com/homedetails/20-Elm-St-Darien-CT-06820/1_zpid/ outsideNyc
    www.zillow.com/homedetails/30012_zpid/ needsPage
    www.zillow.com/homes/70-Clark-St-Brooklyn,-NY-11201_rb/ 70|CLARK STREET|Brooklyn|11201
    www.zillow.com/homes/Brooklyn,-NY_rb/ none
    www.zillow.com/b/70-clark-st-brooklyn-ny-9NLk2c/ 70|CLARK STREET|Brooklyn
    www.zillow.com/b/the-standish-brooklyn-ny-5XhQpz/ needsPage
    www.zillow.com/b/the-vue-tempe-az-BkQmpz/ outsideNyc
    www.zillow.com/apartments/tempe-az/the-vue/5XhQpz/ outsideNyc
    www.zillow.com/apartments/brooklyn-ny/70-clark-street/5XhQpz/ 70|CLARK STREET|Brooklyn
    www.redfin.com/NY/Forest-Hills/110-20-71st-Rd-11375/unit-5/home/1 110-20|71 ROAD|Queens|11375
    www.redfin.com/NY/Cold-Spring/20-Main-St-10516/home/1 outsideNyc
    www.redfin.com/OR/Astoria/20-Main-St-97103/home/1 outsideNyc
    www.redfin.com/city/30749/NY/New-York none
    www.redfin.com/zipcode/11201 none
    www.realtor.com/realestateandhomes-detail/31-12-23rd-Ave_Astoria_NY_11105_M31234-56789 31-12|23 AVENUE|Queens|11105
    www.realtor.com/realestateandhomes-detail/M3123456789 needsPage
    www.realtor.com/realestateandhomes-search/Brooklyn_NY none
    www.trulia.com/building/tower-28-70-clark-st-brooklyn-ny-11201-1001 70|CLARK STREET|Brooklyn|11201
    www.trulia.com/property/3012-70-Clark-St-Brooklyn-NY-11201 70|CLARK STREET|Brooklyn|11201
    www.apartments.com/the-standish-brooklyn-ny/ab1cd2e/ needsPage
    www.apartments.com/the-vue-tulsa-ok/ab1cd2e/ outsideNyc
    www.apartments.com/the-vue-cold-spring-ny/ab1cd2e/ needsPage
    www.apartments.com/the-vue-yonkers-ny/ab1cd2e/ outsideNyc
    www.apartments.com/20-albany-ct-brooklyn-ny-unit-2-fl/ab1cd2e/ 20|ALBANY COURT|Brooklyn
    www.apartments.com/brooklyn-ny/studios/ none
    www.compass.com/building/15-cpw-15-central-park-w-manhattan-ny/2819/ 15|CENTRAL PARK WEST|Manhattan
    www.compass.com/listing/west-57th-street-manhattan-ny-10019/1/ needsPage
    www.corcoran.com/listing/for-sale/9-east-10th-street-4b-manhattan-ny-10003/1/regionId/1 9|EAST 10 STREET|Manhattan|10003
    www.elliman.com/listing/9-e-10th-st-4b-new-york-ny-10003/1 9|EAST 10 STREET|Manhattan|10003
    www.renthop.com/listings/clark-street/4b/71234 needsPage
    newyork.craigslist.org/que/apa/d/astoria-sunny-2-bed-ditmars-blvd/7712345678.html needsPage
    newyork.craigslist.org/wch/apa/d/yonkers-large-studio/7712345678.html outsideNyc
    newyork.craigslist.org/search/apa none
    www.example-realty.com/listings/70-clark-street-4b 70|CLARK STREET
    www.example-realty.com/nyc/the-max-9-west-57th-street/5 9|WEST 57 STREET
    www.example-news.com/2026/05/5-lessons-wall-street-learned.html none
    www.example-news.com/story/what-to-do-when-you-move-in none
    www.google.com/url?q=https%3A%2F%2Fstreeteasy.com%2Fbuilding%2F70-clark-street-brooklyn 70|CLARK STREET|Brooklyn
  `);
});

describe('map apps', () => {
  testUrls(`
    www.google.co.uk/maps/place/31-12+23rd+Ave,+Astoria,+NY+11105/@40.77,-73.91,17z 31-12|23 AVENUE|Queens|11105
    www.google.com/maps/place/Cafe/@40.7,-73.9,14z/data=!3d40.71!4d-73.95!3m5!3d40.72!4d-73.96 40.72|-73.96
    www.google.com/maps/place/Albany/@40.7,-73.9,14z/data=!3d40.72!4d-73.96 40.72|-73.96
    www.google.com/maps/place/Cafe/@40.7,-73.9,14z needsPage
    www.google.com/maps/place/Cafe/@48.85,2.35,14z outsideNyc
    www.google.com/maps/dir/300+Grand+St,+Hoboken,+NJ/70+Clark+St,+Brooklyn/@40.7,-74.03,13z 70|CLARK STREET|Brooklyn
    www.google.com/maps/dir/?api=1&origin=Hoboken&destination=40.72%2C-73.96 40.72|-73.96
    www.google.com/maps/search/40.72,+-73.96 40.72|-73.96
    www.google.com/maps/search/pizza/@40.7,-73.9,14z none
    maps.google.com/maps?q=loc:40.72+-73.96 40.72|-73.96
    www.google.com/maps/place/40%C2%B043'12.0%22N+73%C2%B057'36.0%22W/@40.72,-73.96,17z 40.72|-73.96
    maps.google.com/?cid=123456 needsPage
    www.google.com/search?q=apartments none
    goo.gl/maps/AbC123 needsPage
    share.google/AbC123 needsPage
    maps.apple.com/place?address=70%20Clark%20St,%20Brooklyn,%20NY%20%2011201&coordinate=40.69,-73.99 70|CLARK STREET|Brooklyn|11201
    maps.apple.com/place?coordinate=40.72,-73.96&name=Marked%20Location 40.72|-73.96
    maps.apple.com/place?place-id=I1234 needsPage
    waze.com/ul?q=70%20Clark%20St%20Brooklyn 70|CLARK STREET|Brooklyn
    waze.com/ul?venue_id=1.2.3 needsPage
    waze.com/ul/hu4pruydqqvj outsideNyc
    geo:40.72,-73.96;u=35 40.72|-73.96
    geo:0,0?q=40.72,-73.96(Cafe) 40.72|-73.96
    geo:40.72,-73.96?q=40.72,-73.96(70+Clark+St) 70|CLARK STREET
    geo:0,0 none
    geo:95,200 none
  `);

  test('a Waze geohash is decoded to the center of its cell', () => {
    expect(parseSharedContent({ url: 'https://waze.com/ul/hdr5regw3p' })).toEqual({
      kind: 'coordinates',
      lat: expect.closeTo(40.7128, 3),
      lon: expect.closeTo(-74.006, 3),
    });
  });
});

describe('property record sites', () => {
  testUrls(`
    whoownswhat.justfix.org/es/legacy/address/QUEENS/31-12/23%20AVENUE/timeline 31-12|23 AVENUE|Queens
    whoownswhat.justfix.org/en/address/STATEN%20ISLAND/9/BAY%20STREET 9|BAY STREET|Staten Island
    whoownswhat.justfix.org/bbl/3002350017 3002350017
    zola.planning.nyc.gov/lot/4/12/7#17.5/40.7/-73.9 4000120007
    zola.planning.nyc.gov/l/lot/9/12/7 none
    hpdonline.nyc.gov/hpdonline/building/312345/violations needsPage
    www.openigloo.com/building/nyc/3002350017-3002350017/brooklyn-70-clark-street-11201 3002350017
  `);
});

test.each([
  [{ text: 'look (streeteasy.com/building/70-clark-street-brooklyn)!' }, '70|CLARK STREET|Brooklyn'],
  [{ text: 'See https://streeteasy.com/building/70-clark-street-brooklyn.' }, '70|CLARK STREET|Brooklyn'],
  [{ text: 'Corner Cafe\nhttps://maps.app.goo.gl/AbC123' }, 'needsPage'],
  [{ text: 'Buffalo\nhttps://maps.app.goo.gl/AbC123' }, 'needsPage'],
  [{ text: 'Cafe\n300 Grand St, Hoboken, NJ 07030\nhttps://maps.app.goo.gl/AbC123' }, 'outsideNyc'],
  [
    { text: 'streeteasy.com/building/70-clark-street-brooklyn beats Hoboken, NJ' },
    '70|CLARK STREET|Brooklyn',
  ],
  [{ text: '40.7201, -73.9602' }, '40.7201|-73.9602'],
  [{ text: 'BBL: 3002350017' }, '3002350017'],
  [{ text: 'Your code is 48213' }, 'none'],
  [
    { url: 'https://redf.in/a', title: '70 Clark St #4B, Brooklyn, NY 11201 | Redfin' },
    '70|CLARK STREET|Brooklyn|11201',
  ],
  [{ url: 'https://www.zillow.com/homedetails/1_zpid', title: 'The Vue - Tempe, AZ | Zillow' }, 'outsideNyc'],
  [
    { url: 'https://www.renthop.com/listings/70-clark-st/4/1', title: '70 Clark Street, Brooklyn' },
    '70|CLARK STREET|Brooklyn',
  ],
  [{ url: 'https://example.com/%E0%A4%A' }, 'none'],
  [{ url: 'javascript:void(0)' }, 'none'],
  [{}, 'none'],
])('%j is %s', (content, expected) => {
  expect(summarizeLocation(parseSharedContent(content))).toBe(expected);
});

test('text over 10,000 characters is refused', () => {
  expect(parseSharedContent({ text: '70 Clark St'.padEnd(10_000) }).kind).toBe('address');
  expect(parseSharedContent({ text: '70 Clark St'.padEnd(10_001) }).kind).toBe('none');
});

test('no content makes the parser throw', () => {
  const prefixes = fc.constantFrom(
    '',
    'geo:',
    'https://streeteasy.com/',
    'https://google.com/maps/',
    'https://waze.com/ul/h',
  );
  const texts = fc.oneof(
    fc.webUrl(),
    fc.tuple(prefixes, fc.fullUnicodeString()).map((parts) => parts.join('')),
  );

  fc.assert(
    fc.property(
      texts,
      texts,
      texts,
      (text, url, title) => 'kind' in parseSharedContent({ text, url, title }),
    ),
  );
});

test('extractUrl returns the link that needs its page', () => {
  const text = 'via https://example.com/about: https://streeteasy.com/rental/4410001, thoughts?';

  expect(extractUrl({ text })).toBe('https://streeteasy.com/rental/4410001');
});

test('extractUrl returns null without a web link', () => {
  expect(extractUrl({ text: '70 Clark St', url: 'geo:40.72,-73.96' })).toBeNull();
});

describe('less common sites', () => {
  testUrls(`
    bhsusa.com/brooklyn/park-slope/70-clark-street-4b/condo/2212345 70|CLARK STREET
    rent.com/new-york/brooklyn-apartments/70-clark-st-4-lv123 70|CLARK STREET
    bing.com/maps?q=70+Clark+St+Brooklyn&cp=40.68~-73.97 70|CLARK STREET|Brooklyn
    bing.com/maps?cp=40.68~-73.97&lvl=17 40.68|-73.97
    citymapper.com/directions?endcoord=40.68,-73.97 40.68|-73.97
    google.com/maps/@?api=1&map_action=pano&viewpoint=40.68,-73.97 40.68|-73.97
    consent.google.com/m?continue=https://www.google.com/maps/place/70%2BClark%2BSt/ 70|CLARK STREET
    propertyinformationportal.nyc.gov/parcels/parcel/3009280001 3009280001
    a810-bisweb.nyc.gov/bisweb/PropertyProfileOverviewServlet?boro=3&houseno=70&street=CLARK+ST 70|CLARK STREET|Brooklyn
  `);
});

test.each([`40°40'48.0"N 73°58'12.0"W`, 'Dropped pin 40.68° N, 73.97° W'])('%s is a pin', (text) => {
  expect(parseSharedContent({ text })).toEqual({
    kind: 'coordinates',
    lat: expect.closeTo(40.68, 6),
    lon: expect.closeTo(-73.97, 6),
  });
});
