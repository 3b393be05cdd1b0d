import type { ReportRow } from './report-model';

type FactFields = Partial<
  Pick<Extract<ReportRow, { kind: 'fact' }>, 'icon' | 'detail' | 'valueText' | 'href'>
>;

export function createFactRow(key: string, label: string, fields: FactFields = {}): ReportRow {
  return { kind: 'fact', key, label, icon: null, detail: null, valueText: null, href: null, ...fields };
}
