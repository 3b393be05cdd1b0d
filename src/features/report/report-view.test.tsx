import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { createFakeDevice } from '../../../test/fakes/fake-device';
import { createMetric } from '../../../test/support/create-metric';
import { renderRoutes } from '../../../test/support/render-routes';
import { createTestEnvironment, TEST_TIME } from '../../../test/support/test-environment';
import { createMetricRow } from '../../domain/report/metric';
import { ReportView } from './report-view';

const CLASS_C = {
  ...createMetric({ key: 'classC', value: 14, percentile: 91, isHazard: true, area: { ratio: 4.3 } }),
  label: 'Immediately hazardous',
  explanation: { period: 'Open today', method: 'Divided by the number of homes.', sources: ['violations'] },
  link: { label: 'See the violations', href: '/records' },
};
const HOUSING = {
  name: 'housing',
  title: 'Housing',
  status: 'ok',
  asOf: '2027-01-10',
  rows: [createMetricRow(CLASS_C)],
};
const STANDOUT = {
  metricKey: 'classC',
  sectionName: 'housing',
  badgeText: '4.3×',
  headline: '14 open class C violations',
  comparison: '4.3× the rate in 11226',
  text: '14 open class C violations. 4.3× the rate in 11226.',
  score: 41,
  polarity: 'bad',
  isHazard: true,
};
const REPORT = {
  place: {
    kind: 'building',
    bbl: '3050010010',
    bin: '3100001',
    label: '120 Alder Street',
    zip: '11226',
    coordinates: null,
  },
  title: '120 Alder Street',
  subtitle: 'Flatbush, Brooklyn 11226',
  headerFacts: ['12 homes (size 6–19)', 'Built 1928'],
  pinnedStatuses: [],
  coverageNotes: [],
  standouts: { items: [STANDOUT], isLoading: false, message: null, asOf: '2027-01-10' },
  sections: [HOUSING, { name: 'flood', title: 'Flood', status: 'error' }],
  questions: [],
  relatedLinks: [],
  officialLinks: [{ label: 'HPD Online', href: 'https://example.org/hpd' }],
  sources: [{ source: 'violations', asOf: '2027-01-10' }],
  freshness: { fetchedAt: TEST_TIME, isRefreshing: false, refreshFailure: null, isStored: true },
};
const RESOURCE_KEYS = { housing: ['violations'], flood: ['rain', 'sandy'] };

async function renderReport(overrides = {}, serviceOverrides = {}) {
  const environment = await createTestEnvironment();
  const device = createFakeDevice();
  const services = { ...environment.services, ...device.services, ...serviceOverrides };
  const view = { device, retry: jest.fn(async () => {}), refresh: jest.fn(async () => {}), setReport: null };
  function ReportScreen() {
    const [report, setReport] = useState({ ...REPORT, ...overrides });
    Object.assign(view, { setReport });
    return (
      <ReportView
        model={{ report, resourceKeysBySection: RESOURCE_KEYS }}
        retry={view.retry}
        refresh={view.refresh}
      />
    );
  }
  renderRoutes(
    { index: ReportScreen, records: () => null, compare: () => null },
    { services, store: environment.store },
  );
  await waitFor(() => expect(environment.store.queryClient.isFetching()).toBe(0));
  return view;
}

function layOutBlocks(heightByName) {
  for (const [name, height] of Object.entries(heightByName)) {
    fireEvent(screen.getByTestId(`section-${name}`), 'layout', { nativeEvent: { layout: { height } } });
  }
}

test('the selected chip follows the scroll position', async () => {
  await renderReport();
  layOutBlocks({ standouts: 300, housing: 800, flood: 200 });

  fireEvent.scroll(screen.getByTestId('report-scroll-view'), { nativeEvent: { contentOffset: { y: 500 } } });

  expect(screen.getByRole('tab', { name: 'Housing' })).toBeSelected();
});

function getLastScrollOffset() {
  return ScrollView.prototype.scrollTo.mock.calls.findLast(([target]) => 'y' in target)[0].y;
}

