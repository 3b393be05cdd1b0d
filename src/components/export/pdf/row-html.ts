import { html, type Html } from '../../../domain/export/html';
import { joinDetails } from '../../../domain/format';
import { toDeepLink } from '../../../domain/links';
import { describeRank, hasRecords, NONE_RECORDED, type Metric } from '../../../domain/report/metric';
import type { ReportLink, ReportRow, RowVisual, Standout } from '../../../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../../../domain/report/report-text';
import { isExternalLink } from '../../report/report-commands';
import { getSubwayRouteColors } from '../../report/subway-route-colors';
import { getFigureTones } from '../figure-tones';
import { renderTrack, renderVisual } from './visual-html';

const RANK_LOADING_TEXT = 'The rank was still loading';

export function renderLabel(label: string | Html, detail: string | null): Html {
  return html`<div class="fill">
    <strong>${label}</strong>
    ${detail && html`<p class="caption">${detail}</p>`}
  </div>`;
}

/** An external link prints its URL, so that it also works on paper. */
export function renderLink({ label, href }: ReportLink): Html {
  return isExternalLink(href)
    ? html`<div class="row">${renderLabel(html`<a href="${href}">${label}</a>`, href)}</div>`
    : html`<div class="row">
        <p class="caption">In the app: <a href="${toDeepLink(href)}">${label}</a></p>
      </div>`;
}

function getValueClassName({ valueText }: Metric): string {
  if (valueText === NONE_RECORDED) return 'quiet';
  return /^\d/.test(valueText) ? '' : 'words';
}

function renderFigure(
  row: Extract<ReportRow, { kind: 'metric' | 'status' }>,
  visual: RowVisual | null,
  standouts: readonly Standout[],
): Html {
  const { metric } = row;
  const { rank } = metric;
  const { trackTone, valueTone } = getFigureTones(row, standouts);
  const isRecorded = hasRecords(metric);
  const tag = metric.isHazard && html`<span class="tag ${isRecorded && 'filled'}">C</span>`;
  return html`<div class="row figure">
    ${renderLabel(html`${tag}${metric.label}`, metric.detail)}
    <div class="comparison ${trackTone}">
      ${row.kind === 'metric' && isRecorded && rank.status === 'ranked' && renderTrack(rank.percentile)}
      <p class="caption">${describeRank(rank) ?? RANK_LOADING_TEXT}</p>
      ${visual && renderVisual(visual)}
    </div>
    <div class="value ${valueTone} ${getValueClassName(metric)}">${metric.valueText}</div>
  </div>`;
}

function renderRouteDisc(route: string): Html {
  const { background, foreground } = getSubwayRouteColors(route);
  const className = route.length > 1 && 'abbreviation';
  return html`<span class="route ${className}" style="background: ${background}; color: ${foreground}"
    >${route}</span
  >`;
}

export function renderRow(row: ReportRow, standouts: readonly Standout[]): Html {
  switch (row.kind) {
    case 'metric':
      return renderFigure(row, row.visual, standouts);
    case 'status':
      return renderFigure(row, null, standouts);
    case 'fact':
      return html`<div class="row">
        ${renderLabel(row.label, row.detail)}
        ${row.valueText && html`<div class="fact-value">${row.valueText}</div>`}
      </div>`;
    case 'chart':
      return html`<div class="row figure">
        ${renderLabel(row.label, row.finding)}
        <div class="comparison">${renderVisual(row.visual)}</div>
        <div class="value"></div>
      </div>`;
    case 'station':
      return html`<div class="row">
        ${renderLabel(row.name, joinDetails(row.distanceText, row.accessibilityText))}
        <div>${row.routes.map(renderRouteDisc)}</div>
      </div>`;
    case 'heading':
      return html`<h3>${row.text}</h3>`;
    case 'note':
      return html`<p class="row caption">${row.text}</p>`;
    case 'link':
      return renderLink(row);
    case 'unavailable':
      return html`<div class="row">${renderLabel(row.label, UNAVAILABLE_TEXT[row.status])}</div>`;
  }
}
