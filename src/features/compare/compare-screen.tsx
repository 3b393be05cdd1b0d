import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { mapPair, type Pair, type Side } from '../../domain/compare/pair';
import { createSelectionParameters, parseSelections } from '../../domain/compare/selection';
import type { BuildingPlace } from '../../domain/place';
import { useModel } from '../../hooks/use-model';
import { HISTORY_QUERY_KEY } from '../../hooks/use-recent-searches';
import { useToday } from '../../hooks/use-today';
import { useServices } from '../../services/services-context';
import { ScrollScreen } from '../../ui/scroll-screen';
import { buildComparison, loadSideTargets, type SideTarget } from '../../use-cases/compare/build-comparison';
import type { ReadResource } from '../../use-cases/resources/resource';
import { recordOpenedResult } from '../../use-cases/search/recent-searches';
import { BuildingPicker } from './building-picker';
import { ComparisonView } from './comparison-view';

export function CompareScreen() {
  const { database } = useServices();
  const selections = parseSelections(useLocalSearchParams());
  const { data: targets } = useQuery({
    queryKey: ['comparisonTargets', selections],
    queryFn: () => loadSideTargets(database, selections),
    placeholderData: keepPreviousData,
    // The next visit can be under another address of the same building.
    gcTime: 0,
  });
  if (targets === undefined) {
    return (
      <ScrollScreen variant="band" title="Compare">
        {null}
      </ScrollScreen>
    );
  }
  // A new pair of buildings closes the picker and starts with its own row order.
  const pairKey = mapPair(targets, (side) =>
    side.status === 'selected' ? `${side.target.bbl}:${side.target.bin}` : '',
  ).join();
  return <ComparedBuildings key={pairKey} targets={targets} />;
}

function ComparedBuildings({ targets }: { targets: Pair<SideTarget> }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const { model, retry, refresh } = useModel(
    useCallback((read: ReadResource) => buildComparison(targets, today, read), [targets, today]),
  );
  const { sides, comparison } = model;
  const [changedSide, setChangedSide] = useState<Side | null>(null);
  const cancelChange = useCallback(() => setChangedSide(null), []);

  if (comparison !== null && changedSide === null) {
    return (
      <ComparisonView
        sides={sides}
        comparison={comparison}
        retry={retry}
        refresh={refresh}
        onChange={setChangedSide}
      />
    );
  }

  const activeSide = changedSide ?? (sides[0].status === 'empty' ? 0 : 1);

  async function selectBuilding(place: BuildingPlace) {
    Keyboard.dismiss();
    await recordOpenedResult(services, place, true);
    const current = targets[activeSide];
    const isUnchanged =
      current.status === 'selected' && current.target.bbl === place.bbl && current.target.bin === place.bin;
    if (isUnchanged) cancelChange();
    else router.setParams(createSelectionParameters(activeSide, place));
    await queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
  }

  return (
    <BuildingPicker
      key={activeSide}
      sides={sides}
      activeSide={activeSide}
      onActivate={setChangedSide}
      onSelect={(place) => void selectBuilding(place)}
      onCancel={cancelChange}
    />
  );
}
