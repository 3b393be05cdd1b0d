import { renderHook } from '@testing-library/react-native';

import { useStableStandouts } from './use-stable-standouts';

function createSummary(metricKeys, isLoading = true) {
  const items = metricKeys.map((metricKey) => ({ metricKey, isHazard: metricKey === 'classC' }));
  return { items, isLoading, message: null, asOf: null };
}

/** Renders each summary in turn, and returns the keys of the items shown last. */
function renderSummaries(initialProps, ...laterSummaries) {
  const { result, rerender } = renderHook(useStableStandouts, { initialProps });
  for (const summary of laterSummaries) rerender(summary);
  return result.current.map((item) => item.metricKey);
}

test('an item with a higher score is appended while the report loads', () => {
  expect(renderSummaries(createSummary(['heat']), createSummary(['sheds', 'heat']))).toEqual([
    'heat',
    'sheds',
  ]);
});

test('a superseded item stays while the report loads', () => {
  expect(renderSummaries(createSummary(['heat']), createSummary(['sheds']))).toEqual(['heat', 'sheds']);
});

test('a fourth item waits until the report has loaded', () => {
  expect(renderSummaries(createSummary(['a', 'b', 'c', 'd']))).toEqual(['a', 'b', 'c']);
});

test('a hazard does not wait', () => {
  expect(renderSummaries(createSummary(['a', 'b', 'c']), createSummary(['a', 'classC', 'b', 'c']))).toEqual([
    'a',
    'b',
    'c',
    'classC',
  ]);
});

test('the loaded report has the items and order of the summary', () => {
  expect(renderSummaries(createSummary(['heat', 'a']), createSummary(['d', 'c', 'b', 'a'], false))).toEqual([
    'd',
    'c',
    'b',
    'a',
  ]);
});
