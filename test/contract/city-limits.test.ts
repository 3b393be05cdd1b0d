import { isInsideCity } from '../../src/domain/geo/city-limits';
import { readDataJson } from './data-directory';

test('the city outline contains every vertex of every precinct', () => {
  const vertices = readDataJson('boundaries', 'y76i-bdw7.json').flatMap((row) =>
    row.the_geom.coordinates.flat(2),
  );

  expect(vertices.length).toBeGreaterThan(90_000);
  expect(vertices.filter(([lon, lat]) => !isInsideCity({ lat, lon }))).toEqual([]);
});
