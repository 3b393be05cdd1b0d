import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { LookupFrame, type LookupSource } from '../../components/lookup/lookup-frame';
import {
  LookupLoading,
  LookupResult,
  OutsideCityResult,
  RepeatedParameterResult,
  TooLongResult,
} from '../../components/lookup/lookup-result';
import { MAX_SEARCH_TEXT_LENGTH } from '../../domain/address/parse-address';
import { getBuildingPath, getSearchPath, getSharePath } from '../../domain/links';
import type { Place } from '../../domain/place';
import { planLookup } from '../../domain/share/lookup-plan';
import { useBuildingLookup } from '../../hooks/use-building-lookup';
import { useOpenResult } from '../../hooks/use-open-result';
import { useTextParameters } from '../../hooks/use-text-parameters';
import { useServices } from '../../services/services-context';
import { findSoleExactMatch, searchAddresses } from '../../use-cases/search/search-addresses';

/** The target of Siri, Shortcuts and the App Action. One exact match opens without a tap. */
export function LookupScreen() {
  const parameters = useTextParameters('q');
  if (parameters === null) return <RepeatedParameterResult />;
  const text = parameters.q?.trim() ?? '';
  const source = { label: 'You asked for', text, searchText: text.slice(0, MAX_SEARCH_TEXT_LENGTH) };
  const plan = planLookup(text);

  switch (plan.kind) {
    case 'blank':
      return <LookupFrame title="Which address?" subtitle="This link doesn’t name one." source={null} />;
    case 'tooLong':
      return <TooLongResult source={source} maxLength={plan.maxLength} />;
    case 'outsideNyc':
      return <OutsideCityResult source={source} />;
    case 'link':
      return <Redirect href={getSharePath({ text })} />;
    case 'bbl':
      return <Redirect href={getBuildingPath(plan.bbl)} />;
    case 'zip':
      return <PlaceRedirect key={plan.zip} place={plan} source={source} />;
    case 'address':
      return <AddressLookup source={source} />;
    case 'name':
      return <SearchRedirect source={source} />;
  }
}

function AddressLookup({ source }: { source: LookupSource }) {
  const { geocoder } = useServices();
  const { text } = source;
  const { state, retry } = useBuildingLookup(text, (signal) => searchAddresses(geocoder, text, signal));
  const place = findSoleExactMatch(state);
  if (place) return <PlaceRedirect key={text} place={place} source={source} />;
  return <LookupResult state={state} source={source} onRetry={retry} />;
}

/** Opens the `place` that it has on mount. */
function PlaceRedirect(props: { place: Place; source: LookupSource }) {
  const [place] = useState(props.place);
  const openPlace = useOpenResult({ shouldReplace: true });
  useFocusEffect(useCallback(() => openPlace(place), [openPlace, place]));
  return <LookupLoading source={props.source} />;
}

function SearchRedirect({ source }: { source: LookupSource }) {
  const { searchText } = source;
  useFocusEffect(useCallback(() => router.dismissTo(getSearchPath(searchText)), [searchText]));
  return <LookupLoading source={source} />;
}
