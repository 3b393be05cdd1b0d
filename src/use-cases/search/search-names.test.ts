import { createCorporateOwner, createPersonContact } from '../../../test/support/owner-rows';
import { createTestEnvironment, shareSampleCity } from '../../../test/support/test-environment';
import { searchLandlords } from './search-landlords';
import { searchRestaurants } from './search-restaurants';

const RESTAURANT_NAMES = [
  "JOE'S PIZZA",
  "JOE'S PIZZA OF PARK SLOPE",
  'CAFÉ TANAGER',
  "P.J. O'PLOVER'S",
  '100% JUICE',
  'JALAPEÑO HUT',
  'SALT & SORREL',
];

const getCity = shareSampleCity({ scale: 'empty' });

beforeAll(async () => {
  const inspections = [
    { inspection_date: '2025-03-01T00:00:00.000', grade: 'A' },
    { inspection_date: '2026-03-01T00:00:00.000', grade: 'B' },
    { inspection_date: '2026-11-01T00:00:00.000' },
  ];
  await getCity().insertRows(
    'restaurantInspections',
    RESTAURANT_NAMES.flatMap((dba, index) =>
      inspections.map((row) => ({ ...row, dba, camis: String(50 - index) })),
    ),
  );
  await getCity().insertRows('registrationContacts', [
    createCorporateOwner('OAK REALTY LLC'),
    createCorporateOwner('Oak Realty, L.L.C.'),
    createPersonContact('HeadOfficer', "Dana O'Sample"),
    createPersonContact('Agent', 'SAM AGENTSON', { corporationname: 'AGENTSON MANAGEMENT' }),
    createPersonContact('HeadOfficer', 'PAT BOARDMAN', { contactdescription: 'CONDO' }),
  ]);
});

async function runSearch(search, text) {
  const { services } = await createTestEnvironment({ city: getCity() });
  return search(services.portal, text);
}

test.each([
  ['joes pizza', "Joe's Pizza"],
  ['JOE’S  PIZZA', "Joe's Pizza"],
  ['cafe tanager', 'Café Tanager'],
  ['Café', 'Café Tanager'],
  ['jalapeno', 'Jalapeño Hut'],
  ['pj oplovers', "P.J. O'Plover's"],
  ['100% juice', '100% Juice'],
  ['salt and sorrel', 'Salt & Sorrel'],
])('"%s" finds the restaurant first', async (text, expectedTitle) => {
  expect((await runSearch(searchRestaurants, text))[0].title).toBe(expectedTitle);
});

test('a restaurant has the grade of its newest graded inspection', async () => {
  expect(await runSearch(searchRestaurants, 'tanager')).toMatchObject([{ grade: 'B' }]);
});

test.each(['%', 'pi_za', 'pi%za', "x' OR '1'='1"])('"%s" is text and matches nothing', async (text) => {
  expect(await runSearch(searchRestaurants, text)).toEqual([]);
});

test.each(['oak realty', 'Oak Realty LLC', 'oak realty, l.l.c.'])(
  '"%s" finds the company once',
  async (text) => {
    expect(await runSearch(searchLandlords, text)).toMatchObject([{ title: 'Oak Realty LLC' }]);
  },
);

test.each(['dana o’sample', "O'Sample, Dana", 'osample', "Dana J. O'Sample"])(
  '"%s" finds the person',
  async (text) => {
    expect(await runSearch(searchLandlords, text)).toMatchObject([
      { title: "Dana O'Sample", subtitle: 'Head officer · Business ZIP 11219' },
    ]);
  },
);

test.each(['agentson', 'boardman'])('the agent or condo officer "%s" is no landlord', async (text) => {
  expect(await runSearch(searchLandlords, text)).toEqual([]);
});
