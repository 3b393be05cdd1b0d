import { getItemListPath } from './item-path';

const ZIP_PLACE = { kind: 'zip', zip: '11226' };

test.each([
  ['a class C violation', 'violations', 'C', '/building/3050010010/violations'],
  ['a class I violation', 'violations', 'I', '/building/3050010010/violations?class=I'],
  ['a service request', 'serviceRequests', null, '/building/3050010010/service-requests'],
])('%s links to the list that shows it', (_, source, violationClass, expectedPath) => {
  expect(getItemListPath(ZIP_PLACE, { bbl: '3050010010', source, violationClass })).toBe(expectedPath);
});

test('a request without a lot has no list', () => {
  expect(
    getItemListPath(ZIP_PLACE, { bbl: null, source: 'serviceRequests', violationClass: null }),
  ).toBeNull();
});
