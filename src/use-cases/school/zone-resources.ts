import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sort } from 'd3-array';

import { fetchResidentialLotsInBox } from '../../api/datasets/pluto';
import { fetchSchoolZone } from '../../api/datasets/school-zones';
import { splitBbl } from '../../domain/bbl';
import { createNumericSortKey, forEachInSlices, mapInSlices } from '../../domain/collections';
import { computeGeometryBounds } from '../../domain/maps/geometry';
import { ZONE_LEVELS } from '../../domain/schools/school';
import {
  splitHouseNumber,
  type SchoolZone,
  type ZoneLot,
  type ZoneStreet,
} from '../../domain/schools/school-zone';
import { toSearchWords } from '../../domain/search/name-match';
import { formatStreetAddress } from '../../domain/text/text-case';
import { DEFAULT_MAX_AGE_MS, type Resource } from '../resources/resource';

export interface SchoolZones {
  /** A K-8 school can have one zone for each of two levels. */
  zones: SchoolZone[];
  /** True when the city no longer publishes a level's map, so that a zone may be missing. */
  isEditionWithdrawn: boolean;
}

export function createSchoolZonesResource(dbn: string): Resource<SchoolZones> {
  return {
    key: `school-zones:${dbn}`,
    version: 1,
    scope: 'place',
    async fetch({ portal }) {
      const results = await Promise.all(ZONE_LEVELS.map((level) => fetchSchoolZone(portal, level, dbn)));
      return {
        zones: results.flatMap((result) => (result.status === 'found' ? (result.zone ?? []) : [])),
        isEditionWithdrawn: results.some((result) => result.status === 'withdrawn'),
      };
    },
  };
}

function createStreet([cityName, lots]: [string, ZoneLot[]]): ZoneStreet {
  // Without a house number in front, the number of "31 AVENUE EXTENSION" would be read as one.
  const name = formatStreetAddress(`1 ${cityName}`).slice('1 '.length);
  return {
    name,
    words: toSearchWords(name),
    lots: sort(lots, (lot) => createNumericSortKey(lot.houseNumber)),
  };
}

/** The residential lots whose center is in `zone`, by street. */
export function createZoneStreetsResource(
  dbn: string,
  { level, geometry }: SchoolZone,
): Resource<ZoneStreet[]> {
  return {
    key: `school-zone-streets:${dbn}:${level}`,
    version: 1,
    scope: 'place',
    maxAgeMs: DEFAULT_MAX_AGE_MS.citywide,
    async fetch({ portal }) {
      const lots = await fetchResidentialLotsInBox(portal, computeGeometryBounds([geometry]));
      const lotsByStreet = new Map<string, ZoneLot[]>();
      await forEachInSlices(lots, ({ bbl, address, unitCount, coordinates }) => {
        if (coordinates === null || !booleanPointInPolygon([coordinates.lon, coordinates.lat], geometry))
          return;
        const { block, lot } = splitBbl(bbl);
        const { houseNumber, street } = splitHouseNumber(address ?? `BLOCK ${block}, LOT ${lot}`);
        const streetLots = lotsByStreet.get(street) ?? [];
        streetLots.push({ bbl, houseNumber, unitCount });
        lotsByStreet.set(street, streetLots);
      });
      const sortedEntries = sort(lotsByStreet, ([street]) => createNumericSortKey(street));
      return mapInSlices(sortedEntries, createStreet);
    },
  };
}
