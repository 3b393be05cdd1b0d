import { findRow, getMetric, getSection } from '../../../../test/support/load-report';
import { createLotRow } from '../../../../test/support/lot-rows';
import {
  createSchoolLocationRow,
  createSchoolResultRows,
  loadSections,
  SQUARE_AROUND_LOT,
} from '../../../../test/support/surroundings';
import { createTestEnvironment } from '../../../../test/support/test-environment';
import { SCHOOLS_SECTION } from './schools-section';

/** Ten elementary schools, 17K001 to 17K010. School n is 100 n meters away and has 9 n percent at grade level. */
async function setUpSchools() {
  const { city, store } = await createTestEnvironment();
  const numbers = Array.from({ length: 10 }, (_, index) => index + 1);
  const toDbn = (number) => `17K${String(number).padStart(3, '0')}`;
  await city.insertRows('pluto', [createLotRow()]);
  await city.insertRows(
    'schoolResults',
    numbers.flatMap((number) =>
      createSchoolResultRows(toDbn(number), 'Elementary', [number * 0.1, number * 0.08]),
    ),
  );
  await city.insertRows(
    'schoolLocations',
    numbers.map((number) => createSchoolLocationRow(toDbn(number), number * 100)),
  );
  return {
    city,
    addZone: (table, row) => city.insertRows(table, [{ the_geom: SQUARE_AROUND_LOT, ...row }]),
    loadSchools: () => loadSections(store, [SCHOOLS_SECTION]),
  };
}

function listLinkedPaths(report, keyPrefix) {
  return getSection(report, 'schools').rows.flatMap((row) =>
    row.key.startsWith(keyPrefix) ? [row.href] : [],
  );
}

test('names the zoned school and links to it', async () => {
  const { addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K007' });

  expect(findRow(await loadSchools(), 'elementaryZone:17K007')).toMatchObject({
    label: 'P.S. 7 Alder',
    detail: 'Zoned elementary school',
    href: '/school/17K007',
  });
});

test('ranks the zoned school among schools of its level only', async () => {
  const { city, addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K007' });
  await city.insertRows('schoolResults', createSchoolResultRows('17K400', 'Middle', [0.01, 0.01]));

  expect(getMetric(await loadSchools(), 'elementarySchoolResults')).toMatchObject({
    valueText: '63%',
    detail: 'At grade level: reading 70%, math 56% · 2024–25',
    rank: { sentence: 'Higher than 60% of NYC elementary schools' },
  });
});

test('uses only the newest year of results', async () => {
  const { city, addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K007' });
  await city.insertRows(
    'schoolResults',
    createSchoolResultRows('17K007', 'Elementary', [1, 1], { school_year: 2023 }),
  );

  expect(getMetric(await loadSchools(), 'elementarySchoolResults').value).toBe(63);
});

test('a school with grades 6 to 12 shows tests as a middle school and graduation as a high school', async () => {
  const { city, addZone, loadSchools } = await setUpSchools();
  await city.insertRows('schoolResults', [
    ...createSchoolResultRows('17K500', 'High School', [0.9]),
    ...createSchoolResultRows('17K500', 'Middle', [0.4, 0.4]),
  ]);
  await addZone('middleZones', { dbn: '17K500' });
  await addZone('highZones', { dbn: '17K500' });

  const report = await loadSchools();

  expect(['middleSchoolResults', 'highSchoolResults'].map((key) => getMetric(report, key).value)).toEqual([
    40, 90,
  ]);
});

test('a standout does not name the school', async () => {
  const { addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K010' });

  expect((await loadSchools()).standouts.items).toMatchObject([
    { headline: '90% of students test at grade level at the zoned elementary school', polarity: 'good' },
  ]);
});

test('lists each school of a shared zone, with the remarks', async () => {
  const { addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K002, 17K009', remarks: 'PS 2 and PS 9 share a zone.' });

  const report = await loadSchools();

  expect(listLinkedPaths(report, 'elementaryZone:')).toEqual(['/school/17K002', '/school/17K009']);
  expect(findRow(report, 'elementaryZoneRemarks').text).toBe('PS 2 and PS 9 share a zone.');
});

test('a choice district is a normal result', async () => {
  const { addZone, loadSchools } = await setUpSchools();
  await addZone('highZones', { remarks: 'Citywide High School Choice' });

  expect(findRow(await loadSchools(), 'highZone')).toMatchObject({
    label: 'No zoned high school',
    detail: 'Citywide High School Choice',
  });
});

test('a zoned school that no list has is named by its DBN', async () => {
  const { addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K999' });

  expect(findRow(await loadSchools(), 'elementaryZone:17K999')).toMatchObject({
    label: 'School 17K999',
    detail: 'Zoned elementary school · No published results',
  });
});

test('states the edition of the zone map', async () => {
  const { loadSchools } = await setUpSchools();

  expect(findRow(await loadSchools(), 'schoolZoneEdition').text).toContain('2024–25');
});

test('a withdrawn edition makes the zone unknown, not absent', async () => {
  const { city, loadSchools } = await setUpSchools();
  city.injectFault({ target: 'middleZones', fault: { status: 404 } });

  expect(findRow(await loadSchools(), 'middleZone')).toMatchObject({
    label: 'Zoned middle school',
    valueText: 'Unknown',
  });
});

test('a failed zone lookup is unavailable, not absent', async () => {
  const { city, loadSchools } = await setUpSchools();
  city.injectFault({ target: 'middleZones', fault: { status: 500 } });

  expect(findRow(await loadSchools(), 'middleZone').kind).toBe('unavailable');
});

test('the zones still show when the results fail', async () => {
  const { city, addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K007' });
  city.injectFault({ target: 'schoolResults', fault: { status: 500 } });

  const report = await loadSchools();

  expect(findRow(report, 'elementaryZone:17K007').detail).toBe('Zoned elementary school');
  expect(findRow(report, 'nearbySchools').kind).toBe('unavailable');
});

test('the nearest schools do not repeat the result of a zoned school', async () => {
  const { addZone, loadSchools } = await setUpSchools();
  await addZone('elementaryZones', { dbn: '17K001' });

  expect(findRow(await loadSchools(), 'nearbySchool:17K001').detail).toBe('330 ft · Zoned, see above');
});

test('edge case 20: lists the nearest five schools that have results and a real position', async () => {
  const { city, loadSchools } = await setUpSchools();
  await city.insertRows('schoolResults', createSchoolResultRows('17K600', 'Elementary', [0.5, 0.5]));
  await city.insertRows('schoolLocations', [
    createSchoolLocationRow('17K600', 0, { latitude: 'NULL', longitude: '0' }),
    createSchoolLocationRow('17K700', 10),
  ]);

  expect(listLinkedPaths(await loadSchools(), 'nearbySchool:')).toEqual(
    [1, 2, 3, 4, 5].map((number) => `/school/17K00${number}`),
  );
});
