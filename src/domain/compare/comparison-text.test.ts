import { createMetric } from '../../../test/support/create-metric';
import { computeRanking } from '../report/ranking';
import { createRowText } from './comparison-text';

function createMetricCell({
  detail = null as string | null,
  period = 'Past year',
  comparisonSet = 'NYC precincts',
} = {}) {
  const metric = createMetric({ percentile: 75 });
  const rank = computeRanking({ value: 10, sortedValues: [1, 2, 3, 20], comparisonSet });
  return {
    kind: 'metric',
    metric: { ...metric, detail, rank, explanation: { ...metric.explanation, period } },
  };
}

function describeCells(firstCell, secondCell) {
  return createRowText({
    key: 'requests',
    label: 'Requests',
    sectionName: 'housing',
    cells: [firstCell, secondCell],
  });
}

test('a shared comparison set is named once, apart from the ranks', () => {
  const text = describeCells(createMetricCell(), createMetricCell());

  expect([text.cells[0].rankText, text.comparisonSetText]).toEqual([
    'Higher than 75%',
    'Among NYC precincts',
  ]);
});

test('different size classes are both named', () => {
  const text = describeCells(
    createMetricCell({ comparisonSet: 'NYC buildings with 6–19 homes' }),
    createMetricCell({ comparisonSet: 'NYC buildings with 50+ homes' }),
  );

  expect(text.comparisonSetText).toBe('Within each size: 6–19 and 50+ homes');
});

test('a detail that both buildings share moves to the caption', () => {
  const text = describeCells(
    createMetricCell({ detail: 'Past 5 years · 3.2 per home' }),
    createMetricCell({ detail: 'Past 5 years · 0.1 per home' }),
  );

  expect([text.caption, ...text.cells.map((cell) => cell.detail)]).toEqual([
    'Past 5 years',
    '3.2 per home',
    '0.1 per home',
  ]);
});

test('a count that is equal by chance does not replace the period', () => {
  const cell = createMetricCell({ detail: '3 found in the past year', period: 'Open today' });

  expect(describeCells(cell, cell).caption).toBe('Open today');
});

test('different periods are stated for each building', () => {
  const text = describeCells(
    createMetricCell({ period: '12 months to Jan 7' }),
    createMetricCell({ period: '12 months to Dec 1' }),
  );

  expect([text.caption, ...text.cells.map((cell) => cell.detail)]).toEqual([
    null,
    '12 months to Jan 7',
    '12 months to Dec 1',
  ]);
});

test.each([
  [{ kind: 'unavailable', status: 'error' }, 'Couldn’t load'],
  [{ kind: 'unavailable', status: 'offline' }, 'Not available offline'],
  [{ kind: 'absent', reason: null }, 'No figure'],
])('%j reads "%s"', (cell, expectedText) => {
  expect(describeCells(createMetricCell(), cell).cells[1].valueText).toBe(expectedText);
});

test('a detail that two facts share is stated once', () => {
  const cell = { kind: 'fact', text: 'None mapped', detail: 'A projection' };

  expect(describeCells(cell, cell)).toMatchObject({
    caption: 'A projection',
    cells: [{ detail: null }, { detail: null }],
  });
});
