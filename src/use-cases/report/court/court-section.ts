import { min } from 'd3-array';

import { deduplicateBy } from '../../../domain/collections';
import type { ReportRow } from '../../../domain/report/report-model';
import { getAsOf, type ReadResource } from '../../resources/resource';
import type { SectionContent, SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { readLotProfile } from '../lot-ranks';
import { buildPart, mergeParts } from '../report-part';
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
  if (cases.status !== 'ready' && evictions.status !== 'ready') {
    return { status: evictions.status === 'loading' ? 'loading' : cases.status };
  }

  const content = mergeParts([
    buildPart(cases, { key: 'courtCases', label: CASES_LABEL }, (data) =>
      buildCasePart(data, context, profile, read),
    ),
    buildPart(evictions, { key: 'evictions', label: EVICTIONS_LABEL }, (data) =>
      buildEvictionPart(data, context, profile, read),
    ),
  ]);
  const dates = [
    cases.status === 'ready' ? getAsOf(cases, 'litigations') : undefined,
    evictions.status === 'ready' ? getAsOf(evictions, 'evictions') : undefined,
  ];
  return {
    ...content,
    rows: [...content.rows, ...listLinkRows(content.rows)],
    asOf: min(dates, (date) => date) ?? context.today,
  };
}

export const COURT_SECTION: SectionDefinition<BuildingContext> = { name: 'court', buildContent };
