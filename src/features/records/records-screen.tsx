import { Redirect, useLocalSearchParams } from 'expo-router';

import { parseBbl, parseBin, type Bbl, type Bin } from '../../domain/bbl';
import { parseViolationFilter } from '../../domain/housing/violation-filter';
import { getBuildingPath, RECORD_KINDS, type RecordKind } from '../../domain/links';
import { useBuildingTarget } from '../../hooks/use-building-target';
import { ScrollScreen } from '../../ui/scroll-screen';
import { COURT_CASE_LIST, EVICTION_LIST } from '../../use-cases/records/court-lists';
import { CONSTRUCTION_LIST, RESTAURANT_LIST, SHED_LIST } from '../../use-cases/records/nearby-lists';
import type { RecordListDefinition } from '../../use-cases/records/record-list';
import { SERVICE_REQUEST_LIST } from '../../use-cases/records/service-request-list';
import { RecordListView } from './record-list-view';
import { ViolationListView } from './violation-list-view';

const DEFINITIONS: Record<Exclude<RecordKind, 'violations'>, RecordListDefinition> = {
  'service-requests': SERVICE_REQUEST_LIST,
  'court-cases': COURT_CASE_LIST,
  evictions: EVICTION_LIST,
  restaurants: RESTAURANT_LIST,
  sheds: SHED_LIST,
  construction: CONSTRUCTION_LIST,
};

/** A link that names no list opens the building's report, which also explains an invalid lot number. */
export function RecordsScreen() {
  const parameters = useLocalSearchParams();
  const bbl = parseBbl(parameters.bbl);
  const bin = parseBin(parameters.bin);
  const kind = RECORD_KINDS.find((candidate) => candidate === parameters.kind);
  if (bbl === null) return <Redirect href={`/building/${encodeURIComponent(String(parameters.bbl))}`} />;
  if (kind === undefined) return <Redirect href={getBuildingPath(bbl, bin)} />;
  return <RecordsLoader key={`${bbl}/${kind}`} bbl={bbl} bin={bin} kind={kind} />;
}

function RecordsLoader({ bbl, bin, kind }: { bbl: Bbl; bin: Bin | null; kind: RecordKind }) {
  const parameters = useLocalSearchParams();
  const target = useBuildingTarget(bbl, bin);
  if (target === null) {
    return (
      <ScrollScreen variant="band" title="">
        {null}
      </ScrollScreen>
    );
  }
  return kind === 'violations' ? (
    <ViolationListView target={target} initialFilter={parseViolationFilter(parameters)} />
  ) : (
    <RecordListView target={target} definition={DEFINITIONS[kind]} />
  );
}
