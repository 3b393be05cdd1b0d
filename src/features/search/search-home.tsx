import type { LucideIcon } from 'lucide-react-native';
import Link from 'lucide-react-native/icons/link';

import { RESULT_ICONS } from '../../components/result-row';
import { useRecentSearches } from '../../hooks/use-recent-searches';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListRow } from '../../ui/list-row';
import { RecentSearches } from './recent-searches';
import { StarredPlaces } from './starred-places';

const SEARCH_TIPS: { icon: LucideIcon; title: string; subtitle: string }[] = [
  {
    icon: RESULT_ICONS.building,
    title: 'An address',
    subtitle: 'Violations, owner, floods, schools and more',
  },
  { icon: Link, title: 'A listing', subtitle: 'Paste its link, or share it to this app' },
  { icon: RESULT_ICONS.landlord, title: 'A landlord', subtitle: 'Their buildings and open violations' },
  { icon: RESULT_ICONS.zip, title: 'A ZIP code or neighborhood', subtitle: 'How it compares with the city' },
  {
    icon: RESULT_ICONS.school,
    title: 'A school or restaurant',
    subtitle: 'Test results and inspection grades',
  },
];

/** What the Search tab shows while the search box is empty. */
export function SearchHome({ onStartSearch }: { onStartSearch: () => void }) {
  const recentSearches = useRecentSearches();
  return (
    <>
      <StarredPlaces />
      <RecentSearches />
      {recentSearches.data?.length === 0 && (
        <>
          <GroupLabel title="What you can look up" />
          <Card>
            {SEARCH_TIPS.map((tip) => (
              <ListRow key={tip.title} {...tip} hasChevron={false} onPress={onStartSearch} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
