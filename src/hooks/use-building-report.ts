import { useCallback } from 'react';

import type { BuildingTarget } from '../use-cases/report/building-context';
import { buildBuildingReport, type ReportResult } from '../use-cases/report/building-report';
import type { ReadResource } from '../use-cases/resources/resource';
import { useModel, type ObservedModel } from './use-model';
import { useToday } from './use-today';

export function useBuildingReport(target: BuildingTarget): ObservedModel<ReportResult> {
  const today = useToday();
  return useModel(
    useCallback((read: ReadResource) => buildBuildingReport({ ...target, today }, read), [target, today]),
  );
}
