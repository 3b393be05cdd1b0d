import { fireEvent, screen } from '@testing-library/react-native';

import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { TABLES } from '../fakes/tables';
import { expectAccessibleControls } from '../support/accessible-controls';
import { renderApp } from '../support/render-app';
import { waitForReport } from '../support/report-screen';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

const getSampleCity = shareSampleCity();
const { troubled, clean } = FEATURED_LOTS;
const REPORT_PATH = `/building/${troubled.bbl}`;
const LOAD_OPTIONS = { timeout: 45_000, interval: 250 };

async function renderPath(initialUrl) {
  await renderApp(await createTestEnvironment({ city: getSampleCity() }), { initialUrl });
}

describe('every control has a role, a name and its state', () => {
  test.each([REPORT_PATH, '/zip/11226'])('in the report at %s', async (path) => {
    await renderPath(path);

    await waitForReport();

    expectAccessibleControls();
  });

  test.each([
    [`${REPORT_PATH}/violations`, '38 open violations'],
    [`${REPORT_PATH}/restaurants`, /^As of/],
    [`/compare?first=${troubled.bbl}`, /side by side/],
    [`/compare?first=${troubled.bbl}&second=${clean.bbl}`, 'Full reports'],
    ['/school/02M002', 'Homes in the zone'],
  ])('at %s', async (path, loadedText) => {
    await renderPath(path);

    await screen.findAllByText(loadedText, {}, LOAD_OPTIONS);

    expectAccessibleControls();
  });

  test('on a restaurant’s screen', async () => {
    const [{ id }] = await getSampleCity().runSql(
      `SELECT min(camis) AS id FROM "${TABLES.restaurantInspections.id}"`,
    );
    await renderPath(`/restaurant/${id}`);

    await screen.findByText('Inspections');

    expectAccessibleControls();
  });

  test.each([
    ['metric', REPORT_PATH, /^Open violations: /, 'About this figure'],
    ['export', REPORT_PATH, 'Export', 'Export this report'],
    ['filter', `${REPORT_PATH}/violations`, 'Topic', 'All topics'],
  ])('in the %s sheet', async (_, path, buttonLabel, sheetText) => {
    await renderPath(path);

    fireEvent.press(await screen.findByLabelText(buttonLabel, {}, LOAD_OPTIONS));
    await screen.findByText(sheetText);

    expectAccessibleControls();
  });
});
