import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';

import { OutsideNycView } from '../../components/address-candidates';
import { describeNoResults } from '../../domain/search/no-results-text';
import type { SearchSource, SourcePlan } from '../../domain/search/search-plan';
import { useRecentSearches } from '../../hooks/use-recent-searches';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { StateRow, StateView } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import { AddressGroup } from './address-group';
import { RecentSearches } from './recent-searches';
import { ResultGroup } from './result-group';
import { useRevealedSources } from './use-revealed-sources';
import type { SearchGroup, SearchGroups } from './use-search-groups';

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

function isEmptyGroup({ state }: SearchGroup): boolean {
  return state.status === 'ready' && state.data.length === 0;
}

function hasGroupResults({ state }: SearchGroup): boolean {
  return state.status === 'ready' && state.data.length > 0;
}

interface SearchResultsProps extends SearchGroups {
  plan: SourcePlan;
  isOnline: boolean;
  /** True once the user has asked to search an address as a name too. */
  areNamesIncluded: boolean;
  onSearchNames: () => void;
}

/** Remount it when the search text changes: the order of its groups belongs to one text. */
export function SearchResults(props: SearchResultsProps) {
  const { plan, groups, addressSearch, isOnline, areNamesIncluded, onSearchNames } = props;
  const settledSources = plan.sources.filter((source) => groups[source].state.status !== 'loading');
  const revealedSources = useRevealedSources(plan.sources, settledSources);
  const pendingSources = plan.sources.filter((source) => !revealedSources.includes(source));
  const isEmpty = plan.sources.every((source) => isEmptyGroup(groups[source]));
  const areNamesEmpty = areNamesIncluded && [groups.landlord, groups.restaurant].every(isEmptyGroup);
  const hasAddressFailed = plan.sources.includes('address') && addressSearch.state.status === 'error';
  const isOutsideNyc =
    addressSearch.state.status === 'ready' && addressSearch.state.data.status === 'outsideNyc';
  const hasResults = plan.sources.some((source) => hasGroupResults(groups[source]));
  const hasRecents = useRecentSearches().data?.length !== 0;
  const isComplete = pendingSources.length === 0;
  const initialRowCount = plan.sources.length === 1 ? SOLE_GROUP_ROW_COUNT : SHARED_ROW_COUNT;

  function renderGroup(source: SearchSource, isPending: boolean) {
    const { retry, state } = groups[source];
    const shownState = isPending ? ({ status: 'loading' } as const) : state;
    if (source === 'address' && !isPending)
      return (
        <AddressGroup key={source} plan={plan} search={addressSearch} initialRowCount={initialRowCount} />
      );
    // The offline banner already covers every remote group.
    if (shownState.status === 'offline' && !isOnline) return null;
    if (isPending && isEmptyGroup(groups[source])) return null;
    const groupProps = { title: GROUP_TITLES[source], state: shownState, retry, initialRowCount };
    return <ResultGroup key={source} {...groupProps} />;
  }

  if (isEmpty && isOutsideNyc) return <OutsideNycView />;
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
      {areNamesEmpty && (
        <Card style={styles.nameSearch}>
          <StateRow kind="empty" icon={SearchX} title="No landlord or restaurant has this name" />
        </Card>
      )}
      {isComplete && !isOnline && !isEmpty && !hasResults && !hasRecents && (
        <StateView
          kind="offline"
          title="Waiting for a connection"
          message="This search runs when you reconnect. ZIP codes and neighborhoods work now."
        />
      )}
      {isComplete && (hasAddressFailed || !isOnline) && <RecentSearches />}
    </>
  );
}

const styles = StyleSheet.create({ nameSearch: { marginTop: spacing.lg } });
