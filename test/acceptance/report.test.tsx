import { fireEvent, screen } from '@testing-library/react-native';

import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { renderApp } from '../support/render-app';
import { openReport, withinSection } from '../support/report-screen';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

const getSampleCity = shareSampleCity();

async function openSampleReport(path) {
  return openReport(await createTestEnvironment({ city: getSampleCity() }), path);
}

function openFeaturedReport(name) {
  return openSampleReport(`/building/${FEATURED_LOTS[name].bbl}`);
}

test('acceptance 2: class C violations far above the ZIP stand out with a ratio and the raw count', async () => {
  await openFeaturedReport('troubled');

  const standout = withinSection('standouts').getByRole('button', { name: /^14 open class C violations/ });

  expect(standout).toHaveTextContent(/\d× the rate per home in 11226/);
});

test.each(['troubled', 'clean', 'harassment', 'flooded'])(
  'acceptance 4: no text in the report of the %s lot says "safe" or "dangerous"',
  async (name) => {
    await openFeaturedReport(name);

    expect(withinSection('standouts').getAllByRole('button').length).toBeGreaterThan(0);
    expect(screen.queryAllByText(/safe|dangerous/i).map((text) => text.props.children)).toEqual([]);
  },
);

test('acceptance 5: a 12-home building is compared with buildings with 6–19 homes', async () => {
  await openFeaturedReport('troubled');

  expect(withinSection('housing').getByLabelText(/^Open violations: 38\./)).toHaveTextContent(
    /Higher than \d+% of NYC buildings with 6–19 homes/,
  );
});

test('a vacate order is pinned above the standouts', async () => {
  await openFeaturedReport('vacated');

  expect(withinSection('standouts').getByRole('alert', { name: /Vacate order in effect/ })).toBeOnTheScreen();
});

test('a building’s report leads to the report of its ZIP', async () => {
  await openFeaturedReport('troubled');

  fireEvent.press(screen.getByText('See the report for ZIP 11226'));

  expect(await screen.findByRole('heading', { name: '11226' })).toBeOnTheScreen();
});

test('a ZIP report ranks its figures among ZIP codes and has no Compare', async () => {
  await openSampleReport('/zip/11226');

  expect(withinSection('housing').getAllByText(/^Higher than \d+% of .*ZIP/).length).toBeGreaterThan(0);
  expect(screen.queryByLabelText('Compare with another building')).toBeNull();
});

test.each([
  ['/building/12345', 'This link doesn’t name a building'],
  ['/building/3999990001', 'The city lists no such lot'],
  ['/zip/112', 'This link doesn’t name a ZIP code'],
  ['/zip/07030', 'No report for 07030'],
])('%s explains why there is no report', async (initialUrl, expectedTitle) => {
  await renderApp(await createTestEnvironment({ city: getSampleCity() }), { initialUrl });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('What stands out')).toBeNull();
});
