import { screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '../../src/app/+native-intent';
import { createLotRow, TEST_BBL } from '../support/lot-rows';
import { renderApp } from '../support/render-app';
import { findHeading, pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const REPORT_PATH = `/building/${TEST_BBL}`;
const LOTS = [
  { address: '120 ALDER STREET', zipcode: 11226, latitude: 40.65, longitude: -73.96 },
  { address: '9 PIPIT LANE', bbl: '3000200002', zipcode: 11226 },
  { address: '9 PIPIT LANE', bbl: '2000300003', zipcode: 10458 },
];

/** Starts the app from a link, on its first launch. The test renderer takes only a path, so the redirect runs here. */
async function launchFromLink(url) {
  const environment = await createTestEnvironment();
  await environment.city.insertRows('pluto', LOTS.map(createLotRow));
  return renderApp(environment, { initialUrl: redirectSystemPath({ path: url }), isFirstLaunch: true });
}

test.each([
  `cityaddress://building/${TEST_BBL}`,
  `cityaddress://lookup?q=${TEST_BBL}`,
  'cityaddress://lookup?q=120+Alder+St',
  'cityaddress://lookup?q=Plover%20%26%20Oak%2C%20120%20Alder%20St%20%234%2C%20Brooklyn%2C%20100%25',
  'cityaddress://lookup?q=Apt #4 & 5, 120 Alder St, Brooklyn, 100%',
  'cityaddress://lookup?q=120 Alder St, rear door',
])('%s opens the report without a tap', async (url) => {
  const app = await launchFromLink(url);

  expect(await findHeading('What stands out')).toBeVisible();
  expect(app.getPathname()).toBe(REPORT_PATH);
});

test.each(['cityaddress://zip/11226', 'cityaddress://lookup?q=11226'])(
  '%s opens the ZIP report',
  async (url) => {
    const app = await launchFromLink(url);

    expect(await findHeading('What stands out')).toBeVisible();
    expect(app.getPathname()).toBe('/zip/11226');
  },
);

test('Back skips the lookup that opened a report', async () => {
  const app = await launchFromLink('cityaddress://lookup?q=120+Alder+St');
  await findHeading('What stands out');

  await pressButton('Back');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test.each([
  ['cityaddress://lookup?q=9+Pipit+Lane', 'Which one?'],
  ['cityaddress://lookup?q=122+Alder+St', 'No exact match'],
  ['cityaddress://lookup?q=120+Alder+St,+Nutley', 'No exact match'],
  ['cityaddress://lookup?q=120+Alder+St,+Hoboken', 'Outside the city'],
  [`cityaddress://lookup?q=${'a'.repeat(201)}`, 'Too long to read'],
  ['cityaddress://lookup', 'Which address?'],
  ['cityaddress://lookup?q=120+Alder+St&q=9+Pipit+Lane', 'This link is unclear'],
  ['cityaddress://lookup?q=https%3A%2F%2Fredf.in%2Fa1', 'One more step'],
  ['cityaddress://share?text=a&text=b', 'This link is unclear'],
  ['cityaddress://dataUrl=cityaddressShareKey#weburl', 'Finding it…'],
  ['geo:0,0?q=120%20Alder%20St%20%234,%20Brooklyn', '120 Alder Street'],
  ['cityaddress://building/12%', 'This link doesn’t name a building'],
  ['cityaddress://whats-new/zip%3A11226', 'This place isn’t starred'],
  ['cityaddress://no/such/route', 'This link leads nowhere'],
])('%s shows "%s"', async (url, heading) => {
  await launchFromLink(url);

  expect(await findHeading(heading)).toBeVisible();
});

test('a lookup of a name reaches the search box after Onboarding', async () => {
  await launchFromLink('cityaddress://lookup?q=Park+Slope');

  await pressButton('Get started');

  await waitFor(() => expect(screen.getByRole('searchbox').props.value).toBe('Park Slope'));
});
