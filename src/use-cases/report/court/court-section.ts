import { deduplicateBy } from '../../../domain/collections';
import type { ReportRow } from '../../../domain/report/report-model';
import type { ReadResource } from '../../resources/resource';
import type { SectionContent, SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { readLotProfile } from '../lot-ranks';
import { buildPart, combineParts } from '../section-parts';
import { buildCasePart, CASES_LABEL } from './case-part';
import { createCourtSummaryResource, createEvictionsResource } from './court-resources';
import { buildEvictionPart, EVICTIONS_LABEL } from './eviction-part';

function listLinkRows(rows: readonly ReportRow[]): ReportRow[] {
  const links = rows.flatMap((row) =>
    row.kind === 'metric' && row.metric.link ? [{ ...row.metric.link, key: `${row.key}Link` }] : [],
  );
  return deduplicateBy(links, (link) => link.href).map((link) => ({ kind: 'link', ...link }));
}

function buildContent(context: BuildingContext, read: ReadResource): SectionContent {
  const cases = read(createCourtSummaryResource(context.bbl));
  const evictions = read(createEvictionsResource(context.bbl));
  const profile = readLotProfile(context, read);
  const parts = [
    buildPart(cases, { key: 'courtCases', label: CASES_LABEL, asOfSource: 'litigations' }, (data) =>
      buildCasePart(data, context, profile, read),
    ),
    buildPart(evictions, { key: 'evictions', label: EVICTIONS_LABEL, asOfSource: 'evictions' }, (data) =>
      buildEvictionPart(data, context, profile, read),
    ),
  ];
  const content = combineParts(parts, context.today);
  if (!('rows' in content)) return content;

  const rows = [...content.rows, ...listLinkRows(content.rows)];
  const isEmpty = rows.every((row) => row.kind === 'metric' && row.metric.value === 0);
  return { ...content, status: isEmpty ? 'empty' : 'ok', rows };
}

export const COURT_SECTION: SectionDefinition<BuildingContext> = { name: 'court', buildContent };
