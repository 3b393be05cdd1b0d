import { sum } from 'd3-array';

import { fetchRequestTypeCounts } from '../../../api/datasets/service-requests';
import type { Bbl } from '../../../domain/bbl';
import { getPastYear } from '../../../domain/housing/periods';
import { countRequestsByLabel } from '../../../domain/housing/service-requests';
import type { Count } from '../../../domain/report/report-model';
import { createLotRecordsResource } from '../lot-records-resource';
import type { DateRange } from '../../../domain/reporting-period';

export interface RequestSummary {
  period: DateRange;
  requestCount: number;
  /** The largest count is first. */
  typeCounts: Count[];
}

export function createRequestSummaryResource(bbl: Bbl) {
  return createLotRecordsResource(
    'request-summary',
    bbl,
    async ({ portal, today }): Promise<RequestSummary> => {
      const period = getPastYear(today);
      const typeCounts = countRequestsByLabel(await fetchRequestTypeCounts(portal, bbl, period));
      return { period, requestCount: sum(typeCounts, ({ count }) => count), typeCounts };
    },
  );
}
