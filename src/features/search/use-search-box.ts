import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { getSharePath } from '../../domain/links';
import { searchZipAreas } from '../../domain/search/search-areas';
import { includeNameSources, planSearch } from '../../domain/search/search-plan';
import { useIsOnline } from '../../hooks/use-is-online';
import { useOpenResult } from '../../hooks/use-open-result';
import { useTextParameters } from '../../hooks/use-text-parameters';
import { useAndroidBack } from '../../ui/use-android-back';
import { findSoleExactMatch } from '../../use-cases/search/search-addresses';
import { useSearchGroups } from './use-search-groups';

/** Holds the search box's text and commands. */
export function useSearchBox() {
  const [text, setText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const [areNamesIncluded, setAreNamesIncluded] = useState(false);
  const inputRef = useRef<TextInput>(null);
  /** Counts what ends a submission: an edit, a cancel or leaving the screen. */
  const revisionRef = useRef(0);
  const navigation = useNavigation<{ setParams(parameters: { q: undefined }): void }>();
  const isOnline = useIsOnline();
  const openResult = useOpenResult();

  const textPlan = useMemo(() => planSearch(text), [text]);
  const plan = textPlan.kind === 'sources' && areNamesIncluded ? includeNameSources(textPlan) : textPlan;
  const searchGroups = useSearchGroups(plan.kind === 'sources' ? plan : null);

  const changeText = useCallback((newText: string) => {
    revisionRef.current += 1;
    setText(newText);
    setAreNamesIncluded(false);
    setIsSearching(true);
  }, []);

  const cancelSearch = useCallback(() => {
    changeText('');
    setIsSearching(false);
    inputRef.current?.blur();
  }, [changeText]);

  // Another screen hands over its text in the `q` parameter, which is used once.
  const initialText = useTextParameters('q')?.q;
  useFocusEffect(
    useCallback(() => {
      if (initialText === undefined) return;
      changeText(initialText);
      navigation.setParams({ q: undefined });
    }, [initialText, changeText, navigation]),
  );

  useFocusEffect(useCallback(() => () => void (revisionRef.current += 1), []));

  useAndroidBack(isSearching, cancelSearch);

  const openLink = () => router.navigate(getSharePath({ text: text.trim() }));

  /** Opens a result only when the text identifies exactly one. */
  async function submitSearch() {
    if (plan.kind === 'link') openLink();
    if (plan.kind !== 'sources') return;
    const [zipArea] = plan.sources.includes('zip') && plan.text.length >= 5 ? searchZipAreas(plan.text) : [];
    if (zipArea) openResult(zipArea);
    if (!plan.sources.includes('address') || !isOnline) return;

    const revision = revisionRef.current;
    const place = findSoleExactMatch(await searchGroups.addressSearch.searchNow());
    if (place && revision === revisionRef.current) openResult(place);
  }

  return {
    text,
    plan,
    searchGroups,
    isSearching,
    areNamesIncluded,
    inputRef,
    changeText,
    cancelSearch,
    submitSearch,
    openLink,
    startSearching: () => setIsSearching(true),
    includeNames: () => setAreNamesIncluded(true),
  };
}
