import { html, type Html } from '../../../domain/export/html';
import { formatCount } from '../../../domain/format';
import type { ChartBar, Count, RowVisual } from '../../../domain/report/report-model';
import { describeVisual } from '../../../domain/report/report-text';
import { lightTheme } from '../../../ui/theme';

const MAX_BAR_HEIGHT = 36;

export function renderTrack(percentile: number): Html {
  return html`<div class="track">
    <div class="bar" style="width: ${percentile}%"></div>
    <div class="median"></div>
    <div class="dot" style="left: ${percentile}%"></div>
  </div>`;
}

function renderTrend(bars: readonly ChartBar[]): Html {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const columns = bars.map(({ label, value, isIncomplete, isHighlighted }) => {
    const className = isIncomplete ? 'incomplete' : isHighlighted && 'highlighted';
    return html`<div class="fill">
      <strong>${formatCount(value)}</strong>
      <div class="bar ${className}" style="height: ${(value / maxValue) * MAX_BAR_HEIGHT}px"></div>
      ${label || '\u00A0'}
    </div>`;
  });
  return html`<div class="visual trend">${columns}</div>`;
}

function renderBreakdown(counts: readonly Count[]): Html {
  const maxCount = Math.max(1, ...counts.map(({ count }) => count));
  const lines = counts.map(
    ({ label, count }) =>
      html`<div class="count">
        <span>${label}</span>
        <div class="fill"><div class="bar" style="width: ${(count / maxCount) * 100}%"></div></div>
        <strong>${formatCount(count)}</strong>
      </div>`,
  );
  return html`<div class="visual">${lines}</div>`;
}

function renderGrades(visual: Extract<RowVisual, { kind: 'grades' }>): Html {
  const { colors } = lightTheme;
  const segments = [
    { count: visual.gradeACount, color: colors.gradeA },
    { count: visual.gradeBCount, color: colors.gradeB },
    { count: visual.gradeCCount, color: colors.gradeC },
    { count: visual.pendingCount, color: colors.chartMark },
  ].map(({ count, color }) => count > 0 && html`<div style="flex: ${count}; background: ${color}"></div>`);
  return html`<div class="visual">
    <div class="grades">${segments}</div>
    ${describeVisual(visual)}
  </div>`;
}

export function renderVisual(visual: RowVisual): Html {
  switch (visual.kind) {
    case 'trend':
      return renderTrend(visual.bars);
    case 'breakdown':
      return renderBreakdown(visual.counts);
    case 'grades':
      return renderGrades(visual);
  }
}
