import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type { BuildingPlace } from '../domain/place';
import type { SourcePlan } from '../domain/search/search-plan';
import { getResultId } from '../domain/search/search-result';
import { Card } from '../ui/card';
import { GroupLabel } from '../ui/headings';
import { StateView } from '../ui/state-view';
import type { AddressSearchResult } from '../use-cases/search/search-addresses';
import { ResultRow } from './result-row';

export const OUTSIDE_NYC_TEXT = 'Only New York City addresses are supported.';
export const VISITED_BUILDINGS_TITLE = 'Addresses you’ve opened';

/** Suggestions for a half-typed address are no near miss. */
export function getMatchesTitle(result: AddressSearchResult, plan: SourcePlan): string {
  return result.status === 'nearMiss' && plan.isCompleteAddress
    ? 'No exact match. Did you mean:'
    : 'Addresses';
}

interface AddressCandidatesProps {
  title: string;
  places: readonly BuildingPlace[];
  onSelect: (place: BuildingPlace) => void;
}

/** A titled card of buildings to choose from. Each row names its borough. */
export function AddressCandidates({ title, places, onSelect }: AddressCandidatesProps) {
  return (
    <>
      <GroupLabel title={title} />
      <Card>
        {places.map((place) => (
          <ResultRow key={getResultId(place)} result={place} onPress={() => onSelect(place)} />
        ))}
      </Card>
    </>
  );
}

export function OutsideNycView() {
  return (
    <StateView
      kind="empty"
      icon={MapPinOff}
      title={OUTSIDE_NYC_TEXT}
      message="Try an address in Manhattan, the Bronx, Brooklyn, Queens or Staten Island."
    />
  );
}
