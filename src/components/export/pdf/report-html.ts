import { groups } from 'd3-array';

import { formatDate, type CalendarDate } from '../../../domain/calendar';
import { DATA_CAVEAT, DATA_SOURCES } from '../../../domain/data-sources';
import { html, type Html } from '../../../domain/export/html';
import { describeReportGaps, listReportGaps } from '../../../domain/export/report-gaps';
import { joinDetails } from '../../../domain/format';
import { getPlacePath } from '../../../domain/links';
import { NONE_RECORDED } from '../../../domain/report/metric';
import type {
  Report,
  ReportRow,
  Section,
  SourceDate,
  Standout,
  StandoutSummary,
} from '../../../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../../../domain/report/report-text';
import { getStandoutTone } from '../../report/standout-tone';
import { describeExportDate, PRODUCT_NAME, TRACK_LEGEND } from '../export-text';
import { createPdfStyles } from './pdf-styles';
import { renderLabel, renderLink, renderRow } from './row-html';

const MAX_UNBROKEN_BLOCK_COUNT = 5;

/**
 * A short part stays on one page. A long one breaks only between `blocks`, with two or more on each side. WebKit
 * ignores `break-after: avoid`, so the blocks that stay together share an element.
 */
function renderPart(title: string, asOf: CalendarDate | null, blocks: readonly Html[]): Html {
  const heading = html`<div class="section-heading split">
    <h2>${title}</h2>
    <span class="caption">${asOf && `As of ${formatDate(asOf)}`}</span>
  </div>`;
  const blockGroups =
    blocks.length <= MAX_UNBROKEN_BLOCK_COUNT
      ? [[heading, ...blocks]]
      : [[heading, ...blocks.slice(0, 2)], ...blocks.slice(2, -2), blocks.slice(-2)];
  return html`<section>${blockGroups.map((group) => html`<div class="unbroken">${group}</div>`)}</section>`;
}

function renderMessage(text: string): Html {
  return html`<p class="row">${text}</p>`;
}

function renderHeader(report: Report, today: CalendarDate): Html {
  return html`<header>
    <div class="masthead split">
      <strong>${PRODUCT_NAME}</strong><span>${describeExportDate(report, today)}</span>
    </div>
    <h1>${report.title}</h1>
    <p class="subtitle">${report.subtitle}</p>
    <p class="caption">${joinDetails(...report.headerFacts)}</p>
  </header>`;
}

function renderBanner(tone: 'hazard' | 'neutral', title: string | null, text: string): Html {
  return html`<p class="banner unbroken ${tone}">
    ${title && html`<strong>${title}</strong><br />`}${text}
  </p>`;
}

function renderStandouts({ items, message, asOf }: StandoutSummary): Html {
  const blocks = items.map(
    (standout) =>
      html`<div class="row standout ${getStandoutTone(standout)}">
        <div class="badge">${standout.badgeText}</div>
        ${renderLabel(standout.headline, standout.comparison)}
      </div>`,
  );
  return renderPart('What stands out', asOf, message === null ? blocks : [...blocks, renderMessage(message)]);
}

/** Groups the rows that share a page: a heading with the row after it, and a link or note with the row before it. */
function groupRows(rows: readonly ReportRow[]): ReportRow[][] {
  const rowGroups: ReportRow[][] = [];
  rows.forEach((row, index) => {
    const isAttached = rows[index - 1]?.kind === 'heading' || row.kind === 'link' || row.kind === 'note';
    const previousGroup = rowGroups.at(-1);
    if (isAttached && previousGroup) previousGroup.push(row);
    else rowGroups.push([row]);
  });
  return rowGroups;
}

function renderSection(section: Section, standouts: readonly Standout[]): Html {
  if (!('rows' in section)) {
    const text = `${UNAVAILABLE_TEXT[section.status]}. This section is missing from this copy.`;
    return renderPart(section.title, null, [renderMessage(text)]);
  }
  const blocks = groupRows(section.rows).map((rows) => html`${rows.map((row) => renderRow(row, standouts))}`);
  return renderPart(section.title, section.asOf, blocks.length > 0 ? blocks : [renderMessage(NONE_RECORDED)]);
}

function renderQuestions({ questions }: Report): Html | null {
  const blocks = questions.map(
    ({ text, finding }, index) =>
      html`<div class="row figure"><strong>${index + 1}</strong>${renderLabel(text, finding)}</div>`,
  );
  return blocks.length === 0 ? null : renderPart('Questions to ask', null, blocks);
}

function renderLinks({ officialLinks }: Report): Html | null {
  return officialLinks.length === 0
    ? null
    : renderPart('Official records', null, officialLinks.map(renderLink));
}

/** Returns "Evictions; Rat inspections (as of Jan 9, 2027).", with one sentence per date. */
function describeSources(sources: readonly SourceDate[]): string {
  return groups(sources, ({ asOf }) => asOf)
    .map(([asOf, entries]) => {
      const names = entries.map(({ source }) => DATA_SOURCES[source].name);
      return `${names.join('; ')} (as of ${formatDate(asOf)}).`;
    })
    .join(' ');
}

function renderSources({ sources, relatedLinks, place }: Report): Html {
  const publisherRows = groups(sources, ({ source }) => DATA_SOURCES[source].publisher).map(
    ([publisher, entries]) =>
      html`<div class="row source">
        <strong>${publisher}</strong>
        <span class="fill">${describeSources(entries)}</span>
      </div>`,
  );
  const appLinks = [{ label: 'Open the current report', href: getPlacePath(place) }, ...relatedLinks];
  return renderPart('About this data', null, [
    html`<div class="row">${renderLabel(DATA_CAVEAT, TRACK_LEGEND)}</div>`,
    html`${publisherRows}`,
    html`${appLinks.map(renderLink)}`,
  ]);
}

/** Returns the report as a self-contained HTML document for US Letter. It loads nothing and runs no script. */
export function renderReportHtml(report: Report, today: CalendarDate): string {
  const gapText = describeReportGaps(listReportGaps(report));
  const documentTitle = joinDetails(report.title, PRODUCT_NAME);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${documentTitle}</title>
        ${createPdfStyles(joinDetails(documentTitle, formatDate(today)))}
      </head>
      <body>
        ${renderHeader(report, today)}
        ${report.pinnedStatuses.map(({ title, detail }) => renderBanner('hazard', title, detail))}
        ${gapText && renderBanner('neutral', 'This copy is incomplete', gapText)}
        ${renderStandouts(report.standouts)}
        ${report.coverageNotes.map((note) => renderBanner('neutral', null, note))}
        ${report.sections.map((section) => renderSection(section, report.standouts.items))}
        ${renderQuestions(report)} ${renderLinks(report)} ${renderSources(report)}
      </body>
    </html>`.markup;
}
