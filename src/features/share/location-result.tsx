import type { LookupSource } from '../../components/lookup/lookup-frame';
import { LookupResult, OutsideCityResult } from '../../components/lookup/lookup-result';
import type { ResolvedLocation } from '../../domain/share/shared-location';
import { useBuildingLookup } from '../../hooks/use-building-lookup';
import { useServices } from '../../services/services-context';
import { searchLocation } from '../../use-cases/share/search-location';

export function LocationResult({ location, source }: { location: ResolvedLocation; source: LookupSource }) {
  const services = useServices();
  const { state, retry } = useBuildingLookup(location, (signal) =>
    searchLocation(services, location, signal),
  );
  // This answer needs no connection.
  if (location.kind === 'outsideNyc') return <OutsideCityResult source={source} />;
  return (
    <LookupResult state={state} source={source} isPin={location.kind === 'coordinates'} onRetry={retry} />
  );
}
