import { formatDate } from '../../src/domain/calendar';
import { DATA_CAVEAT, DATA_SOURCES } from '../../src/domain/data-sources';
import { joinDetails } from '../../src/domain/format';
import { describeRank } from '../../src/domain/report/metric';
import type { Report, ReportRow, Section } from '../../src/domain/report/report-model';
import { describeVisual, UNAVAILABLE_TEXT } from '../../src/domain/report/report-text';

function formatEntry(heading: string, ...details: (string | null)[]): string[] {
  return [`  ${heading}`, ...details.flatMap((detail) => (detail ? [`      ${detail}`] : []))];
}

function formatRow(row: ReportRow): string[] {
  switch (row.kind) {
    case 'metric':
    case 'status': {
      const { label, valueText, detail, rank } = row.metric;
      const visualText = row.kind === 'metric' && row.visual ? describeVisual(row.visual) : null;
      return formatEntry(`${label}: ${valueText}`, detail, describeRank(rank), visualText);
    }
    case 'fact':
      return formatEntry(row.valueText === null ? row.label : `${row.label}: ${row.valueText}`, row.detail);
    case 'chart':
      return formatEntry(row.label, row.finding, describeVisual(row.visual));
    case 'station': {
      const routes = row.routes.join(' ');
      return formatEntry(`${row.name} (${routes})`, joinDetails(row.distanceText, row.accessibilityText));
    }
    case 'heading':
      return formatEntry(`[${row.text}]`);
    case 'note':
      return formatEntry(row.text);
    case 'unavailable':
      return formatEntry(`${row.label}: ${UNAVAILABLE_TEXT[row.status]}`);
    case 'link':
      return [];
  }
}

function formatSection(section: Section): string[] {
  if (!('rows' in section)) return [section.title, ...formatEntry(UNAVAILABLE_TEXT[section.status])];
  const dateText = section.asOf === null ? '' : ` (as of ${formatDate(section.asOf)})`;
  return [section.title + dateText, ...section.rows.flatMap(formatRow)];
}

function formatGroup(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [title, ...lines];
}

export function formatReportText(report: Report): string {
  const { items, message } = report.standouts;
  const paragraphs = [
    [report.title, report.subtitle, joinDetails(...report.headerFacts)],
    report.pinnedStatuses.map(({ title, detail }) => `! ${title}. ${detail}`),
    report.coverageNotes,
    formatGroup('What stands out', [
      ...items.flatMap(({ headline, comparison }) => formatEntry(headline, comparison)),
      ...(message === null ? [] : formatEntry(message)),
    ]),
    ...report.sections.map(formatSection),
    formatGroup(
      'Questions to ask',
      report.questions.flatMap(({ text, finding }) => formatEntry(text, finding)),
    ),
    formatGroup(
      'Official records',
      report.officialLinks.flatMap(({ label, href }) => formatEntry(label, href)),
    ),
    formatGroup(
      'Sources',
      report.sources.flatMap(({ source, asOf }) =>
        formatEntry(`${DATA_SOURCES[source].name}: ${formatDate(asOf)}`),
      ),
    ),
    [DATA_CAVEAT],
  ];
  return paragraphs.flatMap((lines) => (lines.length === 0 ? [] : [lines.join('\n')])).join('\n\n');
}
