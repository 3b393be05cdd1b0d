import { createLotRow } from '../../../../test/support/lot-rows';
import {
  createCorporateOwner,
  createPersonContact,
  getTestBbl,
  getTestBin,
  insertRegisteredBuildings,
} from '../../../../test/support/owner-rows';
import { createTestEnvironment } from '../../../../test/support/test-environment';
import { resolveModel } from '../../resources/model-observer';
import { OWNER_SECTION } from './owner-section';

const OAK = createCorporateOwner('OAK REALTY LLC');
const OFFICER = createPersonContact('HeadOfficer', 'ALEX EXAMPLE');
const SECOND_BUILDING = {
  lot: 1,
  contacts: [createCorporateOwner('REAR HOUSE CORP')],
  lotRow: null,
  registration: { registrationid: 99, buildingid: 99, bin: getTestBin(99), housenumber: '1R' },
};

async function createEnvironment(buildings) {
  const environment = await createTestEnvironment();
  await insertRegisteredBuildings(environment.city, buildings);
  return environment;
}

async function loadSection({ store }, bin = getTestBin(1)) {
  const context = { bbl: getTestBbl(1), bin, searchedPlace: null, today: '2027-01-11' };
  const content = await resolveModel(store, (read) => OWNER_SECTION.buildContent(context, read));
  return { ...content, labels: content.rows?.map((row) => row.label ?? row.text) };
}

async function loadUnregisteredSection(lotRow) {
  const environment = await createTestEnvironment();
  await environment.city.insertRows('pluto', [createLotRow({ bbl: getTestBbl(1), ...lotRow })]);
  return loadSection(environment);
}

test('keeps the owner, the head officer and the managing agent apart', async () => {
  const agent = createPersonContact('Agent', 'SAM SAMPLE', { corporationname: 'ELM MANAGEMENT' });

  const { rows } = await loadSection(await createEnvironment([{ lot: 1, contacts: [agent, OFFICER, OAK] }]));

  expect(rows.slice(0, 3)).toMatchObject([
    { label: 'Oak Realty LLC', detail: 'Owner · Last registered on Aug 20, 2026' },
    { label: 'Alex Example', detail: 'Head officer' },
    { label: 'Elm Management', detail: 'Managing agent' },
  ]);
});

test('edge case 7: shows the owner of the searched building on a lot with two', async () => {
  const environment = await createEnvironment([{ lot: 1, contacts: [OAK] }, SECOND_BUILDING]);

  const sections = [await loadSection(environment), await loadSection(environment, getTestBin(99))];

  expect(sections.map(({ labels }) => labels[0])).toEqual(['Oak Realty LLC', 'Rear House Corp']);
});

test('lists every registration of the lot without a BIN', async () => {
  const { labels } = await loadSection(
    await createEnvironment([{ lot: 1, contacts: [OAK] }, SECOND_BUILDING]),
    null,
  );

  expect(labels.slice(1)).toEqual(['1 Alder Street', 'Oak Realty LLC', '1R Alder Street', 'Rear House Corp']);
});

test('says so when only another building of the lot is registered', async () => {
  const { labels } = await loadSection(
    await createEnvironment([{ lot: 1, contacts: [OAK] }]),
    getTestBin(99),
  );

  expect(labels[0]).toMatch(/^This building has no registration of its own/);
});

test('shows the registration with the latest end date', async () => {
  const registration = { registrationid: 99, registrationenddate: '2019-09-01T00:00:00.000' };
  const formerOwner = { lot: 1, contacts: [createCorporateOwner('SELLER LLC')], lotRow: null, registration };

  const { labels } = await loadSection(await createEnvironment([formerOwner, { lot: 1, contacts: [OAK] }]));

  expect(labels).toEqual(['Oak Realty LLC', 'No other buildings linked']);
});

test('counts the other buildings and lists the three with most open violations', async () => {
  const buildings = ['AAAAA', '', 'A', 'AAA', 'AA'].map((openClasses, index) => ({
    lot: index + 1,
    contacts: [OAK],
    openClasses,
  }));

  const { labels } = await loadSection(await createEnvironment(buildings));

  expect(labels.slice(1)).toEqual([
    'Linked to 4 other buildings',
    '4 Alder Street',
    '5 Alder Street',
    '3 Alder Street',
    'See all 5 buildings',
  ]);
});

test('shows the owner when the linked buildings fail', async () => {
  const environment = await createEnvironment([{ lot: 1, contacts: [OAK] }]);
  environment.city.injectFault({ target: 'violations', fault: { status: 503 } });

  const { rows } = await loadSection(environment);

  expect(rows).toMatchObject([{ label: 'Oak Realty LLC' }, { kind: 'unavailable', status: 'error' }]);
});

test('sends two requests for the name and five for the linked buildings', async () => {
  const environment = await createEnvironment([1, 2].map((lot) => ({ lot, contacts: [OAK, OFFICER] })));

  await loadSection(environment);

  expect(environment.city.requests).toHaveLength(7);
});

test('a building that must register and has not shows the tax owner and prompts a question', async () => {
  expect(await loadUnregisteredSection({})).toMatchObject({
    labels: ['Harbor Lantern Realty LLC', 'No registration found'],
    questions: [{ finding: 'The city lists no registration for this building.' }],
  });
});

test('a two-family home is not called exempt, because its owner can live elsewhere', async () => {
  expect(await loadUnregisteredSection({ unitsres: 2, resarea: 2000 })).toMatchObject({
    labels: [expect.any(String), 'Not registered, and may not need to be'],
    questions: [],
  });
});

test.each([
  ['public housing', { ownername: 'NYC HOUSING AUTHORITY' }],
  ['an office building', { unitsres: 0, resarea: 0, bldgclass: 'O5' }],
])('%s is exempt', async (_, lotRow) => {
  expect(await loadUnregisteredSection(lotRow)).toMatchObject({
    labels: [expect.any(String), 'Registration not required'],
    questions: [],
  });
});

test('a failed request is not shown as unregistered', async () => {
  const environment = await createEnvironment([{ lot: 1, contacts: [OAK] }]);
  environment.city.injectFault({ target: 'registrationContacts', fault: { status: 500 } });

  expect((await loadSection(environment)).status).toBe('error');
});

test.each([
  ['2026-09-01', 0],
  ['2025-09-01', 1],
])('a registration that ended on %s prompts %i question', async (endDate, questionCount) => {
  const registration = { registrationenddate: `${endDate}T00:00:00.000` };

  const { questions } = await loadSection(
    await createEnvironment([{ lot: 1, contacts: [OAK], registration }]),
  );

  expect(questions).toHaveLength(questionCount);
});

test('a portfolio far above the city’s rate prompts a question', async () => {
  const buildings = [
    { lot: 1, contacts: [OAK] },
    { lot: 2, contacts: [OAK], openClasses: 'B'.repeat(60) },
  ];

  const { questions } = await loadSection(await createEnvironment(buildings));

  expect(questions).toMatchObject([{ finding: expect.stringContaining('have 60 open violations') }]);
});
