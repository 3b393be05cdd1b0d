import { createMetric } from '../../../test/support/create-metric';
import { createMetricRow } from '../../domain/report/metric';
import { assembleReport } from './assemble-report';

function assembleWithRows({ placeKind = 'building', scope = 'place', unreadableRowCount, rows = [] }) {
  const state = { status: 'ready', data: null, sources: [], refreshFailure: null, unreadableRowCount };
  const section = {
    name: 'housing',
    buildContent(_context, read) {
      read({ key: 'records', scope });
      return { status: 'ok', asOf: '2027-01-11', rows };
    },
  };
  return assembleReport({ place: { kind: placeKind } }, [section], null, () => state).report;
}

test('with unreadable rows, the report does not say that nothing is unusual', () => {
  const { standouts } = assembleWithRows({ unreadableRowCount: 1 });

  expect(standouts.message).toBe('Nothing so far. Some of the city’s data couldn’t be read.');
});

test.each([
  [0, ['good']],
  [1, []],
])(
  'with %i unreadable rows, a rare low figure has the standouts %j',
  (unreadableRowCount, expectedPolarities) => {
    const rows = [createMetricRow(createMetric({ value: 0, percentile: 0, percentAtOrBelow: 5 }))];

    const { standouts } = assembleWithRows({ unreadableRowCount, rows });

    expect(standouts.items.map(({ polarity }) => polarity)).toEqual(expectedPolarities);
  },
);

test('a ZIP section notes the unreadable rows of a baseline, which holds its raw figures', () => {
  const { sections } = assembleWithRows({ placeKind: 'zip', scope: 'baseline', unreadableRowCount: 2 });

  expect(sections[0].rows).toMatchObject([{ kind: 'note', text: expect.stringMatching(/^2 entries/) }]);
});
