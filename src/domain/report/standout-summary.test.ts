import { createMetric } from '../../../test/support/create-metric';
import { createMetricRow } from './metric';
import { summarizeStandouts } from './standout-summary';

function createHousingSection(metricOverrides = {}) {
  const metric = { ...createMetric({ percentile: 50 }), ...metricOverrides };
  return {
    name: 'housing',
    title: 'Housing',
    status: 'ok',
    asOf: '2027-01-10',
    rows: [createMetricRow(metric)],
  };
}

function getMessage(sections, hasPinnedStatus = false) {
  return summarizeStandouts({ sections, hasPinnedStatus, comparisonArea: 'the ZIP' }).message;
}

test('a complete report without standouts says that nothing is unusual', () => {
  expect(getMessage([createHousingSection()])).toBe('Nothing unusual stands out compared with the ZIP.');
});

test('a pinned status changes the message to "Nothing else"', () => {
  expect(getMessage([createHousingSection()], true)).toBe('Nothing else stands out compared with the ZIP.');
});

test('a loading baseline withholds the verdict', () => {
  expect(getMessage([createHousingSection({ rank: { status: 'loading' } })])).toMatch(/^Still comparing/);
});

test('a failed baseline is named', () => {
  const section = createHousingSection({ rank: { status: 'failed', reason: '' } });

  expect(getMessage([section])).toBe('Nothing so far. Some ranks couldn’t load.');
});

test('an offline section is named', () => {
  const sections = [createHousingSection(), { name: 'owner', title: 'Owner', status: 'offline' }];

  expect(getMessage(sections, true)).toBe('Nothing else so far. The Owner section isn’t available offline.');
});
