import { createPath, getRestaurantPath, getSchoolPath } from '../../src/domain/links';
import type { FakeCity } from '../../test/fakes/fake-city';
import { FEATURED_LOTS } from '../../test/fakes/sample-city/featured-lots';
import { TABLES } from '../../test/fakes/tables';
import { createRequestScenes, type Scene } from './scene';
import { pressButtons, queryText, typeText, visitLots } from './scene-steps';

const { troubled, longNames } = FEATURED_LOTS;
const LISTING_URL = 'https://listings.example.com/rental/4821907';
const LANDLORD_PATH = createPath('/landlord', { company: 'HARBOR LANTERN REALTY LLC' });

function getSharePath(text: string): string {
  return createPath('/share', { text });
}

/** `sortExpression` is an aggregate over the restaurant's rows, and the highest wins. */
function findRestaurantPath(sortExpression: string) {
  const sql = `SELECT camis FROM "${TABLES.restaurantInspections.id}" GROUP BY camis ORDER BY ${sortExpression} DESC, camis LIMIT 1`;
  return async (city: FakeCity) => getRestaurantPath(await queryText(city, sql));
}

async function findZonedSchoolPath(city: FakeCity): Promise<string> {
  const sql = `SELECT min(dbn) FROM "${TABLES.elementaryZones.id}" WHERE length(dbn) = 6`;
  return getSchoolPath(await queryText(city, sql));
}

const SEARCH_TAB_SCENES: Scene[] = [
  { name: 'search-empty', expectedText: 'What you can look up' },
  { name: 'search-recents', setUp: visitLots(['troubled', 'longNames', 'vacated']), expectedText: 'Recent' },
  { name: 'search-full', interact: typeText('alder'), expectedText: 'Addresses', isLong: true },
  { name: 'search-long-text', interact: typeText('featherstonehaugh'), expectedText: 'Landlords' },
  {
    name: 'search-near-miss',
    interact: typeText('121 Alder Street, Brooklyn'),
    expectedText: 'No exact match',
  },
  { name: 'search-no-results', interact: typeText('zzzqqq'), expectedText: 'No results' },
  {
    name: 'search-outside-city',
    interact: typeText('100 Washington St, Hoboken, NJ'),
    expectedText: 'Only New York City',
  },
  {
    name: 'search-too-long',
    interact: typeText(`${troubled.address}. ${'Sunny two-bedroom. '.repeat(12)}`),
    expectedText: 'too long to search',
  },
  { name: 'search-link', interact: typeText(LISTING_URL), expectedText: 'listings.example.com' },
  ...createRequestScenes('search', { interact: typeText('alder') }),
];

const SHARE_SCENES: Scene[] = [
  {
    name: 'share-full',
    path: getSharePath(`Look: ${troubled.address} ${LISTING_URL}`),
    expectedText: 'Open the report',
  },
  {
    name: 'share-long-text',
    path: getSharePath(`${longNames.address}. ${'Sunny two-bedroom. '.repeat(40)}`),
    expectedText: 'Open the report',
  },
  { name: 'share-candidates', path: getSharePath('120 Alder Street'), expectedText: 'Which one?' },
  { name: 'share-page-offer', path: getSharePath(LISTING_URL), expectedText: 'One more step' },
  {
    name: 'share-page-blocked',
    path: getSharePath(LISTING_URL),
    interact: pressButtons(/^Get the address/),
    expectedText: 'blocks apps',
  },
  {
    name: 'share-outside-city',
    path: getSharePath('100 Washington St, Hoboken, NJ'),
    expectedText: 'Outside the city',
  },
  { name: 'share-empty', path: getSharePath('See you at six'), expectedText: 'No address found' },
  ...createRequestScenes('share', { path: getSharePath(troubled.address) }),
  {
    name: 'lookup-candidates',
    path: createPath('/lookup', { q: '120 Alder Street' }),
    expectedText: 'Which one?',
  },
  { name: 'lookup-empty', path: '/lookup', expectedText: 'Which address?' },
  { name: 'not-found', path: '/no-such-screen', expectedText: 'leads nowhere' },
];

const RESULT_SCENES: Scene[] = [
  { name: 'landlord-full', path: LANDLORD_PATH, expectedText: 'Most open violations first', isLong: true },
  {
    name: 'landlord-long-text',
    setUp: typeText('featherstonehaugh memorial boulevard preservation'),
    interact: pressButtons(/Development Fund/),
    expectedText: 'Most open violations first',
  },
  {
    name: 'landlord-empty',
    path: createPath('/landlord', { company: 'NO SUCH OWNER LLC' }),
    expectedText: 'No buildings found',
  },
  {
    name: 'landlord-export',
    path: LANDLORD_PATH,
    interact: pressButtons('Export'),
    expectedText: 'Export this list',
  },
  ...createRequestScenes('landlord', { path: LANDLORD_PATH }),

  {
    name: 'restaurant-full',
    path: findRestaurantPath('count(*)'),
    expectedText: 'Inspections',
    isLong: true,
  },
  { name: 'restaurant-long-text', path: findRestaurantPath('max(length(dba))'), expectedText: 'Inspections' },
  { name: 'restaurant-empty', path: getRestaurantPath('99999999'), expectedText: 'no such restaurant' },
  ...createRequestScenes('restaurant', { path: findRestaurantPath('count(*)') }),

  { name: 'school-full', path: findZonedSchoolPath, expectedText: 'Results', isLong: true },
  { name: 'school-empty', path: getSchoolPath('32K999'), expectedText: 'no such school' },
  ...createRequestScenes('school', { path: findZonedSchoolPath }),
];

export const SEARCH_SCENES = [...SEARCH_TAB_SCENES, ...SHARE_SCENES, ...RESULT_SCENES];
