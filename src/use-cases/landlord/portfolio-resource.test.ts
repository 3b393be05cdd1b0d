import { getMetric, loadBuildingReport } from '../../../test/support/load-report';
import {
  createCorporateOwner,
  createPersonContact,
  getTestBbl,
  insertRegisteredBuildings,
} from '../../../test/support/owner-rows';
import { createTestEnvironment } from '../../../test/support/test-environment';
import { parseLandlord } from '../../domain/owner/landlord';
import { createPortfolioResource } from './portfolio-resource';

const OAK = createCorporateOwner('OAK REALTY LLC');
const OFFICER = createPersonContact('HeadOfficer', 'ALEX EXAMPLE');

async function loadPortfolio(buildings, names = { company: 'OAK REALTY LLC' }) {
  const environment = await createTestEnvironment();
  await insertRegisteredBuildings(environment.city, buildings);
  const { data } = await environment.store.load(createPortfolioResource(parseLandlord(names)));
  return {
    ...data,
    ...environment,
    reasons: data.lots.map(({ label, reason }) => [parseInt(label), reason]),
  };
}

test('links by corporation name and by head officer, with the reason', async () => {
  const { reasons } = await loadPortfolio([
    { lot: 1, contacts: [OAK, OFFICER] },
    { lot: 2, contacts: [createCorporateOwner('ELM LLC'), OFFICER] },
    { lot: 3, contacts: [createPersonContact('IndividualOwner', 'ALEX EXAMPLE')] },
  ]);

  expect(reasons).toEqual([
    [1, 'corporation'],
    [2, 'headOfficer'],
    [3, 'individualOwner'],
  ]);
});

test('names match regardless of case, spacing and punctuation', async () => {
  const { totals } = await loadPortfolio([
    { lot: 1, contacts: [OAK, OFFICER] },
    { lot: 2, contacts: [createCorporateOwner(' Oak  Realty, L.L.C.')] },
    {
      lot: 3,
      contacts: [{ ...OFFICER, firstname: 'alex ', lastname: ' Example', businesszip: '11219-1234' }],
    },
  ]);

  expect(totals.lotCount).toBe(3);
});

test.each([
  ['a longer name', createCorporateOwner('RED OAK REALTY II LLC')],
  ['a managing agent of the same company', { ...OAK, type: 'Agent' }],
  ['the same person as a managing agent', { ...OFFICER, type: 'Agent' }],
  ['the same person as the officer of a condo', { ...OFFICER, contactdescription: 'CONDO' }],
  ['the same person as the officer of a co-op', { ...OFFICER, contactdescription: 'CO-OP' }],
  ['the same name at another business ZIP', { ...OFFICER, businesszip: '10016' }],
])('%s links nothing', async (_, contact) => {
  const { reasons } = await loadPortfolio([
    { lot: 1, contacts: [OAK, OFFICER] },
    { lot: 2, contacts: [contact] },
  ]);

  expect(reasons).toEqual([[1, 'corporation']]);
});

test('links one step only', async () => {
  const elm = createCorporateOwner('ELM LLC');
  const { totals } = await loadPortfolio([
    { lot: 1, contacts: [OAK, OFFICER] },
    { lot: 2, contacts: [elm, OFFICER] },
    { lot: 3, contacts: [elm] },
  ]);

  expect(totals.lotCount).toBe(2);
});

test('leaves out a building that a later registration gives to another owner', async () => {
  const { reasons } = await loadPortfolio([
    { lot: 1, contacts: [OAK] },
    { lot: 2, contacts: [OAK], registration: { registrationenddate: '2020-09-01T00:00:00.000' } },
    {
      lot: 2,
      contacts: [createCorporateOwner('BUYER LLC')],
      lotRow: null,
      registration: { registrationid: 99 },
    },
  ]);

  expect(reasons).toEqual([[1, 'corporation']]);
});

test('counts a lot with two linked buildings once', async () => {
  const { totals } = await loadPortfolio([
    { lot: 1, contacts: [OAK], openClasses: 'BC' },
    { lot: 1, contacts: [OAK], lotRow: null, registration: { registrationid: 99, buildingid: 99 } },
  ]);

  expect(totals).toMatchObject({ lotCount: 1, unitCount: 12, openViolationCount: 2 });
});

test('sorts by open violations, without counting class I', async () => {
  const { lots } = await loadPortfolio([
    { lot: 1, contacts: [OAK], openClasses: 'AIII' },
    { lot: 2, contacts: [OAK], openClasses: 'ABC' },
  ]);

  expect(lots).toMatchObject([
    { label: '2 Alder Street', openViolationCount: 3, openClassCCount: 1 },
    { label: '1 Alder Street', openViolationCount: 1, openClassCCount: 0 },
  ]);
});

test('the rate leaves out the violations of lots whose homes are unknown', async () => {
  const { totals } = await loadPortfolio([
    { lot: 1, contacts: [OAK], openClasses: 'ABC' },
    { lot: 2, contacts: [OAK], openClasses: 'AAAA', lotRow: { unitsres: 0 } },
    { lot: 3, contacts: [OAK], openClasses: 'A', lotRow: null },
  ]);

  expect(totals).toMatchObject({ openViolationCount: 8, unknownUnitLotCount: 2, violationsPerUnit: 0.25 });
});

test('a portfolio without any known home has no rate', async () => {
  const { totals } = await loadPortfolio([
    { lot: 1, contacts: [OAK], openClasses: 'ABC', lotRow: { unitsres: 0 } },
  ]);

  expect(totals.violationsPerUnit).toBeNull();
});

test('counts as the report does when rows lack a BBL or have a renumbered lot', async () => {
  const { city, store } = await createTestEnvironment();
  await insertRegisteredBuildings(city, [{ lot: 1, contacts: [OAK], openClasses: 'C' }]);
  const violation = { boroid: 3, block: 5001, class: 'B', violationstatus: 'Open' };
  await city.insertRows('violations', [
    { ...violation, lot: 1 },
    { ...violation, lot: 9001, bbl: getTestBbl(1) },
    { ...violation, lot: 1, violationstatus: 'Close' },
  ]);

  const portfolio = await store.load(createPortfolioResource(parseLandlord({ company: 'OAK REALTY LLC' })));
  const report = await loadBuildingReport(store, getTestBbl(1));

  expect([portfolio.data.lots[0].openViolationCount, getMetric(report, 'openViolations').value]).toEqual([
    3, 3,
  ]);
});

test('a portfolio of 1,200 buildings is complete', async () => {
  const { totals } = await loadPortfolio(
    Array.from({ length: 1200 }, (_, index) => ({
      lot: index + 1,
      contacts: [OAK, OFFICER],
      openClasses: 'AC',
    })),
  );

  expect(totals).toMatchObject({
    lotCount: 1200,
    unitCount: 14_400,
    openViolationCount: 2400,
    openClassCCount: 1200,
  });
});
