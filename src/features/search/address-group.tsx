import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';

import {
  AddressCandidates,
  getMatchesTitle,
  OUTSIDE_NYC_TEXT,
  VISITED_BUILDINGS_TITLE,
} from '../../components/address-candidates';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { matchVisitedBuildings } from '../../domain/search/match-visited-buildings';
import type { SourcePlan } from '../../domain/search/search-plan';
import { MAX_GROUP_RESULT_COUNT } from '../../domain/search/search-result';
import { useOpenResult } from '../../hooks/use-open-result';
import { useVisitedBuildings } from '../../hooks/use-recent-searches';
import type { RemoteSearch } from '../../hooks/use-remote-search';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { StateRow } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import type { AddressSearchResult } from '../../use-cases/search/search-addresses';
import { ResultGroup } from './result-group';

interface AddressGroupProps {
  plan: SourcePlan;
  search: RemoteSearch<AddressSearchResult>;
  initialRowCount: number;
}

function VisitedMatches({ text }: { text: string }) {
  const openResult = useOpenResult();
  const places = matchVisitedBuildings(useVisitedBuildings().data ?? [], text).slice(
    0,
    MAX_GROUP_RESULT_COUNT,
  );
  if (places.length === 0) return null;
  return <AddressCandidates title={VISITED_BUILDINGS_TITLE} places={places} onSelect={openResult} />;
}

export function AddressGroup({ plan, search: { state, searchNow }, initialRowCount }: AddressGroupProps) {
  const retry = () => void searchNow();
  if (state.status === 'offline') return <VisitedMatches text={plan.text} />;
  if (state.status === 'error') {
    return (
      <>
        <GroupLabel title="Addresses" />
        <Card>
          <StateRow
            kind="error"
            title={UNAVAILABLE_TEXT.error}
            message="The city’s address search isn’t responding. Places you’ve opened still work."
            action={{ label: 'retry', onPress: retry }}
          />
        </Card>
        <VisitedMatches text={plan.text} />
      </>
    );
  }
  if (state.status !== 'ready')
    return <ResultGroup title="Addresses" state={state} retry={retry} initialRowCount={initialRowCount} />;

  const result = state.data;
  if (result.status === 'none') return null;
  if (result.status === 'outsideNyc')
    return <Banner icon={MapPinOff} message={OUTSIDE_NYC_TEXT} style={styles.banner} />;
  const title = getMatchesTitle(result, plan);
  const placesState = { status: 'ready', data: result.places } as const;
  return <ResultGroup title={title} state={placesState} retry={retry} initialRowCount={initialRowCount} />;
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.lg } });
