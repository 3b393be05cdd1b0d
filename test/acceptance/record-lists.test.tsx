import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import {
  createEnvironmentWithRows,
  createEvictionRow,
  createViolationRow,
  repeatRow,
} from '../support/housing-rows';
import { getMetric, loadBuildingReport } from '../support/load-report';
import { TEST_BBL } from '../support/lot-rows';
import { renderApp } from '../support/render-app';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

const BUILDING_PATH = `/building/${TEST_BBL}`;
const MICE_TEXT = '§ 27-2017.4 REMOVE MICE AND SEAL THEIR ENTRY HOLES';
const VIOLATIONS = [
  createViolationRow({ apartment: '2A' }),
  createViolationRow({ apartment: '4B', class: 'C', ordernumber: '569', novdescription: MICE_TEXT }),
];

const getSampleCity = shareSampleCity();

async function openPath(path, rowsByTable = { violations: VIOLATIONS }) {
  return renderApp(await createEnvironmentWithRows(rowsByTable), { initialUrl: path });
}

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('edge case 14: one index number in two boroughs and an exact repeat are two evictions', async () => {
  const bronxRow = createEvictionRow({ court_index_number: '70001/24', borough: 'BRONX' });
  await openPath(BUILDING_PATH, { evictions: [bronxRow, bronxRow, { ...bronxRow, borough: 'QUEENS' }] });
  expect(await screen.findByRole('button', { name: /^Evictions: 2\./ })).toBeOnTheScreen();

  await pressByRole('link', 'See the eviction dates');

  expect(await screen.findByRole('heading', { name: '2 evictions in 5 years' })).toBeOnTheScreen();
  expect(screen.getAllByText('May 20, 2025')).toHaveLength(2);
});

test.each(['2026-04-04', null])(
  'edge case 10: a violation is dated by its inspection when its notice date is %s',
  async (noticeDate) => {
    const violation = createViolationRow({ inspectiondate: '2026-03-28', novissueddate: noticeDate });

    await openPath(`${BUILDING_PATH}/violations`, { violations: [violation] });

    expect(await screen.findByRole('button', { name: /^Damaged plaster/ })).toHaveTextContent(/Mar 28, 2026/);
  },
);

test('the report’s count opens a list with the same total', async () => {
  await openPath(BUILDING_PATH);

  await pressByRole('link', 'See all 2 open violations');

  expect(await screen.findByRole('heading', { name: '2 open violations' })).toBeOnTheScreen();
});

test('a violation opens the city’s text and its official record', async () => {
  const { device } = await openPath(`${BUILDING_PATH}/violations`);

  await pressByRole('button', /^Mice\. Class C, immediately hazardous/);
  await pressByRole('link', 'See it on HPD Online');

  expect(screen.getByText(MICE_TEXT)).toBeOnTheScreen();
  expect(device.openedUrls).toEqual(['https://hpdonline.nyc.gov/hpdonline/building/4321/violations']);
});

test('violations filter by apartment', async () => {
  await openPath(`${BUILDING_PATH}/violations`);

  await pressByRole('button', 'Apartment');
  await pressByRole('radio', /^Apt 2A/);

  expect(await screen.findByRole('heading', { name: '1 open violation' })).toBeOnTheScreen();
  expect(screen.getByText('Damaged plaster')).toBeOnTheScreen();
});

test('a link preselects a topic, and an empty result offers to clear it', async () => {
  await openPath(`${BUILDING_PATH}/violations?topic=mold&class=Z`);
  await screen.findByText('No violation matches these filters.');

  await pressByRole('button', 'Clear filters');

  expect(await screen.findByRole('heading', { name: '2 open violations' })).toBeOnTheScreen();
});

test('the last page ends the list', async () => {
  await openPath(`${BUILDING_PATH}/violations`, { violations: repeatRow(101, () => createViolationRow()) });

  fireEvent.press(await screen.findByText('Show more'));

  await waitFor(() => expect(screen.queryAllByText('Show more').length).toBe(0));
});

test('a failed list offers a retry and never reads as empty', async () => {
  const environment = await createEnvironmentWithRows({ violations: VIOLATIONS });
  environment.city.injectFault({ target: 'violations', fault: { status: 503 } });
  await renderApp(environment, { initialUrl: `${BUILDING_PATH}/violations` });
  await screen.findByText('Couldn’t load');
  environment.city.clearFaults();

  await pressByRole('button', 'Retry');

  expect(await screen.findByText('Mice')).toBeOnTheScreen();
});

test('an uncached list says that it is not available offline', async () => {
  const environment = await createEnvironmentWithRows({});
  environment.setOffline(true);

  await renderApp(environment, { initialUrl: `${BUILDING_PATH}/court-cases` });

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test.each([
  ['/building/3099999999/evictions', 'The city lists no such lot'],
  ['/building/oak/evictions', 'This link doesn’t name a building'],
  [`${BUILDING_PATH}/permits`, 'What stands out'],
])('the link %s leads to “%s”', async (path, text) => {
  await openPath(path);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each(['sheds', 'construction'])('the list of %s agrees with the report’s count', async (kind) => {
  const environment = await createTestEnvironment({ city: getSampleCity() });
  const { value, link } = getMetric(
    await loadBuildingReport(environment.store, FEATURED_LOTS.ordinaryMedium.bbl),
    kind,
  );

  await renderApp(environment, { initialUrl: link.href });

  expect(await screen.findByRole('heading', { name: new RegExp(`^${value} buildings?$`) })).toBeOnTheScreen();
});

test('a nearby restaurant opens its own screen', async () => {
  const environment = await createTestEnvironment({ city: getSampleCity() });
  const app = await renderApp(environment, {
    initialUrl: `/building/${FEATURED_LOTS.ordinaryMedium.bbl}/restaurants`,
  });

  fireEvent.press((await screen.findAllByRole('button', { name: /Grade A/ }))[0]);

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/restaurant\/\d+$/));
});
