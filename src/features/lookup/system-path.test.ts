import fc from 'fast-check';

import { redirectSystemPath } from './system-path';

const redirectPath = (path) => redirectSystemPath({ path });
const readParameter = (path, name) => new URL(path, 'https://app.test').searchParams.get(name);

test.each([
  ['cityaddress://building/3012340056?bin=3000001', '/building/3012340056?bin=3000001'],
  ['cityaddress:///zip/11215', '/zip/11215'],
  ['CityAddress://zip/11215#top', '/zip/11215'],
  ['cityaddress://', '/'],
  ['cityaddress://dataUrl=cityaddressShareKey?nonce=1#weburl', '/share'],
  ['geo:40.7,-73.9?z=3', '/share?text=geo%3A40.7%2C-73.9%3Fz%3D3'],
])('%s opens %s', (url, expectedPath) => {
  expect(redirectPath(url)).toBe(expectedPath);
});

test.each([
  '/zip/11215',
  'exp+app://expo-development-client/?url=a',
  'cityaddress://expo-development-client/?url=a',
])('%s is left to the router', (url) => {
  expect(redirectPath(url)).toBe(url);
});

test('unescaped delimiters in a typed link stay text', () => {
  const path = redirectPath('cityaddress://share?text=Oak & Elm #4, 100%&title=Home');

  expect([readParameter(path, 'text'), readParameter(path, 'title')]).toEqual(['Oak & Elm #4, 100%', 'Home']);
});

test('any encoded text reaches its route unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.fullUnicodeString()), (text) => {
      const path = redirectPath(`cityaddress://lookup?q=${encodeURIComponent(text)}`);

      expect(readParameter(path, 'q')).toBe(text);
    }),
  );
});

test('any link of the app, and any geo URI, becomes a path with no host', () => {
  const prefixes = fc.constantFrom('cityaddress:', 'cityaddress:////', 'cityaddress://share?text=', 'geo:');
  fc.assert(
    fc.property(prefixes, fc.oneof(fc.string(), fc.string16bits()), (prefix, text) => {
      expect(redirectPath(prefix + text)).toMatch(/^\/(?![/\\])/);
    }),
    { numRuns: 2000 },
  );
});
