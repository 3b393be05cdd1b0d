import fc from 'fast-check';

import { formatName, formatSentenceCase, formatStreetAddress } from './text-case';

test.each([
  '34-12 Juniper Court',
  '12A Avenue J',
  '12 Avenue J',
  '12 St Marks Place',
  '100 McDonald Avenue',
  '455 FDR Drive',
  '1 Avenue of the Americas',
  '44 1/2 MacDougal Street',
  '9 West 42nd Street',
])('formatStreetAddress restores %s from upper case', (expected) => {
  expect(formatStreetAddress(expected.toUpperCase())).toBe(expected);
});

test.each([
  ['530 WEST   27 STREET', '530 West 27th Street'],
  ['31-12 111 AVENUE', '31-12 111th Avenue'],
  ['1 1 PLACE', '1 1st Place'],
  ['23 AVENUE', '23rd Avenue'],
  ['100 MC DONALD AVENUE', '100 McDonald Avenue'],
])('formatStreetAddress(%j) is %s', (text, expected) => {
  expect(formatStreetAddress(text)).toBe(expected);
});

test.each([
  "Joe's Pizza",
  "Mary O'Brien-Smith",
  'John Example III',
  'Juniper Court HDFC',
  'BRG Realty L.L.C.',
  'Friends of the Park NYC LLC',
  'The Juniper Group',
  'P.S. 11 The Juniper School',
  'Café Été',
])('formatName restores %s from upper case', (expected) => {
  expect(formatName(expected.toUpperCase())).toBe(expected);
});

test('formatName changes only the case of a name', () => {
  const names = fc.stringMatching(/^[A-Z0-9'.&-]{1,12}( [A-Z0-9'.&-]{1,12}){0,4}$/);

  fc.assert(fc.property(names, (name) => formatName(name).toUpperCase() === name));
});

test('formatSentenceCase capitalizes sentences and keeps acronyms and codes', () => {
  expect(formatSentenceCase('NO HEAT IN  APT 4B, 2ND STORY. REPORTED TO HPD')).toBe(
    'No heat in apt 4B, 2nd story. Reported to HPD',
  );
});
