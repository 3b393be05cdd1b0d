import { useCallback, useState } from 'react';

import { useModel } from '../../hooks/use-model';
import { useToday } from '../../hooks/use-today';
import type { RecordListDefinition } from '../../use-cases/records/record-list';
import { readIsLotMissing, type BuildingTarget } from '../../use-cases/report/building-context';
import { buildBuildingHeader } from '../../use-cases/report/building-report';
import type { ReadResource } from '../../use-cases/resources/resource';

/** Loads a list page by page. A new `definition`, as after a change of filter, starts at the first page. */
export function useRecordList(target: BuildingTarget, definition: RecordListDefinition) {
  const today = useToday();
  const [paging, setPaging] = useState({ definition, pageCount: 1 });
  const pageCount = paging.definition === definition ? paging.pageCount : 1;

  const { model, retry, refresh } = useModel(
    useCallback(
      (read: ReadResource) => {
        const context = { ...target, today };
        const header = buildBuildingHeader(context, read);
        return {
          isLotMissing: readIsLotMissing(target, read),
          address: header.isTitleLoading ? null : header.title,
          officialLink: definition.getOfficialLink?.(context) ?? null,
          list: definition.readList(context, read, pageCount),
        };
      },
      [target, today, definition, pageCount],
    ),
  );

  function loadNextPage() {
    if (model.list.status !== 'ready' || model.list.nextPage !== 'available') return;
    setPaging({ definition, pageCount: pageCount + 1 });
  }

  return { ...model, loadNextPage, refresh, retry: () => void retry() };
}
