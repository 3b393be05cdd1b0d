import { act, renderHook } from '@testing-library/react-native';

import { createMetric } from '../../../test/support/create-metric';
import { createReport, createSection } from '../../../test/support/create-report';
import { compareReports } from '../../domain/compare/compare-reports';
import { createMetricRow } from '../../domain/report/metric';
import { useRowOrder } from './use-row-order';

function createRankedReport(violationPercentile, evictionPercentile) {
  const violations = createMetric({ key: 'violations', percentile: violationPercentile });
  const evictions = createMetric({ key: 'evictions', percentile: evictionPercentile ?? 0 });
  if (evictionPercentile === null) evictions.rank = { status: 'loading' };
  return createReport({
    sections: [createSection([violations, evictions].map((metric) => createMetricRow(metric)))],
  });
}

const LOADING = compareReports(createRankedReport(60, null), createRankedReport(50, 5));
const LOADED = compareReports(createRankedReport(60, 95), createRankedReport(50, 5));

function renderAfterTimeout() {
  const hook = renderHook(useRowOrder, { initialProps: LOADING });
  act(() => jest.runOnlyPendingTimers());
  return hook;
}

beforeEach(() => void jest.useFakeTimers());

test('rows wait for ranks that arrive before the timeout, and show sorted', () => {
  const { result, rerender } = renderHook(useRowOrder, { initialProps: LOADING });
  expect(result.current.status).toBe('waiting');

  rerender(LOADED);

  expect(result.current).toMatchObject({
    status: 'sorted',
    rows: [{ key: 'evictions' }, { key: 'violations' }],
  });
});

test('a rank that arrives after the rows show does not move them', () => {
  const { result, rerender } = renderAfterTimeout();

  rerender(LOADED);

  expect(result.current).toMatchObject({
    status: 'outdated',
    rows: [{ key: 'violations' }, { key: 'evictions' }],
  });
});

test('sortRows applies the late ranks', () => {
  const { result, rerender } = renderAfterTimeout();
  rerender(LOADED);

  act(() => void ('sortRows' in result.current && result.current.sortRows()));

  expect(result.current).toMatchObject({
    status: 'sorted',
    rows: [{ key: 'evictions' }, { key: 'violations' }],
  });
});
