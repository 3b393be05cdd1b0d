import { createMetric } from '../../../test/support/create-metric';
import { createMetricRow } from '../../domain/report/metric';
import { createDisplayRows } from './display-rows';

function createFactRow(fields) {
  return {
    kind: 'fact',
    key: 'fact',
    icon: null,
    label: '',
    detail: null,
    valueText: null,
    href: null,
    ...fields,
  };
}

function createResultRow(href) {
  const link = { label: 'See the school', href };
  return createMetricRow({ ...createMetric({ percentile: 50 }), detail: 'Reading 56%', link });
}

const SCHOOL_ROW = createFactRow({
  icon: 'school',
  label: 'P.S. 7',
  detail: 'Zoned',
  href: '/school/17K007',
});

test('a zoned school and its result share a row', () => {
  expect(createDisplayRows([SCHOOL_ROW, createResultRow('/school/17K007')])).toMatchObject([
    { metric: { label: 'P.S. 7', detail: 'Zoned · Reading 56%' } },
  ]);
});

test('a school does not take the result of another school', () => {
  expect(createDisplayRows([SCHOOL_ROW, createResultRow('/school/17K008')])).toHaveLength(2);
});

test('icons are removed when a fact has none', () => {
  const rows = createDisplayRows([createFactRow({ icon: 'owner' }), createFactRow({})]);

  expect(rows).toMatchObject([{ icon: null }, { icon: null }]);
});

test('icons stay when only a note has none', () => {
  const rows = [createFactRow({ icon: 'rain' }), { kind: 'note', key: 'note', text: '' }];

  expect(createDisplayRows(rows)).toEqual(rows);
});
