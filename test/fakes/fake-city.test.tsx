import { z } from 'zod';

import { LIVE_ENDPOINTS } from '../../src/api/endpoints';
import { createHttpClient } from '../../src/api/http-client';
import { createPortalClient } from '../../src/api/portal-client';
import { soql } from '../../src/api/soql';
import { TEST_POLICY } from '../support/request-policy';
import { createFakeCity } from './fake-city';
import { TABLES } from './tables';

// The phone presets replace URL and other globals with Expo's own.
test('the portal client reads the fake city under a phone preset', async () => {
  const city = await createFakeCity({ now: Date.UTC(2027, 0, 11), scale: 'empty' });
  await city.insertRows('pluto', [{ bbl: 1000010010, address: "1 O'HARA & SONS + CO" }]);
  const portal = createPortalClient({
    http: createHttpClient(city.fetch),
    endpoints: LIVE_ENDPOINTS,
    policy: TEST_POLICY,
  });

  const rows = await portal
    .withScope({ signal: new AbortController().signal })
    .fetchRows(
      { id: TABLES.pluto.id, source: 'pluto', portal: 'cityPortal' },
      { select: ['bbl'], where: soql`address = ${"1 O'HARA & SONS + CO"}`, limit: 1 },
      z.object({ bbl: z.string() }),
    );
  await city.close();

  expect(rows).toEqual([{ bbl: '1000010010.00000000' }]);
});
