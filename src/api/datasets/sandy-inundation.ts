import { z } from 'zod';

import type { Coordinates } from '../../domain/coordinates';
import type { Dataset, PortalClient } from '../portal-client';
import { matchPolygonAt } from '../soql';

const DATASET: Dataset = { id: '5xsi-dfpx', source: 'sandyInundation', portal: 'cityPortal' };

/** Tests the point on the server, because the polygons take 91 MB. */
export async function fetchIsInSandyArea(portal: PortalClient, point: Coordinates): Promise<boolean> {
  const query = { select: ['id'], where: matchPolygonAt(point), limit: 1 };
  const rows = await portal.fetchRows(DATASET, query, z.object({}));
  return rows.length > 0;
}
