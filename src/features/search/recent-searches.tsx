import { UnavailableRow } from '../../components/report/unavailable-row';
import { ResultRow } from '../../components/result-row';
import { getResultId } from '../../domain/search/search-result';
import { useOpenResult } from '../../hooks/use-open-result';
import { useClearRecentSearches, useRecentSearches } from '../../hooks/use-recent-searches';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { StateRow } from '../../ui/state-view';

/** Shows nothing while there is no recent search. */
export function RecentSearches() {
  const { data: results = [], isError, refetch } = useRecentSearches();
  const clearing = useClearRecentSearches();
  const openResult = useOpenResult();
  const clearAll = () => clearing.mutate();
  if (results.length === 0 && !isError) return null;
  return (
    <>
      <GroupLabel title="Recent" action={{ label: 'Clear all', onPress: clearAll }} />
      <Card>
        {isError && <UnavailableRow failure="error" onRetry={() => void refetch()} />}
        {clearing.isError && (
          <StateRow kind="error" title="Couldn’t clear" action={{ label: 'retry', onPress: clearAll }} />
        )}
        {results.map((result) => (
          <ResultRow key={getResultId(result)} result={result} onPress={() => openResult(result)} />
        ))}
      </Card>
    </>
  );
}
