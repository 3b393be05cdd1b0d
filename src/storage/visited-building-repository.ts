import { and, desc, eq, notInArray } from 'drizzle-orm/sql';

import { bblSchema, parseBin, type Bbl, type Bin } from '../domain/bbl';
import { toCityCoordinates } from '../domain/coordinates';
import type { BuildingPlace } from '../domain/place';
import type { Database } from './database';
import { savedPlaces, visitedBuildings } from './schema';

function toBuildingPlace(row: typeof visitedBuildings.$inferSelect): BuildingPlace {
  return {
    kind: 'building',
    bbl: bblSchema.parse(row.bbl),
    bin: parseBin(row.bin),
    label: row.label,
    zip: row.zip,
    neighborhood: row.neighborhood ?? undefined,
    coordinates: toCityCoordinates(row.lat, row.lon),
  };
}

export async function saveVisitedBuilding({ orm }: Database, place: BuildingPlace, visitedAt: number) {
  const { label, zip, neighborhood = null, coordinates } = place;
  const address = {
    label,
    zip,
    neighborhood,
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    visitedAt,
  };
  await orm
    .insert(visitedBuildings)
    .values({ bbl: place.bbl, bin: place.bin ?? '', ...address })
    .onConflictDoUpdate({ target: [visitedBuildings.bbl, visitedBuildings.bin], set: address });
}

export async function findVisitedBuilding({ orm }: Database, bbl: Bbl, bin: Bin | null) {
  const [row] = await orm
    .select()
    .from(visitedBuildings)
    .where(and(eq(visitedBuildings.bbl, bbl), eq(visitedBuildings.bin, bin ?? '')));
  return row ? toBuildingPlace(row) : null;
}

/** Lists the most recently opened building first. */
export async function listVisitedBuildings({ orm }: Database): Promise<BuildingPlace[]> {
  const rows = await orm.select().from(visitedBuildings).orderBy(desc(visitedBuildings.visitedAt));
  return rows.map(toBuildingPlace);
}

/** Keeps the addresses of starred lots, which their reports show, and those of `keptBbls`. */
export async function deleteUnstarredBuildings({ orm }: Database, keptBbls: Bbl[] = []): Promise<void> {
  const starredIds = orm.select({ placeId: savedPlaces.placeId }).from(savedPlaces);
  await orm
    .delete(visitedBuildings)
    .where(and(notInArray(visitedBuildings.bbl, starredIds), notInArray(visitedBuildings.bbl, keptBbls)));
}
