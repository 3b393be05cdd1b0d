import { screen } from '@testing-library/react-native';

import { createEnvironmentWithRows, createViolationRow, repeatRow } from '../support/housing-rows';
import { createLotRow, TEST_BBL } from '../support/lot-rows';
import { mapResponseBodies } from '../support/map-responses';
import {
  createCorporateOwner,
  getTestBbl,
  getTestBin,
  insertRegisteredBuildings,
} from '../support/owner-rows';
import { openReport, withinSection } from '../support/report-screen';
import { offsetPosition } from '../support/surroundings';
import { createTestEnvironment } from '../support/test-environment';

const REPORT_PATH = `/building/${TEST_BBL}`;

async function openReportOfRows(rowsByTable) {
  await openReport(await createEnvironmentWithRows(rowsByTable), REPORT_PATH);
}

function getOpenViolationsRow() {
  return withinSection('housing').getByLabelText(/^Open violations: /);
}

test('edge case 7: a lot with two buildings shows the searched building’s owner and labels the scope', async () => {
  const environment = await createTestEnvironment();
  await insertRegisteredBuildings(environment.city, [
    { lot: 1, contacts: [createCorporateOwner('FRONT HOUSE LLC')], lotRow: { numbldgs: 2 } },
    {
      lot: 1,
      contacts: [createCorporateOwner('REAR HOUSE LLC')],
      lotRow: null,
      registration: { registrationid: 99, buildingid: 99, bin: getTestBin(99), housenumber: '1R' },
    },
  ]);

  await openReport(environment, `/building/${getTestBbl(1)}?bin=${getTestBin(99)}`);

  expect(withinSection('owner').getByText('Rear House LLC')).toBeOnTheScreen();
  expect(screen.queryByText('Front House LLC')).toBeNull();
  expect(screen.getByText(/2 buildings\. Homes and counts cover the whole lot/)).toBeOnTheScreen();
});

test('edge case 8: an implausible unit count gives no rate per home and no size class', async () => {
  await openReportOfRows({
    pluto: [createLotRow({ unitsres: 2, resarea: 269858 })],
    violations: repeatRow(40, () => createViolationRow()),
  });

  expect(getOpenViolationsRow()).toHaveAccessibleName(/^Open violations: 40\..*all NYC buildings/);
  expect(screen.getByText(/^Number of homes unknown/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/20 per home|size 1–2|1–2 homes/).length).toBe(0);
});

test('edge case 9: zero units give the raw count and the unknown-units label', async () => {
  await openReportOfRows({
    pluto: [createLotRow({ unitsres: 0 })],
    violations: repeatRow(3, () => createViolationRow()),
  });

  expect(getOpenViolationsRow()).toHaveAccessibleName(/^Open violations: 3\..*all NYC buildings/);
  expect(screen.getByText(/The number of homes is unknown/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/NaN|Infinity/).length).toBe(0);
});

test('edge case 10: a violation counts in the period of its inspection, with a later notice or none', async () => {
  await openReportOfRows({
    violations: [
      createViolationRow({ inspectiondate: '2024-12-28', novissueddate: '2025-01-04' }),
      createViolationRow({ inspectiondate: '2024-03-28', novissueddate: null }),
    ],
  });

  expect(withinSection('housing').getByLabelText(/^Violations found each year/)).toHaveAccessibleName(
    /2024: 2, 2025: 0/,
  );
});

test('edge case 15: a new column is ignored, and a row without a class is reported as unreadable', async () => {
  const { city } = await createEnvironmentWithRows({
    violations: [createViolationRow(), createViolationRow({ class: null })],
  });
  const addColumn = (body) => (Array.isArray(body) ? body.map((row) => ({ ...row, new_column: 'x' })) : body);

  await openReport(await createTestEnvironment({ city: mapResponseBodies(city, addColumn) }), REPORT_PATH);

  expect(getOpenViolationsRow()).toHaveAccessibleName(/^Open violations: 1\./);
  expect(
    withinSection('housing').getByText(/^1 entry in the city’s data couldn’t be read/),
  ).toBeOnTheScreen();
});

test('edge case 20: crashes with impossible coordinates are left out without failing the section', async () => {
  const positions = [
    offsetPosition(50),
    { latitude: 40.6465, longitude: -201.2371 },
    { latitude: 0, longitude: 0 },
  ];
  const crashes = [...positions, {}].map((position, index) => ({
    collision_id: index + 1,
    crash_date: '2026-12-01',
    number_of_persons_injured: 0,
    number_of_persons_killed: 0,
    ...position,
  }));

  await openReportOfRows({ crashes });

  expect(withinSection('crime').getByLabelText(/^Traffic crashes nearby: 1\./)).toBeOnTheScreen();
});
