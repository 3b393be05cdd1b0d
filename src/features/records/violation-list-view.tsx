import { useMemo, useState } from 'react';

import { isFilterNarrowed } from '../../domain/housing/violation-filter';
import type { ViolationFilter } from '../../domain/housing/violations';
import type { Action } from '../../ui/action';
import { defineViolationList } from '../../use-cases/records/violation-list';
import type { BuildingTarget } from '../../use-cases/report/building-context';
import { RecordListView } from './record-list-view';
import { ViolationFilters } from './violation-filters';

interface ViolationListViewProps {
  target: BuildingTarget;
  initialFilter: ViolationFilter;
}

export function ViolationListView({ target, initialFilter }: ViolationListViewProps) {
  const [filter, setFilter] = useState(initialFilter);
  const definition = useMemo(() => defineViolationList(filter), [filter]);
  const clearAction: Action = {
    label: 'Clear filters',
    onPress: () => setFilter({ status: filter.status, violationClass: null, topic: null, apartment: null }),
  };
  return (
    <RecordListView
      target={target}
      definition={definition}
      filters={<ViolationFilters bbl={target.bbl} filter={filter} onChange={setFilter} />}
      emptyAction={isFilterNarrowed(filter) ? clearAction : undefined}
    />
  );
}
