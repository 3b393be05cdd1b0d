import { router } from 'expo-router';

import { ResultRow } from '../../components/result-row';
import { sortByNewCount } from '../../domain/follow/saved-place';
import { formatCount } from '../../domain/format';
import { SAVED_PATH } from '../../domain/links';
import { useOpenResult } from '../../hooks/use-open-result';
import { useSavedPlaces } from '../../hooks/use-saved-places';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';

/** Keeps the recent searches in view. The Saved tab lists every place. */
const MAX_ROW_COUNT = 5;

/** Shows nothing while no place is starred. */
export function StarredPlaces() {
  const savedPlaces = sortByNewCount(useSavedPlaces().data ?? []);
  const openPlace = useOpenResult({ isSearch: false });
  if (savedPlaces.length === 0) return null;
  const seeAll = { label: `See all ${savedPlaces.length}`, onPress: () => router.navigate(SAVED_PATH) };
  return (
    <>
      <GroupLabel title="Starred" action={savedPlaces.length > MAX_ROW_COUNT ? seeAll : undefined} />
      <Card>
        {savedPlaces.slice(0, MAX_ROW_COUNT).map(({ id, place, newCount }) => (
          <ResultRow
            key={id}
            result={place}
            trailing={newCount > 0 && <Badge label={`${formatCount(newCount)} new`} />}
            onPress={() => openPlace(place)}
          />
        ))}
      </Card>
    </>
  );
}
