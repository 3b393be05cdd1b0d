import type { CalendarDate } from '../../domain/calendar';
import { compareReports, type Comparison } from '../../domain/compare/compare-reports';
import { mapPair, type Pair } from '../../domain/compare/pair';
import type { EmptySelection, Selection } from '../../domain/compare/selection';
import type { Report } from '../../domain/report/report-model';
import type { Database } from '../../storage/database';
import type { BuildingTarget } from '../report/building-context';
import { buildBuildingReport } from '../report/building-report';
import { loadBuildingTarget } from '../report/building-target';
import type { ReadResource } from '../resources/resource';

export type SideTarget = { status: 'selected'; target: BuildingTarget } | EmptySelection;
export type SideReport = { status: 'selected'; report: Report } | EmptySelection;

export interface ComparisonModel {
  sides: Pair<SideReport>;
  /** Null until both sides have a building. */
  comparison: Comparison | null;
}

/** Loads each building's stored address as the Report screen does, so that both read the same cache entries. */
export function loadSideTargets(database: Database, selections: Pair<Selection>): Promise<Pair<SideTarget>> {
  return Promise.all(
    mapPair(selections, async (selection): Promise<SideTarget> => {
      if (selection.status === 'empty') return selection;
      return { status: 'selected', target: await loadBuildingTarget(database, selection.bbl, selection.bin) };
    }),
  );
}

export function buildComparison(
  targets: Pair<SideTarget>,
  today: CalendarDate,
  read: ReadResource,
): ComparisonModel {
  const sides = mapPair(targets, (side): SideReport => {
    if (side.status === 'empty') return side;
    const result = buildBuildingReport({ ...side.target, today }, read);
    return result.status === 'found'
      ? { status: 'selected', report: result.report }
      : { status: 'empty', problem: 'notFound' };
  });
  const [first, second] = sides;
  const hasBothReports = first.status === 'selected' && second.status === 'selected';
  return { sides, comparison: hasBothReports ? compareReports(first.report, second.report) : null };
}
