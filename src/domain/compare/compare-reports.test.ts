import fc from 'fast-check';

import { createMetric } from '../../../test/support/create-metric';
import { createReport, createSection } from '../../../test/support/create-report';
import { createFactRow } from '../report/fact-row';
import { createMetricRow } from '../report/metric';
import { compareReports, orderRowsByKeys } from './compare-reports';

function createRankedRow(key, percentile, value = percentile) {
  return createMetricRow(createMetric({ key, percentile, value }));
}

function createUnrankedRow(key, value, rank) {
  return createMetricRow({ ...createMetric({ key, percentile: 0, value }), rank });
}

function compareRows(firstRows, secondRows, sectionName?) {
  return compareReports(
    createReport({ sections: [createSection(firstRows, sectionName)] }),
    createReport({ title: '45 Quillwort Place', sections: [createSection(secondRows, sectionName)] }),
  );
}

function listKeys(rows) {
  return rows.map((row) => row.key);
}

describe('order', () => {
  test('the largest percentile gap comes first, whatever the raw figures', () => {
    const { metricRows } = compareRows(
      [createRankedRow('requests', 60, 900), createRankedRow('evictions', 95, 3)],
      [createRankedRow('requests', 50, 10), createRankedRow('evictions', 20, 1)],
    );

    expect(listKeys(metricRows)).toEqual(['evictions', 'requests']);
  });

  test('a row without two ranks follows the ranked differences and precedes equal figures', () => {
    const withheldRank = { status: 'withheld', reason: 'Not ranked' };
    const { metricRows } = compareRows(
      [
        createRankedRow('equal', 0),
        createUnrankedRow('unranked', 40, withheldRank),
        createRankedRow('ranked', 51),
      ],
      [createRankedRow('equal', 0), createRankedRow('unranked', 10), createRankedRow('ranked', 50)],
    );

    expect(listKeys(metricRows)).toEqual(['ranked', 'unranked', 'equal']);
  });

  test('orderRowsByKeys keeps the given order and appends new rows', () => {
    const { metricRows } = compareRows(
      [createRankedRow('late', 90), createRankedRow('second', 50), createRankedRow('first', 10)],
      [],
    );

    expect(listKeys(orderRowsByKeys(metricRows, ['first', 'removed', 'second']))).toEqual([
      'first',
      'second',
      'late',
    ]);
  });
});

describe('a figure that one report lacks', () => {
  test.each(['loading', 'error', 'offline'] as const)('takes the status "%s" of its section', (status) => {
    const { metricRows } = compareReports(
      createReport({ sections: [createSection([createRankedRow('openViolations', 85)])] }),
      createReport({ sections: [{ name: 'housing', title: 'Housing', status }] }),
    );

    expect(metricRows[0].cells[1]).toEqual({ kind: 'unavailable', status });
  });

  test.each([
    ['sheds', 'permits', 'nearby'],
    ['harassmentFindings', 'courtCases', 'court'],
    ['extremeRainfallFlood', 'rainfallFlood', 'flood'],
  ])('%s takes the status of the %s part that holds it', (metricKey, partKey, sectionName) => {
    const failedPart = { kind: 'unavailable', key: partKey, label: 'Part', status: 'error' };
    const { metricRows } = compareRows([createRankedRow(metricKey, 40)], [failedPart], sectionName);

    expect(metricRows[0].cells[1]).toEqual({ kind: 'unavailable', status: 'error' });
  });

  test('repeats the statement that the report makes instead', () => {
    const { metricRows } = compareRows(
      [createRankedRow('failedRatInspections', 70)],
      [createFactRow('ratInspections', 'Rat inspections', { valueText: 'Never inspected' })],
    );

    expect(metricRows[0].cells[1]).toMatchObject({ kind: 'fact', text: 'Never inspected' });
  });

  test('gives the reason that the report states', () => {
    const { metricRows } = compareRows(
      [createFactRow('highZone', 'No zoned high school')],
      [createRankedRow('highSchoolResults', 70)],
      'schools',
    );

    expect(metricRows[0].cells[0]).toEqual({ kind: 'absent', reason: 'No zoned high school' });
  });
});

describe('buildings', () => {
  test('a failed status lookup is named although it has no figure', () => {
    const failedPart = { kind: 'unavailable', key: 'vacateOrder', label: 'Vacate orders', status: 'error' };

    expect(compareRows([], [failedPart]).buildings[1].failedParts).toEqual([
      { label: 'Vacate orders', failure: 'error' },
    ]);
  });

  test('equal addresses are told apart by their areas', () => {
    const { buildings } = compareReports(createReport(), createReport({ subtitle: 'Norwood, Bronx 10467' }));

    expect(buildings.map((building) => building.name)).toEqual([
      '120 Alder Street, Flatbush, Brooklyn 11226',
      '120 Alder Street, Norwood, Bronx 10467',
    ]);
  });

  test('the owner row lists every owner of a lot', () => {
    const ownerRows = ['Heron LLC', 'Egret LLC'].map((name, index) =>
      createFactRow(`owner${index}Name`, name, { icon: 'owner' }),
    );

    expect(compareRows(ownerRows, [], 'owner').factRows[0].cells[0]).toMatchObject({
      text: 'Heron LLC and Egret LLC',
    });
  });

  test('the comparison is as old as its older report', () => {
    const older = createReport({ freshness: { ...createReport().freshness, fetchedAt: 1000 } });

    expect(compareReports(createReport(), older).freshness.fetchedAt).toBe(1000);
  });
});

test('a loading rank keeps the comparison loading', () => {
  expect(compareRows([createUnrankedRow('evictions', 1, { status: 'loading' })], []).isLoading).toBe(true);
});

test('a failed rank can be retried', () => {
  const failedRank = { status: 'failed', reason: 'Couldn’t load the rank' };

  expect(compareRows([createUnrankedRow('evictions', 1, failedRank)], []).hasFailure).toBe(true);
});

describe('properties', () => {
  const percentilesByKey = fc.dictionary(
    fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    fc.integer({ min: 0, max: 100 }),
  );

  function comparePercentiles(first, second) {
    const toRows = (percentiles) =>
      Object.entries(percentiles).map(([key, percentile]) => createRankedRow(key, percentile));
    return compareRows(toRows(first), toRows(second)).metricRows;
  }

  test('each figure of either report has one row', () => {
    fc.assert(
      fc.property(percentilesByKey, percentilesByKey, (first, second) => {
        expect(listKeys(comparePercentiles(first, second)).sort()).toEqual(
          Object.keys({ ...first, ...second }).sort(),
        );
      }),
    );
  });

  test('a cell holds its own report’s value, or no number at all', () => {
    fc.assert(
      fc.property(percentilesByKey, percentilesByKey, (first, second) => {
        for (const { key, cells } of comparePercentiles(first, second)) {
          const values = cells.map((cell) => (cell.kind === 'metric' ? cell.metric.value : undefined));
          expect(values).toEqual([first[key], second[key]]);
        }
      }),
    );
  });

  test('percentile gaps never increase down the list', () => {
    fc.assert(
      fc.property(percentilesByKey, percentilesByKey, (first, second) => {
        const gaps = listKeys(comparePercentiles(first, second))
          .filter((key) => key in first && key in second)
          .map((key) => Math.abs(first[key] - second[key]));
        expect(gaps).toEqual([...gaps].sort((left, right) => right - left));
      }),
    );
  });
});
