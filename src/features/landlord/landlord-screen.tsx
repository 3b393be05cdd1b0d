import { useMemo } from 'react';

import { GO_TO_SEARCH_ACTION } from '../../components/go-to-search-action';
import { parseLandlord } from '../../domain/owner/landlord';
import { useTextParameters } from '../../hooks/use-text-parameters';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StateView } from '../../ui/state-view';
import { PortfolioScreen } from './portfolio-screen';

export function LandlordScreen() {
  const { company, person } = useTextParameters('company', 'person') ?? {};
  const landlord = useMemo(() => parseLandlord({ company, person }), [company, person]);
  if (landlord !== null) return <PortfolioScreen landlord={landlord} />;
  return (
    <ScrollScreen variant="band" title="Landlord">
      <StateView
        kind="empty"
        title="This link names no landlord"
        message="It may be incomplete. Search for the name instead."
        action={GO_TO_SEARCH_ACTION}
      />
    </ScrollScreen>
  );
}