describe('after a chip is pressed', () => {
  // The blocks above Flood, and 12 points of the space above its heading.
  const FLOOD_OFFSET = 300 + 800 + 12;

  beforeEach(async () => {
    await renderReport();
    layOutBlocks({ standouts: 300, housing: 800, flood: 200 });
    fireEvent.press(screen.getByRole('tab', { name: 'Flood' }));
  });

  test('the report scrolls to its section', () => {
    expect(getLastScrollOffset()).toBe(FLOOD_OFFSET);
  });

  test('its section stays in view when one above it grows', () => {
    layOutBlocks({ housing: 950 });

    expect(getLastScrollOffset()).toBe(FLOOD_OFFSET + 150);
  });

  test('a drag ends the jump', () => {
    fireEvent(screen.getByTestId('report-scroll-view'), 'scrollBeginDrag');

    layOutBlocks({ housing: 950 });

    expect(getLastScrollOffset()).toBe(FLOOD_OFFSET);
  });
});

test('a standout opens the period, comparison, method and source of its figure', async () => {
  await renderReport();

  fireEvent.press(screen.getByRole('button', { name: STANDOUT.text }));

  expect(screen.getByText('Open today')).toBeOnTheScreen();
  expect(screen.getByText('NYC buildings. It is also 4.3× the rate in 11226.')).toBeOnTheScreen();
  expect(screen.getByText('Divided by the number of homes.')).toBeOnTheScreen();
  expect(screen.getByText('Housing Preservation and Development · Jan 10, 2027')).toBeOnTheScreen();
});

test('the explanation of a figure leads to its records', async () => {
  await renderReport();
  fireEvent.press(screen.getByRole('button', { name: /^Class C/ }));

  fireEvent.press(screen.getByRole('button', { name: 'See the violations' }));

  expect(screen).toHavePathname('/records');
});

test('a section retries only its own resources', async () => {
  const { retry } = await renderReport();

  fireEvent.press(screen.getByRole('button', { name: 'Couldn’t load — retry' }));

  expect(retry.mock.calls).toEqual([[['rain', 'sandy']]]);
});

test('a section does not render again when another one loads', async () => {
  const readLabel = jest.fn(() => 'Owner of record');
  const row = Object.defineProperty({ kind: 'link', key: 'owner', href: '/records' }, 'label', {
    get: readLabel,
  });
  const housing = { ...HOUSING, rows: [row] };
  const view = await renderReport({
    sections: [housing, { name: 'flood', title: 'Flood', status: 'loading' }],
  });
  readLabel.mockClear();

  act(() => view.setReport({ ...REPORT, sections: [housing, REPORT.sections[1]] }));

  expect(screen.getByText(/Couldn’t load/)).toBeOnTheScreen();
  expect(readLabel).not.toHaveBeenCalled();
});

test('pinned statuses, coverage notes and questions are shown', async () => {
  await renderReport({
    pinnedStatuses: [{ key: 'vacate', title: 'Vacate order in effect', detail: 'Fire damage.' }],
    coverageNotes: ['This building is new.'],
    questions: [
      { key: 'heat', text: 'Was the boiler repaired?', finding: '17 days without heat', priority: 1 },
    ],
  });

  expect(screen.getByRole('alert', { name: /Vacate order in effect/ })).toBeOnTheScreen();
  expect(screen.getByText('This building is new.')).toBeOnTheScreen();
  expect(screen.getByText('Was the boiler repaired?')).toBeOnTheScreen();
});

test('the footer has the caveat and the date of each dataset', async () => {
  await renderReport();

  expect(screen.getByText(/can be late or incomplete.*not affiliated/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Housing code violations, as of Jan 10, 2027')).toBeOnTheScreen();
});

test('an official link opens in the browser', async () => {
  const { device } = await renderReport();

  fireEvent.press(screen.getByRole('link', { name: 'HPD Online' }));

  expect(device.openedUrls).toEqual(['https://example.org/hpd']);
});

test('a link that the phone cannot open is reported', async () => {
  await renderReport({}, { openExternalUrl: () => Promise.reject(new Error('No browser is installed')) });

  fireEvent.press(screen.getByRole('link', { name: 'HPD Online' }));

  expect(await screen.findByText('Couldn’t open the link in a browser.')).toBeOnTheScreen();
});

test('Compare starts with this building', async () => {
  await renderReport();

  fireEvent.press(screen.getByRole('button', { name: 'Compare with another building' }));

  expect(screen).toHavePathnameWithParams('/compare?first=3050010010&firstBin=3100001');
});
