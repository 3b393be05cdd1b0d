import fc from 'fast-check';

import { matchAll, matchAny, matchBoundingBox, matchPolygonAt, serializeQuery, soql } from './soql';

describe('soql', () => {
  test('doubles an apostrophe and leaves a backslash alone', () => {
    expect(soql`dba = ${"JOE'S \\ PIZZA"}`.soqlText).toBe("dba = 'JOE''S \\ PIZZA'");
  });

  test('any text becomes exactly one literal with the same value', () => {
    const textArbitrary = fc.stringOf(
      fc.oneof(fc.constantFrom("'", '\\', ' ', '\n', '$&'), fc.fullUnicode()),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const literalBody = /^'((?:[^']|'')*)'$/.exec(soql`${text}`.soqlText)?.[1];

        expect(literalBody?.split("''").join("'")).toBe(text);
      }),
    );
  });

  test('writes an array as a list', () => {
    expect(soql`class IN ${['A', 7]}`.soqlText).toBe("class IN ('A',7)");
  });

  test('nests an expression without quoting it', () => {
    expect(soql`NOT (${soql`class = ${'I'}`})`.soqlText).toBe("NOT (class = 'I')");
  });

  test('collapses whitespace in the template but not in a value', () => {
    expect(soql`street   = ${'4   AVENUE'}`.soqlText).toBe("street = '4   AVENUE'");
  });

  test.each([[NaN], [Infinity], [[]]])('rejects the value %p', (value) => {
    expect(() => soql`x = ${value}`).toThrow(RangeError);
  });
});

describe('conditions', () => {
  test('alternatives keep their precedence inside matchAll', () => {
    expect(matchAll(soql`a`, null, matchAny(soql`b`, soql`c`)).soqlText).toBe('(a) AND ((b) OR (c))');
  });

  test('an empty matchAll adds nothing to an enclosing one', () => {
    expect(matchAll(soql`a`, matchAll(null)).soqlText).toBe('(a)');
  });

  test('matchAny rejects an empty list instead of matching every row', () => {
    expect(() => matchAny(null)).toThrow(RangeError);
  });

  test('a bounding box limits latitude and longitude', () => {
    expect(matchBoundingBox({ south: 40.1, west: -74.2, north: 40.3, east: -73.4 }).soqlText).toBe(
      'latitude BETWEEN 40.1 AND 40.3 AND longitude BETWEEN -74.2 AND -73.4',
    );
  });

  test('a WKT point starts with the longitude', () => {
    expect(matchPolygonAt({ lat: 40.7, lon: -73.9 }).soqlText).toBe(
      "intersects(the_geom, 'POINT(-73.9 40.7)')",
    );
  });
});

describe('serializeQuery', () => {
  test('writes one parameter per clause', () => {
    const parameters = serializeQuery({
      select: ['zip', soql`count(*) AS n`],
      where: soql`class = ${'C'}`,
      group: ['zip'],
      having: soql`n > ${2}`,
      order: ['n DESC', 'zip'],
      limit: 10,
      offset: 20,
    });

    expect(parameters).toEqual({
      $select: 'zip,count(*) AS n',
      $where: "class = 'C'",
      $group: 'zip',
      $having: 'n > 2',
      $order: 'n DESC,zip',
      $limit: '10',
      $offset: '20',
    });
  });

  test('omits empty clauses', () => {
    const parameters = serializeQuery({ select: ['zip'], where: matchAll(), group: [], limit: 1, offset: 0 });

    expect(parameters).toEqual({ $select: 'zip', $limit: '1' });
  });
});
