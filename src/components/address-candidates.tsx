import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type { BuildingPlace } from '../domain/place';
import { getResultId } from '../domain/search/search-result';
import { Card } from '../ui/card';
import { GroupLabel } from '../ui/headings';
import { StateView } from '../ui/state-view';
import { ResultRow } from './result-row';

export const OUTSIDE_NYC_TEXT = 'Only New York City addresses are supported.';
export const NEAR_MISS_TITLE = 'No exact match. Did you mean:';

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
