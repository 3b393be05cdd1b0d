import { findRow, getMetric, getSection } from '../../../../test/support/load-report';
import { createLotRow, TEST_BBL } from '../../../../test/support/lot-rows';
import { createPolygon, loadSections, SQUARE_AROUND_LOT } from '../../../../test/support/surroundings';
import { createTestEnvironment } from '../../../../test/support/test-environment';
import { FLOOD_SECTION } from './flood-section';

const PUDDLE_20_METERS_AWAY = createPolygon([
  [20, -10],
  [20, 10],
  [40, 10],
  [40, -10],
]);

async function setUpLot(overrides = {}) {
  const { city, store, setOffline } = await createTestEnvironment();
  await city.insertRows('pluto', [createLotRow(overrides)]);
  return { city, setOffline, loadFlood: (context) => loadSections(store, [FLOOD_SECTION], context) };
}

test.each([
  ['rainfallFlood', 'None mapped', 'Like 92% of NYC lots'],
  ['floodplain', 'Outside', 'Like 92% of NYC lots'],
  ['sandyFlood', 'Outside', 'Like 93% of NYC lots'],
])('%s compares a dry lot with the share of NYC lots', async (key, valueText, sentence) => {
  const { loadFlood } = await setUpLot();

  expect(getMetric(await loadFlood(), key)).toMatchObject({
    value: 0,
    valueText,
    rank: { percentile: 0, sentence },
  });
});

test('a dry lot has no flood standout', async () => {
  const { loadFlood } = await setUpLot();

  expect((await loadFlood()).standouts.items).toEqual([]);
});

test('moderate rainfall flooding beside the building stands out', async () => {
  const { city, loadFlood } = await setUpLot();
  city.addRainfallFlood('moderate', 1, PUDDLE_20_METERS_AWAY);

  const report = await loadFlood();

  expect(getMetric(report, 'rainfallFlood')).toMatchObject({
    value: 1,
    detail: 'Up to 1 foot deep, modeled',
  });
  expect(report.standouts.items).toMatchObject([
    { metricKey: 'rainfallFlood', comparison: 'True of 8% of NYC lots' },
  ]);
});

test('the extreme scenario is shown and never stands out', async () => {
  const { city, loadFlood } = await setUpLot();
  city.addRainfallFlood('extreme', 2, PUDDLE_20_METERS_AWAY);

  const report = await loadFlood();

  expect(findRow(report, 'extremeRainfallFlood')).toMatchObject({
    valueText: 'Nearby',
    detail: '1 foot or deeper, modeled · A projection, so not ranked',
  });
  expect(report.standouts.items).toEqual([]);
});

test('a future high tide is not described as rain depth', async () => {
  const { city, loadFlood } = await setUpLot();
  city.addRainfallFlood('extreme', 3, PUDDLE_20_METERS_AWAY);

  expect(findRow(await loadFlood(), 'extremeRainfallFlood').detail).toBe(
    'Reached by high tides · A projection, so not ranked',
  );
});

test.each([
  [{ firm07_flag: 1 }, 'On the 2007 map only'],
  [{ pfirm15_flag: 1 }, 'On the 2015 map only'],
  [{ firm07_flag: 1, pfirm15_flag: 1 }, 'On the 2007 and 2015 maps'],
])('flags %j put the lot in the floodplain', async (flags, detail) => {
  const { loadFlood } = await setUpLot(flags);

  expect(getMetric(await loadFlood(), 'floodplain')).toMatchObject({ value: 1, valueText: 'Inside', detail });
});

test('the floodplain is unknown without a PLUTO row', async () => {
  const { loadFlood } = await setUpLot({ bbl: '3050019999' });
  const coordinates = { lat: 40.6465, lon: -73.957 };
  const searchedPlace = {
    kind: 'building',
    bbl: TEST_BBL,
    bin: null,
    label: '120 Alder Street',
    zip: null,
    coordinates,
  };

  expect(findRow(await loadFlood({ searchedPlace }), 'floodplain')).toMatchObject({
    kind: 'fact',
    valueText: 'Unknown',
  });
});

test('a floodplain lot outside the Sandy area says that only one point was tested', async () => {
  const { loadFlood } = await setUpLot({ pfirm15_flag: 1 });

  expect(getMetric(await loadFlood(), 'sandyFlood')).toMatchObject({
    valueText: 'Outside',
    detail: 'At one point only. The rest of the lot may have flooded',
  });
});

test('several flood findings make one standout', async () => {
  const { city, loadFlood } = await setUpLot({ pfirm15_flag: 1 });
  await city.insertRows('sandyInundation', [{ id: 0, the_geom: SQUARE_AROUND_LOT }]);

  const report = await loadFlood();

  expect(getMetric(report, 'sandyFlood').valueText).toBe('Inside');
  expect(report.standouts.items).toHaveLength(1);
});

test.each([
  ['sandyInundation', 'sandyFlood'],
  ['rainfallFlood', 'rainfallFlood'],
  ['rainfallFlood', 'extremeRainfallFlood'],
])('a failure of %s makes %s unavailable, not dry', async (target, key) => {
  const { city, loadFlood } = await setUpLot();
  city.injectFault({ target, fault: 'missingColumn' });

  expect(findRow(await loadFlood(), key)).toMatchObject({ kind: 'unavailable', status: 'error' });
});

test('edge case 20: a lot at 0, 0 has no position, so its flood maps are unknown', async () => {
  const { loadFlood } = await setUpLot({ latitude: 0, longitude: 0 });

  expect(findRow(await loadFlood(), 'sandyFlood').text).toContain('no map position');
});

test('the section is offline without a connection or a cached copy', async () => {
  const { loadFlood, setOffline } = await setUpLot();
  setOffline(true);

  expect(getSection(await loadFlood(), 'flood').status).toBe('offline');
});
