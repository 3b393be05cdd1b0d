import { fireEvent, render, screen } from '@testing-library/react-native';

import { createMetric } from '../../../test/support/create-metric';
import { createMetricRow, NONE_RECORDED } from '../../domain/report/metric';
import { computeRanking } from '../../domain/report/ranking';
import { ReportSection } from './report-section';

const OPEN_VIOLATIONS = {
  ...createMetric({ key: 'openViolations', value: 38, percentile: 85 }),
  label: 'Open violations',
  detail: '3.2 per home',
};

function renderSection(state) {
  const commands = { explainMetric: jest.fn(), openLink: jest.fn() };
  const onRetry = jest.fn();
  render(
    <ReportSection
      section={{ name: 'housing', title: 'Housing', ...state }}
      toneByMetricKey={{}}
      today="2027-01-11"
      commands={commands}
      onRetry={onRetry}
    />,
  );
  return { ...commands, onRetry };
}

function renderRows(...rows) {
  return renderSection({ status: 'ok', asOf: '2027-01-10', rows });
}

describe('states', () => {
  test('a loaded section shows its date', () => {
    renderRows(createMetricRow(OPEN_VIOLATIONS));

    expect(screen.getByText('As of Jan 10')).toBeOnTheScreen();
  });

  test('a loading section is announced as busy', () => {
    renderSection({ status: 'loading' });

    expect(screen.getByRole('progressbar', { name: 'Loading Housing' })).toBeBusy();
  });

  test('a section without records says so', () => {
    renderSection({ status: 'empty', asOf: '2027-01-10', rows: [] });

    expect(screen.getByText('None recorded')).toBeOnTheScreen();
  });

  test('a zero states how common it is', () => {
    const comparisonSet = 'NYC buildings with 6–19 homes';
    const rank = computeRanking({ value: 0, sortedValues: [0, 1, 2], comparisonSet });
    renderRows(createMetricRow({ ...OPEN_VIOLATIONS, value: 0, valueText: NONE_RECORDED, rank }));

    expect(screen.getByText('None, like 33% of NYC buildings with 6–19 homes')).toBeOnTheScreen();
  });

  test('a failed section offers a retry', () => {
    const { onRetry } = renderSection({ status: 'error' });

    fireEvent.press(screen.getByRole('button', { name: 'Couldn’t load — retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  test('an uncached section names the missing connection and offers no retry', () => {
    renderSection({ status: 'offline' });

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('a failed part of a loaded section is named and can be retried', () => {
    const { onRetry } = renderRows({ kind: 'unavailable', key: 'rats', label: 'Rats', status: 'error' });

    fireEvent.press(screen.getByRole('button', { name: 'Rats: Couldn’t load — retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});

describe('metric rows', () => {
  test('a metric is one button that speaks its label, value, rate and rank', () => {
    const { explainMetric } = renderRows(createMetricRow(OPEN_VIOLATIONS));

    fireEvent.press(
      screen.getByRole('button', {
        name: 'Open violations: 38. 3.2 per home. Higher than 85% of NYC buildings.',
      }),
    );

    expect(explainMetric).toHaveBeenCalledWith('openViolations');
  });

  test('the class C tag is spoken', () => {
    renderRows(createMetricRow({ ...OPEN_VIOLATIONS, label: 'Immediately hazardous', isHazard: true }));

    expect(screen.getByRole('button', { name: /^Class C, Immediately hazardous: 38/ })).toBeOnTheScreen();
  });

  test('the raw figure shows while its rank loads', () => {
    renderRows(createMetricRow({ ...OPEN_VIOLATIONS, rank: { status: 'loading' } }));

    expect(screen.getByText('38')).toBeOnTheScreen();
    expect(screen.getByText(/^Comparing with/)).toBeOnTheScreen();
  });

  test('a withheld rank gives its reason', () => {
    const rank = { status: 'withheld', reason: 'Not ranked: public housing' };
    renderRows(createMetricRow({ ...OPEN_VIOLATIONS, rank }));

    expect(screen.getByText('Not ranked: public housing')).toBeOnTheScreen();
  });

  test('restaurant grades are stated in text beside their bar', () => {
    const visual = { kind: 'grades', gradeACount: 18, gradeBCount: 2, gradeCCount: 0, pendingCount: 1 };
    renderRows(createMetricRow(OPEN_VIOLATIONS, visual));

    expect(screen.getByText('18 A · 2 B · 1 pending')).toBeOnTheScreen();
  });
});

describe('other rows', () => {
  test('a chart has a text equivalent', () => {
    const bars = [
      { label: '2025', value: 9, isIncomplete: false, isHighlighted: false },
      { label: '2026', value: 17, isIncomplete: true, isHighlighted: false },
    ];
    renderRows({
      kind: 'chart',
      key: 'trend',
      label: 'By year',
      finding: 'Up from 9.',
      visual: { kind: 'trend', bars },
    });

    expect(screen.getByLabelText('By year. Up from 9. 2025: 9, 2026: 17.')).toBeOnTheScreen();
  });

  test('a station speaks its routes, distance and accessibility', () => {
    renderRows({
      kind: 'station',
      key: 'station',
      name: 'Alder St',
      distanceText: '0.2 mi',
      accessibility: 'full',
      accessibilityText: 'Accessible',
      routes: ['B', 'Q'],
    });

    expect(screen.getByLabelText('Alder St, B and Q trains. 0.2 mi. Accessible.')).toBeOnTheScreen();
  });

  test.each([
    ['link', { kind: 'link', label: 'See all' }],
    ['button', { kind: 'fact', label: 'See all', icon: 'owner', detail: null, valueText: null }],
  ])('a row with the role %s opens its destination', (role, row) => {
    const { openLink } = renderRows({ ...row, key: 'row', href: '/zip/11226' });

    fireEvent.press(screen.getByRole(role, { name: 'See all' }));

    expect(openLink).toHaveBeenCalledWith('/zip/11226');
  });
});
