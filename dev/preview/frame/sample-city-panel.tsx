import { useEffect, useState } from 'react';
import { z } from 'zod';

import { describeSampleSources } from '../../../test/fakes/sample-sources';

const statusSchema = z.object({
  sampleTableNames: z.array(z.string()),
  featuredAddresses: z.array(z.object({ address: z.string(), bbl: z.string(), description: z.string() })),
});

export type SampleCityStatus = z.infer<typeof statusSchema>;

export function useSampleCityStatus(fakeCityUrl: string | null): SampleCityStatus | null {
  const [status, setStatus] = useState<SampleCityStatus | null>(null);
  useEffect(() => {
    if (fakeCityUrl === null) return;
    void fetch(`${fakeCityUrl}/control/status`)
      .then((response) => response.json())
      .then((body) => setStatus(statusSchema.parse(body)));
  }, [fakeCityUrl]);
  return status;
}

export function SampleDataNotice({ status }: { status: SampleCityStatus }) {
  return (
    <>
      <h2>Sample data</h2>
      <p>
        {describeSampleSources(status.sampleTableNames)}
        {status.sampleTableNames.includes('zipBoundaries') && ' The map’s shapes are approximate.'}
      </p>
    </>
  );
}

export function FeaturedAddresses({
  status,
  onOpen,
}: {
  status: SampleCityStatus;
  onOpen(path: string): void;
}) {
  if (status.featuredAddresses.length === 0) return null;
  return (
    <>
      <h2>Addresses worth trying</h2>
      {status.featuredAddresses.map(({ address, bbl, description }) => (
        <button key={bbl} onClick={() => onOpen(`/building/${bbl}`)}>
          {address}
          <small>{description}</small>
        </button>
      ))}
    </>
  );
}
