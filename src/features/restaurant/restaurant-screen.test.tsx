import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';
import { createInspectionRow } from '../../../test/support/surroundings';
import { createTestEnvironment } from '../../../test/support/test-environment';
import { DAY_MS } from '../../domain/calendar';

const initialUrl = '/restaurant/50000001';
const MICE_FINDING = {
  violation_description: 'Evidence of mice or live mice in the kitchen.',
  critical_flag: 'Critical',
};

async function setUpRestaurant(rows = [{}]) {
  const environment = await createTestEnvironment();
  await environment.city.insertRows('restaurantInspections', rows.map(createInspectionRow));
  return environment;
}

async function openRestaurant(rows) {
  const view = await renderApp(await setUpRestaurant(rows), { initialUrl });
  await screen.findByRole('heading', { name: "Alder's Pizza" });
  return view;
}

test('shows the address, the grade and its inspection date', async () => {
  await openRestaurant([{ grade: 'B', score: 20 }]);

  expect(screen.getByText('124 Alder Street, Brooklyn 11226')).toBeOnTheScreen();
  expect(screen.getAllByText('Grade B')).toHaveLength(2);
  expect(screen.getByText('Inspected Jun 1, 2026')).toBeOnTheScreen();
});

test.each([
  [{ grade: 'Z' }, 'Grade pending'],
  [{ grade: 'P' }, 'Grade pending'],
  [{ grade: 'N' }, 'Not yet graded'],
  [{ grade: null, score: 5 }, 'Not yet graded'],
  [{ grade: null, score: null, inspection_date: '1900-01-01T00:00:00.000' }, 'Not yet inspected'],
])('states %j as "%s"', async (row, expectedText) => {
  await openRestaurant([row]);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('gives a finding a plain title above the city’s wording', async () => {
  await openRestaurant([MICE_FINDING]);

  expect(screen.getByText('Signs of mice')).toBeOnTheScreen();
  expect(screen.getByText(MICE_FINDING.violation_description)).toBeOnTheScreen();
});

test('an older inspection opens on a press', async () => {
  await openRestaurant([{}, { ...MICE_FINDING, inspection_date: '2025-03-04T00:00:00.000' }]);
  expect(screen.queryByText('Signs of mice')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /Mar 4, 2025/, expanded: false }));

  expect(screen.getByText('Signs of mice')).toBeOnTheScreen();
});

test('mentions a later inspection that gave no grade', async () => {
  await openRestaurant([{}, { grade: null, score: 31, inspection_date: '2026-12-01T00:00:00.000' }]);

  expect(screen.getByText(/later inspection, on Dec 1, 2026, scored 31 points/)).toBeOnTheScreen();
});

describe('a closure', () => {
  const closure = { grade: null, score: 60, action: 'Establishment Closed by DOHMH. Violations were cited.' };

  test('is announced while no reopening follows it', async () => {
    await openRestaurant([closure]);

    expect(screen.getByRole('alert')).toHaveTextContent(/Closed by the Health Department.*Jun 1, 2026/);
  });

  test('is history after a reopening', async () => {
    const reopening = {
      action: 'Establishment re-opened by DOHMH.',
      inspection_date: '2026-06-05T00:00:00.000',
    };
    await openRestaurant([closure, reopening]);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('opens the map at the restaurant', async () => {
  const view = await openRestaurant();

  fireEvent.press(screen.getByRole('link', { name: /See on the map/ }));

  expect(view.getSearchParams()).toMatchObject({ layer: 'restaurants', pin: '40.64695,-73.957' });
});

test('edge case 20: draws no map for a restaurant at 0, 0', async () => {
  await openRestaurant([{ latitude: 0, longitude: 0 }]);

  expect(screen.queryByLabelText(/^Map of/)).toBeNull();
});

test.each(['/restaurant/99', '/restaurant/pizza%27'])('%s is not found', async (url) => {
  await renderApp(await setUpRestaurant(), { initialUrl: url });

  expect(await screen.findByText('The city lists no such restaurant')).toBeOnTheScreen();
});

test('shows a skeleton while it loads', async () => {
  await renderApp(await setUpRestaurant(), { initialUrl });

  expect(screen.getByRole('progressbar', { name: 'Loading the restaurant' })).toBeOnTheScreen();
  await screen.findByText('Inspections');
});

test('a retry recovers from a failure', async () => {
  const environment = await setUpRestaurant();
  environment.city.injectFault({ target: 'restaurantInspections', fault: 'malformedBody' });
  await renderApp(environment, { initialUrl });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  environment.city.clearFaults();

  fireEvent.press(retryButton);

  expect(await screen.findByText('Inspected Jun 1, 2026')).toBeOnTheScreen();
});

test('loads when the connection returns', async () => {
  const environment = await setUpRestaurant();
  environment.setOffline(true);
  await renderApp(environment, { initialUrl });
  await screen.findByText('Not available offline');

  act(() => environment.setOffline(false));

  expect(await screen.findByText('Inspected Jun 1, 2026')).toBeOnTheScreen();
});

test('opens offline from the cache, with its age', async () => {
  const environment = await setUpRestaurant();
  const firstView = await renderApp(environment, { initialUrl });
  await screen.findByText('Inspections');
  firstView.unmount();
  environment.clock.advance(2 * DAY_MS);
  environment.setOffline(true);

  await renderApp(environment, { initialUrl });

  expect(await screen.findByText('You’re offline. This copy is 2 days old.')).toBeOnTheScreen();
});
