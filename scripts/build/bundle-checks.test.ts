import { findStandInSources } from './bundle-checks';

test.each([
  '/dev/preview/index.ts',
  '/test/fakes/fake-city.ts',
  '/src/domain/bbl.test.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
  '/node_modules/maplibre-gl/dist/maplibre-gl.js',
])('%s is a stand-in', (source) => {
  expect(findStandInSources([source])).toEqual([source]);
});

test('the app and its libraries are not stand-ins', () => {
  expect(findStandInSources(['/src/api/soql.ts', '/node_modules/drizzle-orm/sql/sql.js'])).toEqual([]);
});
