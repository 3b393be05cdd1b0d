import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';

import { parseTypedBbl } from '../../domain/search/parse-typed-bbl';
import type { SearchSource, SourcePlan } from '../../domain/search/search-plan';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import { AddressGroup } from './address-group';
import { RecentSearches } from './recent-searches';
import { ResultGroup } from './result-group';
import { useRevealedSources } from './use-revealed-sources';
import type { SearchGroups } from './use-search-groups';

const GROUP_TITLES: Record<SearchSource, string> = {
  address: 'Addresses',
  zip: 'ZIP codes',
  neighborhood: 'Neighborhoods',
  restaurant: 'Restaurants',
  school: 'Schools',
  landlord: 'Landlords',
};

const SHARED_ROW_COUNT = 3;
const SOLE_GROUP_ROW_COUNT = 8;

function describeNoResults({ text, sources, isCompleteAddress }: SourcePlan) {
  if (parseTypedBbl(text) !== null) {
    const message =
      'The city lists no tax lot with this number. For a condo unit, search for its street address.';
    return { title: 'No such tax lot', message };
  }
  if (isCompleteAddress)
    return { title: 'No exact match', message: 'Check the house number and street, or add the borough.' };
  if (sources.includes('zip')) {
    const message = 'Reports cover the city’s residential ZIP codes. For an address, add the street.';
    return { title: text.length < 5 ? 'Keep typing' : 'No report for this ZIP code', message };
  }
  const message = 'Try an address, ZIP code, neighborhood, restaurant, school or landlord.';
  return { title: text.length < 3 ? 'Keep typing' : 'No results', message };
}

interface SearchResultsProps extends SearchGroups {
  plan: SourcePlan;
  isOnline: boolean;
  onSearchNames: () => void;
}

/** Remount it when the search text changes: the order of its groups belongs to one text. */
export function SearchResults({ plan, groups, addressSearch, isOnline, onSearchNames }: SearchResultsProps) {
  const states = plan.sources.map((source) => groups[source].state);
  const settledSources = plan.sources.filter((source) => groups[source].state.status !== 'loading');
  const revealedSources = useRevealedSources(plan.sources, settledSources);
  const pendingSources = plan.sources.filter((source) => !revealedSources.includes(source));
  const isEmpty = states.every((state) => state.status === 'ready' && state.data.length === 0);
  const hasAddressFailed = plan.sources.includes('address') && addressSearch.state.status === 'error';
  const isComplete = pendingSources.length === 0;
  const initialRowCount = plan.sources.length === 1 ? SOLE_GROUP_ROW_COUNT : SHARED_ROW_COUNT;

  function renderGroup(source: SearchSource, isPending: boolean) {
    const { retry, state } = groups[source];
    const shownState = isPending ? ({ status: 'loading' } as const) : state;
    if (source === 'address' && !isPending)
      return (
        <AddressGroup key={source} plan={plan} search={addressSearch} initialRowCount={initialRowCount} />
      );
    // The offline banner speaks for every remote group.
    if (shownState.status === 'offline' && !isOnline) return null;
    if (isPending && state.status === 'ready' && state.data.length === 0) return null;
    const groupProps = { title: GROUP_TITLES[source], state: shownState, retry, initialRowCount };
    return <ResultGroup key={source} {...groupProps} />;
  }

  return (
    <>
      {revealedSources.map((source) => renderGroup(source, false))}
      {pendingSources.map((source) => renderGroup(source, true))}
      {isEmpty && <StateView kind="empty" icon={SearchX} {...describeNoResults(plan)} />}
      {isComplete && isOnline && plan.canBeName && !hasAddressFailed && (
        <Card style={styles.nameSearch}>
          <LinkRow label="Search landlords and restaurants too" onPress={onSearchNames} />
        </Card>
      )}
      {isComplete && (hasAddressFailed || !isOnline) && <RecentSearches />}
    </>
  );
}

const styles = StyleSheet.create({ nameSearch: { marginTop: spacing.lg } });
