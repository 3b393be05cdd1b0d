import { useLocalSearchParams } from 'expo-router';

import { getBorough, parseBbl, parseBin, splitBbl, type Bbl, type Bin } from '../../domain/bbl';
import { useBuildingReport } from '../../hooks/use-building-report';
import { useBuildingTarget } from '../../hooks/use-building-target';
import { ScrollScreen } from '../../ui/scroll-screen';
import type { BuildingTarget } from '../../use-cases/report/building-context';
import { MissingPlaceScreen } from './missing-place-screen';
import { ReportView } from './report-view';

export function BuildingReportScreen() {
  const parameters = useLocalSearchParams();
  const bbl = parseBbl(parameters.bbl);
  if (bbl === null) {
    return (
      <MissingPlaceScreen
        title="This link doesn’t name a building"
        message="A building’s link ends in its 10-digit tax lot number. Search for the address instead."
      />
    );
  }
  return <BuildingTargetLoader key={bbl} bbl={bbl} bin={parseBin(parameters.bin)} />;
}

function BuildingTargetLoader({ bbl, bin }: { bbl: Bbl; bin: Bin | null }) {
  const target = useBuildingTarget(bbl, bin);
  if (target !== null) return <BuildingReport target={target} />;
  return (
    <ScrollScreen variant="band" title="" isTitleLoading>
      {null}
    </ScrollScreen>
  );
}

function BuildingReport({ target }: { target: BuildingTarget }) {
  const { model, retry, refresh } = useBuildingReport(target);
  if (model.status === 'found') return <ReportView model={model} retry={retry} refresh={refresh} />;
  const { block, lot } = splitBbl(target.bbl);
  return (
    <MissingPlaceScreen
      title="The city lists no such lot"
      message={`${getBorough(target.bbl)} has no block ${block}, lot ${lot}. It may have been renumbered. Search for the address instead.`}
    />
  );
}
