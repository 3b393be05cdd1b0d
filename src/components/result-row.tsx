import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ComponentProps } from 'react';

import { getResultSubtitle, getResultTitle, type SearchResult } from '../domain/search/search-result';
import { ListRow } from '../ui/list-row';

export const RESULT_ICONS: Record<SearchResult['kind'], LucideIcon> = {
  building: Building,
  zip: MapPin,
  neighborhood: MapIcon,
  restaurant: Utensils,
  school: GraduationCap,
  landlord: KeyRound,
};

type ResultRowProps = Partial<ComponentProps<typeof ListRow>> & { result: SearchResult };

/** The row of a place or any other search result. Props of `ListRow` override its defaults. */
export function ResultRow({ result, ...rowProps }: ResultRowProps) {
  return (
    <ListRow
      icon={RESULT_ICONS[result.kind]}
      title={getResultTitle(result)}
      subtitle={getResultSubtitle(result)}
      {...rowProps}
    />
  );
}
