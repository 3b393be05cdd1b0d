import { createMetric } from '../../../test/support/create-metric';
import { selectHeadlineRows } from './headline-rows';

const createRow = (key, value, kind = 'metric') => ({
  kind,
  key,
  metric: createMetric({ key, value, percentile: 50 }),
});
const selectKeys = (rows, standouts = []) => selectHeadlineRows({ rows }, standouts).map((row) => row.key);

test('the first figure is joined by the next one that has records', () => {
  const rows = [
    createRow('cases', 0),
    createRow('harassment', 0),
    createRow('evictions', 2),
    createRow('other', 1),
  ];

  expect(selectKeys(rows)).toEqual(['cases', 'evictions']);
});

test('every standout is included, beside the first figure', () => {
  const rows = ['violations', 'rats', 'heat', 'bedbugs'].map((key) => createRow(key, 5));

  expect(selectKeys(rows, [{ metricKey: 'bedbugs' }, { metricKey: 'heat' }])).toEqual([
    'violations',
    'heat',
    'bedbugs',
  ]);
});

test('every flood zone that the place is in is included', () => {
  const rows = [
    createRow('rain', 0, 'status'),
    createRow('floodplain', 1, 'status'),
    createRow('sandy', 1, 'status'),
  ];

  expect(selectKeys(rows)).toEqual(['rain', 'floodplain', 'sandy']);
});

test('a missing part is always included', () => {
  const rows = [{ kind: 'unavailable', key: 'heat' }, createRow('violations', 1), createRow('rats', 1)];

  expect(selectKeys(rows)).toEqual(['violations', 'rats', 'heat']);
});

test('the Owner section shows the owner and the linked buildings', () => {
  const rows = ['owner', 'agent', 'linkedBuildings'].map((key) => ({ kind: 'fact', key }));

  expect(selectKeys(rows)).toEqual(['owner', 'linkedBuildings']);
});
