import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { featureCollection, polygon } from '@turf/helpers';
import { intersect } from '@turf/intersect';
import { Delaunay } from 'd3-delaunay';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Borough } from '../../../src/domain/bbl';
import { CITY_BOUNDING_BOX, type Coordinates } from '../../../src/domain/coordinates';

const COUNTY_FIPS_CODES: Record<Borough, string> = {
  Manhattan: '36061',
  Bronx: '36005',
  Brooklyn: '36047',
  Queens: '36081',
  'Staten Island': '36085',
};

/** The length of a degree of longitude relative to a degree of latitude, in New York. */
export const LONGITUDE_SCALE = 0.758;

const counties: Topology<{ counties: GeometryCollection }> = JSON.parse(
  readFileSync(require.resolve('us-atlas/counties-10m.json'), 'utf8'),
);

export function getBoroughOutline(borough: Borough): Feature<Polygon> {
  const county = counties.objects.counties.geometries.find(({ id }) => id === COUNTY_FIPS_CODES[borough]);
  if (county?.type !== 'Polygon') throw new Error(`us-atlas has no polygon for borough ${borough}`);
  return feature(counties, county);
}

export interface Partition<Area> {
  cells: { area: Area; geometry: MultiPolygon }[];
  /** Returns the area with the nearest center, or undefined for a point outside the outline. */
  findArea: (point: Coordinates) => Area | undefined;
}

/** Divides `outline` into the Voronoi cells of the areas' centers. */
export function createPartition<Area extends { center: Coordinates }>(
  areas: Area[],
  outline: Feature<Polygon>,
): Partition<Area> {
  const { west, south, east, north } = CITY_BOUNDING_BOX;
  const delaunay = Delaunay.from(areas.map(({ center }) => [center.lon * LONGITUDE_SCALE, center.lat]));
  const voronoi = delaunay.voronoi([west * LONGITUDE_SCALE, south, east * LONGITUDE_SCALE, north]);

  const cells = areas.map((area, index) => {
    const ring = voronoi.cellPolygon(index).map(([x, lat]) => [x / LONGITUDE_SCALE, lat]);
    const clipped = intersect(featureCollection([polygon([ring]), outline]))?.geometry;
    if (!clipped) throw new Error(`The cell of center ${JSON.stringify(area.center)} is outside its borough`);
    const coordinates = clipped.type === 'Polygon' ? [clipped.coordinates] : clipped.coordinates;
    return { area, geometry: { type: 'MultiPolygon' as const, coordinates } };
  });

  return {
    cells,
    findArea: ({ lat, lon }) =>
      booleanPointInPolygon([lon, lat], outline)
        ? areas[delaunay.find(lon * LONGITUDE_SCALE, lat)]
        : undefined,
  };
}
