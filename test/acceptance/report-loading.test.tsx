import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../src/domain/calendar';
import { createEnvironmentWithRows, createViolationRow, repeatRow } from '../support/housing-rows';
import { createLotRow, TEST_BBL } from '../support/lot-rows';
import { renderApp } from '../support/render-app';
import { openReport, pullToRefresh, waitForReport, withinSection } from '../support/report-screen';
import { createTestEnvironment } from '../support/test-environment';

const REPORT_PATH = `/building/${TEST_BBL}`;
const RETRY_TEXT = 'Couldn’t load — retry';

function createEnvironment() {
  return createEnvironmentWithRows({ violations: repeatRow(2, () => createViolationRow()) });
}

async function viewAndClose(environment) {
  (await openReport(environment, REPORT_PATH)).unmount();
}

function findOpenViolations(count) {
  return screen.findByLabelText(new RegExp(`^Open violations: ${count}\\.`));
}

test('acceptance 9: offline, a viewed report opens with its age, and an uncached section says it is offline', async () => {
  const environment = await createEnvironment();
  environment.city.injectFault({ target: 'registrations', fault: { status: 503 } });
  await viewAndClose(environment);
  environment.clock.advance(2 * DAY_MS);
  environment.setOffline(true);

  await openReport(environment, REPORT_PATH);

  expect(screen.getByText('You’re offline. This copy is 2 days old.')).toBeOnTheScreen();
  expect(await findOpenViolations(2)).toBeOnTheScreen();
  expect(withinSection('owner').getByText('Not available offline')).toBeOnTheScreen();
});

test('a report opened offline loads when the connection returns', async () => {
  const environment = await createEnvironment();
  environment.setOffline(true);
  await openReport(environment, REPORT_PATH);

  act(() => environment.setOffline(false));

  expect(await findOpenViolations(2)).toBeOnTheScreen();
});

describe('a building that a link opens', () => {
  async function renderWithPlutoFault(fault) {
    const environment = await createEnvironment();
    environment.city.injectFault({ target: 'pluto', fault });
    await renderApp(environment, { initialUrl: REPORT_PATH });
    await screen.findByText('What stands out');
  }

  test('has no title while its address loads', async () => {
    await renderWithPlutoFault('timeout');

    expect(screen.getByLabelText('Loading the title')).toBeOnTheScreen();
    expect(screen.queryByText(/^Block \d+/)).toBeNull();
  });

  test('is titled by its block and lot when its address fails to load', async () => {
    await renderWithPlutoFault('malformedBody');

    expect(await screen.findByText(/^Block \d+, Lot \d+$/)).toBeOnTheScreen();
  });
});

describe('a 311 query that never responds', () => {
  async function renderWithPending311(policy = {}) {
    const environment = await createTestEnvironment({ policy });
    await environment.city.insertRows('pluto', [createLotRow()]);
    await environment.city.insertRows(
      'violations',
      repeatRow(30, () => createViolationRow({ class: 'C' })),
    );
    environment.city.injectFault({ target: 'serviceRequests', fault: 'timeout' });
    await renderApp(environment, { initialUrl: REPORT_PATH });
  }

  test('edge case 21: the other sections and the standouts do not wait for it', async () => {
    await renderWithPending311();

    expect(await screen.findByText(/^30 open class C violations, /)).toBeOnTheScreen();
    expect(await findOpenViolations(30)).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading Service Requests')).toBeOnTheScreen();
  });

  test('edge case 21: its section offers a retry after the timeout', async () => {
    await renderWithPending311({ timeoutMs: 2_000, bulkTimeoutMs: 2_000 });
    await waitForReport();

    expect(withinSection('serviceRequests').getByRole('button', { name: RETRY_TEXT })).toBeOnTheScreen();
  });
});

test('retry loads a failed section and requests nothing for the others', async () => {
  const environment = await createEnvironment();
  environment.city.injectFault({ target: 'registrations', fault: { status: 503 } });
  await openReport(environment, REPORT_PATH);
  environment.city.clearFaults();
  environment.city.requests.length = 0;

  fireEvent.press(withinSection('owner').getByRole('button', { name: RETRY_TEXT }));

  expect(await withinSection('owner').findByText(/^As of /)).toBeOnTheScreen();
  expect(new Set(environment.city.requests.map(({ target }) => target))).toEqual(new Set(['registrations']));
});

test.each([
  ['pull to refresh', pullToRefresh],
  ['the Refresh button', () => fireEvent.press(screen.getByLabelText('Refresh'))],
])('%s ignores the cache', async (_, refreshReport) => {
  const environment = await createEnvironment();
  await openReport(environment, REPORT_PATH);
  await environment.city.insertRows('violations', [createViolationRow()]);

  refreshReport();

  expect(await findOpenViolations(3)).toBeOnTheScreen();
  await waitForReport();
});

test('a failed refresh keeps the figures and states their age', async () => {
  const environment = await createEnvironment();
  await openReport(environment, REPORT_PATH);
  environment.clock.advance(3 * HOUR_MS);
  environment.city.injectFault({ target: 'all', fault: { status: 500 } });

  pullToRefresh();

  await waitFor(() => screen.getByText('Couldn’t refresh. This copy is 3 hours old.'));
  await waitForReport();
  expect(await findOpenViolations(2)).toBeOnTheScreen();
});

test.each([
  [23, 2],
  [25, 3],
])(
  'after %i hours, a restart shows %i open violations where one was added',
  async (hourCount, expectedCount) => {
    const environment = await createEnvironment();
    await viewAndClose(environment);
    await environment.city.insertRows('violations', [createViolationRow()]);
    environment.clock.advance(hourCount * HOUR_MS);

    await openReport(environment, REPORT_PATH);

    expect(await findOpenViolations(expectedCount)).toBeOnTheScreen();
  },
);
