import { bblSchema, parseBin } from '../../src/domain/bbl';
import { toCalendarDate } from '../../src/domain/calendar';
import {
  listSectionMetrics,
  listSectionRows,
  type Report,
  type SectionName,
} from '../../src/domain/report/report-model';
import { buildBuildingReport } from '../../src/use-cases/report/building-report';
import { resolveModel } from '../../src/use-cases/resources/model-observer';
import type { ResourceStore } from '../../src/use-cases/resources/resource-store';

/** Loads a building's report with every rank. */
export async function loadBuildingReport(store: ResourceStore, bbl: string, bin?: string): Promise<Report> {
  const today = toCalendarDate(store.services.clock.getTime());
  const context = { bbl: bblSchema.parse(bbl), bin: parseBin(bin), searchedPlace: null, today };
  const result = await resolveModel(store, (read) => buildBuildingReport(context, read));
  if (result.status === 'notFound') throw new Error(`PLUTO has no row for bbl ${bbl}`);
  return result.report;
}

export function getSection(report: Report, name: SectionName) {
  const section = report.sections.find((candidate) => candidate.name === name);
  if (section === undefined) throw new Error(`The report has no section "${name}"`);
  return section;
}

export function findRow(report: Report, key: string) {
  return report.sections.flatMap(listSectionRows).find((row) => row.key === key);
}

export function getMetric(report: Report, key: string) {
  const metric = report.sections.flatMap(listSectionMetrics).find((candidate) => candidate.key === key);
  if (metric === undefined) throw new Error(`The report has no metric "${key}"`);
  return metric;
}
