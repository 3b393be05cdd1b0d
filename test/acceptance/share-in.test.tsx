import { act, screen, waitFor } from '@testing-library/react-native';

import { createPath } from '../../src/domain/links';
import { createFakeDevice } from '../fakes/fake-device';
import { createLotRow, TEST_BBL } from '../support/lot-rows';
import { renderApp } from '../support/render-app';
import { findHeading, pressButton, submitSearch, typeSearch } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const LISTING_URL = 'https://www.zillow.com/homedetails/120-Alder-St-APT-4-Brooklyn-NY-11226/123_zpid/';
const ID_ONLY_URL = 'https://streeteasy.com/rental/4821907';
const READ_PAGE_LABEL = 'Get the address from streeteasy.com';
const LISTING_PAGE = { html: '<title>120 Alder Street #4 in Flatbush, Brooklyn | StreetEasy</title>' };
const LOT = { address: '120 ALDER STREET', zipcode: 11226, latitude: 40.65, longitude: -73.96 };

async function createEnvironment() {
  const environment = await createTestEnvironment();
  await environment.city.insertRows('pluto', [createLotRow(LOT)]);
  return environment;
}

async function shareContent(content, { pages = {}, prepare = (_environment) => {} } = {}) {
  const environment = await createEnvironment();
  const device = createFakeDevice();
  Object.entries(pages).forEach(([url, page]) => device.web.pagesByUrl.set(url, page));
  prepare(environment);
  const app = await renderApp(environment, { initialUrl: createPath('/share', content), device });
  return { ...environment, app, pageRequests: device.web.requests };
}

async function expectSearchText(text) {
  await pressButton('Search instead');
  await waitFor(() => expect(screen.getByRole('searchbox').props.value).toBe(text));
}

test('acceptance 10: a shared listing URL shows its match, and opens the report', async () => {
  const { app, pageRequests } = await shareContent({ url: LISTING_URL });

  expect(await findHeading('120 Alder Street')).toBeVisible();
  expect(app.getPathname()).toBe('/share');
  await pressButton('Open the report');

  expect(await findHeading('What stands out')).toBeVisible();
  expect(app.getPathname()).toBe(`/building/${TEST_BBL}`);
  expect(pageRequests).toEqual([]);
});

test('only the address of a shared message reaches the city', async () => {
  const { city } = await shareContent({ text: 'Maria says 120 Alder St, Brooklyn is cheap' });

  await findHeading('120 Alder Street');
  expect(JSON.stringify(city.requests)).toMatch(/Alder/);
  expect(JSON.stringify(city.requests)).not.toMatch(/maria|cheap/i);
});

test('a shared URL keeps its own percent escapes', async () => {
  await shareContent({ text: 'https://maps.apple.com/?address=120%20Alder%20St%20%234,%20Brooklyn&t=m' });

  expect(await findHeading('120 Alder Street')).toBeVisible();
});

test('a link to a tax lot shows that lot’s address', async () => {
  await shareContent({ url: `https://whoownswhat.justfix.org/bbl/${TEST_BBL}` });

  expect(await findHeading('120 Alder Street')).toBeVisible();
});

test('a pin asks which building, even on top of the only one', async () => {
  const { app } = await shareContent({ text: 'geo:40.65,-73.96' });

  expect(await findHeading('Which building?')).toBeVisible();
  await pressButton(/^120 Alder Street/);

  await waitFor(() => expect(app.getPathname()).toBe(`/building/${TEST_BBL}`));
});

test('a near miss is offered as a candidate', async () => {
  await shareContent({ text: '122 Alder St, Brooklyn' });

  expect(await findHeading('No exact match')).toBeVisible();
  expect(screen.getByRole('button', { name: /^120 Alder Street/ })).toBeVisible();
});

test('an address outside the city is refused without a request', async () => {
  const { city } = await shareContent({ text: '120 Alder St, Hoboken, NJ' });

  expect(await screen.findByText('Only New York City addresses are supported.')).toBeVisible();
  expect(city.requests).toEqual([]);
});

test('text without an address continues in the search box', async () => {
  await shareContent({ text: 'The Plover & Oak #2' });

  await findHeading('No address found');
  await expectSearchText('The Plover & Oak #2');
});

test('text over the limit names the limit', async () => {
  await shareContent({ text: 'a'.repeat(10_001) });

  expect(await screen.findByText(/The limit is 10,000 characters/)).toBeVisible();
});

test('an offline share finds its match when the connection returns', async () => {
  const { setOffline } = await shareContent(
    { url: LISTING_URL },
    { prepare: (environment) => environment.setOffline(true) },
  );
  await findHeading('You’re offline');

  act(() => setOffline(false));

  expect(await findHeading('120 Alder Street')).toBeVisible();
});

describe('during a geocoder outage', () => {
  const prepare = ({ city }) => city.injectFault({ target: 'geocoder', fault: { status: 503 } });

  test('a retry finds the match', async () => {
    const { city } = await shareContent({ url: LISTING_URL }, { prepare });
    await findHeading('Couldn’t look it up');

    city.clearFaults();
    await pressButton('Retry');

    expect(await findHeading('120 Alder Street')).toBeVisible();
  });

  test('the search box receives the link’s address', async () => {
    await shareContent({ url: LISTING_URL }, { prepare });
    await findHeading('Couldn’t look it up');

    await expectSearchText('120 Alder Street, Brooklyn');
  });
});

describe('a link without an address', () => {
  test('requests nothing until the tap that names its host', async () => {
    const { city, pageRequests } = await shareContent(
      { url: ID_ONLY_URL },
      { pages: { [ID_ONLY_URL]: LISTING_PAGE } },
    );
    await screen.findByRole('button', { name: READ_PAGE_LABEL });
    expect([...pageRequests, ...city.requests]).toEqual([]);

    await pressButton(READ_PAGE_LABEL);

    expect(await findHeading('120 Alder Street')).toBeVisible();
    expect(pageRequests).toEqual([{ url: ID_ONLY_URL, credentials: 'omit' }]);
  });

  test('falls back to search when its page is blocked', async () => {
    await shareContent({ url: ID_ONLY_URL, title: 'Sunny two-bedroom' });

    await pressButton(READ_PAGE_LABEL);

    await findHeading('The site blocks apps');
    await expectSearchText('Sunny two-bedroom');
  });

  test('needs its own tap after another link was read', async () => {
    const { app, pageRequests } = await shareContent(
      { url: ID_ONLY_URL },
      { pages: { [ID_ONLY_URL]: LISTING_PAGE } },
    );
    await pressButton(READ_PAGE_LABEL);
    await findHeading('120 Alder Street');

    act(() => app.device.system.openPath(createPath('/share', { text: 'https://redf.in/a1' })));

    expect(await screen.findByRole('button', { name: 'Get the address from redf.in' })).toBeVisible();
    expect(pageRequests).toHaveLength(1);
  });
});

test('content that arrives after the screen opened replaces the loading state', async () => {
  const { app } = await shareContent({});
  await findHeading('Finding it…');

  act(() => app.device.system.openPath(createPath('/share', { text: LISTING_URL })));
  await findHeading('120 Alder Street');
  await pressButton('Back');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('a listing pasted into the search box shows its match', async () => {
  await renderApp(await createEnvironment());

  await typeSearch(LISTING_URL);
  submitSearch();

  expect(await screen.findByRole('button', { name: 'Open the report' })).toBeVisible();
});
