import { useCallback, useMemo } from 'react';

import { searchNeighborhoods, searchZipAreas } from '../../domain/search/search-areas';
import type { SearchSource, SourcePlan } from '../../domain/search/search-plan';
import type { SearchHit } from '../../domain/search/search-result';
import { searchSchools } from '../../domain/search/search-schools';
import { useModel } from '../../hooks/use-model';
import { useAddressSearch, useRemoteSearch, type RemoteSearchState } from '../../hooks/use-remote-search';
import { useServices } from '../../services/services-context';
import type { ReadResource } from '../../use-cases/resources/resource';
import { SCHOOL_INDEX_RESOURCE } from '../../use-cases/search/school-index-resource';
import { searchLandlords } from '../../use-cases/search/search-landlords';
import { searchRestaurants } from '../../use-cases/search/search-restaurants';

export interface SearchGroup {
  state: RemoteSearchState<SearchHit[]>;
  retry: () => void;
}

function createLocalGroup(text: string | null, search: (text: string) => SearchHit[]): SearchGroup {
  return { state: { status: 'ready', data: text === null ? [] : search(text) }, retry: () => undefined };
}

/** The school list downloads on first use and then answers on the device. */
function useSchoolGroup(text: string | null): SearchGroup {
  const isNeeded = text !== null;
  const { model, retry } = useModel(
    useCallback((read: ReadResource) => (isNeeded ? read(SCHOOL_INDEX_RESOURCE) : null), [isNeeded]),
  );
  const state = useMemo((): SearchGroup['state'] => {
    if (model === null || text === null) return { status: 'ready', data: [] };
    return model.status === 'ready' ? { status: 'ready', data: searchSchools(model.data, text) } : model;
  }, [model, text]);
  return { state, retry: () => void retry() };
}

function usePortalGroup(
  source: SearchSource,
  text: string | null,
  search: typeof searchRestaurants,
): SearchGroup {
  const { portal } = useServices();
  const { state, searchNow } = useRemoteSearch(source, text, (query, signal) =>
    search(portal.withScope({ signal }), query),
  );
  return { state, retry: () => void searchNow() };
}

/** Sends the text to the sources of `plan` and to no other. */
export function useSearchGroups(plan: SourcePlan | null) {
  const getText = (source: SearchSource) => (plan?.sources.includes(source) ? plan.text : null);
  const addressSearch = useAddressSearch(getText('address'));
  const addressState = addressSearch.state;

  const groups: Record<SearchSource, SearchGroup> = {
    address: {
      state:
        addressState.status === 'ready'
          ? { status: 'ready', data: 'places' in addressState.data ? addressState.data.places : [] }
          : addressState,
      retry: () => void addressSearch.searchNow(),
    },
    zip: createLocalGroup(getText('zip'), searchZipAreas),
    neighborhood: createLocalGroup(getText('neighborhood'), searchNeighborhoods),
    restaurant: usePortalGroup('restaurant', getText('restaurant'), searchRestaurants),
    school: useSchoolGroup(getText('school')),
    landlord: usePortalGroup('landlord', getText('landlord'), searchLandlords),
  };
  return { groups, addressSearch };
}

export type SearchGroups = ReturnType<typeof useSearchGroups>;
