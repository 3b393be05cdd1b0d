import { createTestEnvironment } from '../../../test/support/test-environment';
import { listRecentSearches } from '../../storage/recent-search-repository';
import { listVisitedBuildings } from '../../storage/visited-building-repository';
import { clearRecentSearches, recordOpenedResult } from './recent-searches';

const BUILDING = {
  kind: 'building',
  bbl: '3050010010',
  bin: null,
  label: '120 Alder Street',
  zip: '11226',
  coordinates: null,
};

async function openResults(results, isSearch = true) {
  const { services } = await createTestEnvironment();
  for (const result of results) await recordOpenedResult(services, result, isSearch);
  return services.database;
}

test('keeps all six kinds, newest first', async () => {
  const results = [
    BUILDING,
    { kind: 'zip', zip: '11215' },
    ...['neighborhood', 'restaurant', 'school', 'landlord'].map((kind) => ({
      kind,
      title: 'Title',
      subtitle: '',
      path: `/${kind}`,
    })),
  ];

  expect(await listRecentSearches(await openResults(results))).toEqual(results.toReversed());
});

test('drops the oldest search beyond 20', async () => {
  const results = Array.from({ length: 21 }, (_, index) => ({ kind: 'zip', zip: String(10001 + index) }));

  expect(await listRecentSearches(await openResults(results))).toEqual(results.slice(1).toReversed());
});

test('moves a repeated search to the top, under its latest address', async () => {
  const results = [BUILDING, { kind: 'zip', zip: '11215' }, { ...BUILDING, label: '122 Alder Street' }];

  expect(await listRecentSearches(await openResults(results))).toEqual([results[2], results[1]]);
});

test('a place opened from a list is no recent search', async () => {
  expect(await listRecentSearches(await openResults([BUILDING], false))).toEqual([]);
});

test('clearing also forgets the opened addresses', async () => {
  const database = await openResults([BUILDING]);

  await clearRecentSearches(database);

  expect([await listRecentSearches(database), await listVisitedBuildings(database)]).toEqual([[], []]);
});
