import { sum } from 'd3-array';

import { fetchRequestTypeCounts } from '../../../api/datasets/service-requests';
import type { Bbl } from '../../../domain/bbl';
import { getPastYear } from '../../../domain/housing/periods';
import { countRequestsByLabel } from '../../../domain/housing/service-requests';
import type { Count } from '../../../domain/report/report-model';
import { createLotRecordsResource } from '../place-resources';

export interface RequestSummary {
  requestCount: number;
  /** The largest count is first. */
  typeCounts: Count[];
}

export function createRequestSummaryResource(bbl: Bbl) {
  return createLotRecordsResource(
    'request-summary',
    bbl,
    async ({ portal, today }): Promise<RequestSummary> => {
      const typeCounts = countRequestsByLabel(await fetchRequestTypeCounts(portal, bbl, getPastYear(today)));
      return { requestCount: sum(typeCounts, ({ count }) => count), typeCounts };
    },
  );
}
