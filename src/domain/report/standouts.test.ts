import fc from 'fast-check';

import { createMetric } from '../../../test/support/create-metric';
import { selectStandouts } from './standouts';

function selectFrom(...options) {
  return selectStandouts(options.map((option) => ({ sectionName: 'housing', metric: createMetric(option) })));
}

describe('a high figure', () => {
  test('stands out from the 90th percentile', () => {
    expect(selectFrom({ percentile: 90 })).toMatchObject([{ polarity: 'bad', score: 40 }]);
  });

  test('does not stand out at the 89th percentile', () => {
    expect(selectFrom({ percentile: 89 })).toEqual([]);
  });

  test('needs a count of 3', () => {
    expect(selectFrom({ percentile: 97, value: 2 })).toEqual([]);
  });

  test('stands out at 3 times the rate of the ZIP, and states the ratio', () => {
    expect(selectFrom({ percentile: 60, area: { ratio: 4.3 } })).toMatchObject([
      { badgeText: '4.3×', text: '10 records. 4.3× the rate in 11226.' },
    ]);
  });

  test('does not stand out by ratio below the median of its size class', () => {
    expect(selectFrom({ percentile: 49, area: { ratio: 5 } })).toEqual([]);
  });

  test('states its percentile when the ZIP has under 20 records', () => {
    expect(selectFrom({ percentile: 95, area: { ratio: 9, areaRecordCount: 19 } })).toMatchObject([
      { badgeText: '10', comparison: 'Higher than 95% of NYC buildings' },
    ]);
  });

  test('is good when higher is better', () => {
    expect(selectFrom({ percentile: 95, direction: 'higherBetter' })).toMatchObject([{ polarity: 'good' }]);
  });
});

describe('a low figure', () => {
  test('does not stand out as a zero that most similar buildings share', () => {
    expect(selectFrom({ value: 0, percentile: 0, percentAtOrBelow: 92 })).toEqual([]);
  });

  test('stands out when at most 10% of the set is at or below it', () => {
    expect(selectFrom({ value: 0, percentile: 0, percentAtOrBelow: 10 })).toMatchObject([
      { polarity: 'good' },
    ]);
  });

  test('stands out at a third of a rate that predicts 20 records', () => {
    expect(selectFrom({ value: 2, percentile: 22, area: { ratio: 0.1, expectedCount: 20 } })).toMatchObject([
      { polarity: 'good', comparison: '0.1× the rate in 11226' },
    ]);
  });

  test('does not stand out against a rate that predicts 19 records', () => {
    expect(selectFrom({ value: 2, percentile: 22, area: { ratio: 0.1, expectedCount: 19 } })).toEqual([]);
  });

  test('is never favorable where records are known to be missing', () => {
    expect(selectFrom({ percentile: 2, template: { canBeFavorable: false } })).toEqual([]);
  });
});

describe('a single finding', () => {
  const finding = { value: 1, percentile: 89, template: { rule: 'finding' } };

  test('stands out when at most 10% of the set has one', () => {
    expect(selectFrom({ ...finding, percentAboveZero: 10 })).toHaveLength(1);
  });

  test('does not stand out when 11% of the set has one', () => {
    expect(selectFrom({ ...finding, percentAboveZero: 11 })).toEqual([]);
  });
});

describe('the selection', () => {
  const sixHighFigures = [94, 99, 95, 98, 96, 97].map((percentile) => ({
    key: `at${percentile}`,
    percentile,
  }));

  test('holds the five highest scores in order', () => {
    const keys = selectFrom(...sixHighFigures).map((standout) => standout.metricKey);

    expect(keys).toEqual(['at99', 'at98', 'at97', 'at96', 'at95']);
  });

  test('always holds a qualifying class C count', () => {
    const standouts = selectFrom(...sixHighFigures, { key: 'classC', percentile: 90, isHazard: true });

    expect(standouts.map((standout) => standout.metricKey)).toEqual([
      'at99',
      'at98',
      'at97',
      'at96',
      'classC',
    ]);
  });

  test('holds one item per topic', () => {
    const template = { topic: 'violations' };

    expect(
      selectFrom({ key: 'a', percentile: 91, template }, { key: 'b', percentile: 95, template }),
    ).toMatchObject([{ metricKey: 'b' }]);
  });

  test('contains no blocked word, whatever name a headline holds', () => {
    const blockedWord = fc.constantFrom('safe', 'Safety', 'UNSAFE', 'Dangerous');
    fc.assert(
      fc.property(fc.string(), blockedWord, fc.string(), (prefix, word, suffix) => {
        const [standout] = selectFrom({ percentile: 99, template: { headline: prefix + word + suffix } });

        expect(standout.text).not.toMatch(/safe|dangerous/i);
      }),
    );
  });
});
