import fc from 'fast-check';

import { parsePage } from './parse-page';

const LISTING_URL = 'https://streeteasy.com/rental/4410001';
const CLARK_STREET = { kind: 'address', houseNumber: '70', street: 'CLARK STREET', borough: 'Brooklyn' };

function createPostalAddress(streetAddress) {
  return {
    '@type': 'PostalAddress',
    streetAddress,
    addressLocality: 'Brooklyn Heights',
    addressRegion: 'NY',
  };
}

function createJsonLdPage(...nodes) {
  return `<title>For rent</title><script type="application/ld+json">${JSON.stringify({ '@graph': nodes })}</script>`;
}

test('reads the address in the title, with its entities decoded', () => {
  const html =
    '<title>70 Clark Street &#35;4B in Brooklyn&nbsp;Heights | StreetEasy</title><svg><title>Map</title></svg>';

  expect(parsePage(html, LISTING_URL)).toEqual(CLARK_STREET);
});

test.each(['og:title', 'og:description'])('reads the address in %s', (property) => {
  expect(parsePage(`<meta property="${property}" content="70 Clark St, Brooklyn">`, LISTING_URL)).toEqual(
    CLARK_STREET,
  );
});

test("reads the listing's address in JSON-LD, not the broker's", () => {
  const html = createJsonLdPage(
    { '@type': 'RealEstateAgent', address: createPostalAddress('1 Broker Street') },
    {
      '@type': 'ItemPage',
      mainEntity: { '@type': 'Apartment', address: createPostalAddress('70 Clark St #4B') },
    },
  );

  expect(parsePage(html, LISTING_URL)).toEqual(CLARK_STREET);
});

test('picks no address from a page that lists several', () => {
  const html = createJsonLdPage(
    { '@type': 'Apartment', address: createPostalAddress('70 Clark St') },
    { '@type': 'Apartment', address: createPostalAddress('12 Hicks St') },
  );

  expect(parsePage(html, 'https://streeteasy.com/for-rent/brooklyn')).toEqual({ kind: 'none' });
});

test('reads a pin when the page has no address', () => {
  const html = createJsonLdPage({ '@type': 'Place', geo: { latitude: '40.72', longitude: -73.96 } });

  expect(parsePage(html, LISTING_URL)).toEqual({ kind: 'coordinates', lat: 40.72, lon: -73.96 });
});

test('a listing in another state is outside the city', () => {
  expect(parsePage('<title>300 Grand St, Hoboken, NJ 07030 | Zillow</title>', LISTING_URL)).toEqual({
    kind: 'outsideNyc',
  });
});

test.each([
  '<title>Error 403: Access Denied</title>',
  '<title>Just a moment...</title>',
  '<title>Are You a Robot? | Redfin</title>',
  '<script>window.KPSDK={}</script>',
])('%s is a challenge page', (html) => {
  expect(parsePage(html, LISTING_URL)).toEqual({ kind: 'blocked' });
});

test('the target of a short link identifies the address even when its page is blocked', () => {
  const finalUrl = 'https://streeteasy.com/building/70-clark-street-brooklyn';

  expect(parsePage('<title>Just a moment...</title>', finalUrl)).toEqual(CLARK_STREET);
});

test('no JSON-LD value or markup makes the parser throw', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.string(), (value, markup) => {
      const html = `${createJsonLdPage(value, { address: value, geo: value })}<script type="application/ld+json">${markup}`;
      return 'kind' in parsePage(html, markup);
    }),
  );
});
