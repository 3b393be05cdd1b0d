import { useCallback } from 'react';

import type { ReportResult } from '../use-cases/report/building-report';
import { buildZipReport } from '../use-cases/report/zip/zip-report';
import type { ReadResource } from '../use-cases/resources/resource';
import { useModel, type ObservedModel } from './use-model';
import { useToday } from './use-today';

export function useZipReport(zip: string): ObservedModel<ReportResult> {
  const today = useToday();
  return useModel(useCallback((read: ReadResource) => buildZipReport({ zip, today }, read), [zip, today]));
}
