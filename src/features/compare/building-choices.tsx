import Columns2 from 'lucide-react-native/icons/columns-2';
import SearchX from 'lucide-react-native/icons/search-x';

import {
  AddressCandidates,
  getMatchesTitle,
  OutsideNycView,
  VISITED_BUILDINGS_TITLE,
} from '../../components/address-candidates';
import { MAX_SEARCH_TEXT_LENGTH } from '../../domain/address/parse-address';
import type { Bbl } from '../../domain/bbl';
import type { BuildingPlace } from '../../domain/place';
import { matchVisitedBuildings } from '../../domain/search/match-visited-buildings';
import { planSearch, type SourcePlan } from '../../domain/search/search-plan';
import { useRecentSearches, useVisitedBuildings } from '../../hooks/use-recent-searches';
import { useAddressSearch } from '../../hooks/use-remote-search';
import { useSavedPlaces } from '../../hooks/use-saved-places';
import { GroupLabel } from '../../ui/headings';
import { SkeletonList } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';

type SelectBuilding = (place: BuildingPlace) => void;

interface BuildingChoicesProps {
  text: string;
  /** The lots that are already in the comparison, which the starred and recent lists omit. */
  excludedBbls: readonly Bbl[];
  onSelect: SelectBuilding;
}

/** The buildings that match `text`, or the starred and recent ones while it is blank. */
export function BuildingChoices({ text, excludedBbls, onSelect }: BuildingChoicesProps) {
  const plan = planSearch(text);
  switch (plan.kind) {
    case 'blank':
      return <StoredBuildings excludedBbls={excludedBbls} onSelect={onSelect} />;
    case 'outsideNyc':
      return <OutsideNycView />;
    case 'tooLong':
      return (
        <NoMatchView
          title="That’s too long"
          message={`An address can have up to ${MAX_SEARCH_TEXT_LENGTH} characters.`}
        />
      );
    case 'link':
      return (
        <NoMatchView
          title="That’s a link"
          message="Type the address, or open the link in Search first and pick it from Recent."
        />
      );
    case 'sources':
      return plan.sources.includes('address') ? (
        <AddressMatches plan={plan} onSelect={onSelect} />
      ) : (
        <NoMatchView title="Type a street address" />
      );
  }
}

function NoMatchView({ title, message }: { title: string; message?: string }) {
  return (
    <StateView
      kind="empty"
      icon={SearchX}
      title={title}
      message={message ?? 'Include the house number, the street and the borough.'}
    />
  );
}

function StoredBuildings({ excludedBbls, onSelect }: Omit<BuildingChoicesProps, 'text'>) {
  const savedPlaces = useSavedPlaces();
  const recentSearches = useRecentSearches();
  if (savedPlaces.isPending || recentSearches.isPending) return null;

  const starredBuildings = (savedPlaces.data ?? [])
    .map(({ place }) => place)
    .filter((place) => place.kind === 'building')
    .filter(({ bbl }) => !excludedBbls.includes(bbl));
  const recentBuildings = (recentSearches.data ?? [])
    .filter((result) => result.kind === 'building')
    .filter(({ bbl }) => !excludedBbls.includes(bbl) && !starredBuildings.some((place) => place.bbl === bbl));

  if (starredBuildings.length + recentBuildings.length === 0) {
    return (
      <StateView
        kind="empty"
        icon={Columns2}
        title="See two buildings side by side"
        message="Search for an address above. Buildings that you star or look up appear here too."
      />
    );
  }
  return (
    <>
      {starredBuildings.length > 0 && (
        <AddressCandidates title="Starred" places={starredBuildings} onSelect={onSelect} />
      )}
      {recentBuildings.length > 0 && (
        <AddressCandidates title="Recent" places={recentBuildings} onSelect={onSelect} />
      )}
    </>
  );
}

function AddressMatches({ plan, onSelect }: { plan: SourcePlan; onSelect: SelectBuilding }) {
  const { state, searchNow } = useAddressSearch(plan.text);
  const visitedBuildings = useVisitedBuildings();

  if (state.status === 'loading') {
    return (
      <>
        <GroupLabel title="Addresses" />
        <SkeletonList label="Searching for addresses" rowCount={2} />
      </>
    );
  }
  if (state.status !== 'ready') {
    const places = matchVisitedBuildings(visitedBuildings.data ?? [], plan.text);
    return (
      <>
        {places.length > 0 && (
          <AddressCandidates title={VISITED_BUILDINGS_TITLE} places={places} onSelect={onSelect} />
        )}
        {state.status === 'offline' ? (
          <StateView
            kind="offline"
            title="You’re offline"
            message="You can still compare buildings that you’ve opened before."
          />
        ) : (
          <StateView
            kind="error"
            title="The city’s address search isn’t responding"
            action={{ label: 'Try again', onPress: () => void searchNow() }}
          />
        )}
      </>
    );
  }

  const result = state.data;
  if (result.status === 'outsideNyc') return <OutsideNycView />;
  if (result.status === 'none') return <NoMatchView title="No address found" />;
  const title = getMatchesTitle(result, plan);
  return <AddressCandidates title={title} places={result.places} onSelect={onSelect} />;
}
