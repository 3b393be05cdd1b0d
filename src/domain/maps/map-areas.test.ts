import { createAreaFilter, findMapArea, MAP_AREAS } from './map-areas';

function filterIds(geography, text) {
  return MAP_AREAS[geography].filter(createAreaFilter(text)).map((area) => area.id);
}

test.each(['11249', ' 11211-1234 ', 'zip 11211'])('the filter %j finds ZIP area 11211 alone', (text) => {
  expect(filterIds('zip', text)).toEqual(['11211']);
});

test.each(['PARK slope', 'slope, brooklyn', 'gowan'])('the filter %j finds 11215 by name', (text) => {
  expect(filterIds('zip', text)).toContain('11215');
});

test('a neighborhood’s nickname finds its areas', () => {
  expect(filterIds('zip', 'UWS')).toContain('10024');
});

test.each(['116', '116th', 'the 116th precinct'])('the filter %j finds precinct 116', (text) => {
  expect(filterIds('precinct', text)).toContain('116');
});

test('a precinct number does not match the ZIP codes that begin with it', () => {
  expect(filterIds('precinct', '112')).toEqual(['112']);
});

test('a whole ZIP code finds the precincts that cover it', () => {
  expect(filterIds('precinct', '11211')).toEqual(expect.arrayContaining(['90', '94']));
});

test('a member ZIP code finds its area', () => {
  expect(findMapArea('zip', '11249').id).toBe('11211');
});
