import type { DuckDBConnection } from '@duckdb/node-api';
import { bbox } from '@turf/bbox';
import { cross, range, sort } from 'd3-array';
import type { MultiPolygon, Polygon } from 'geojson';

import { findZipArea, PRECINCTS, ZIP_AREAS } from '../../../src/domain/geo/areas';
import { BOROUGHS, type Borough } from '../../../src/domain/bbl';
import { computeDistanceMeters, type Coordinates } from '../../../src/domain/coordinates';
import { VIOLATION_BASELINES } from '../../../src/domain/housing/violation-baselines';
import { createPartition, getBoroughOutline } from './cells';
import { createWorkingTable, type TableQueries } from './sql';
import type { Volumes } from './volumes';

/** A block is a cell of a grid, about 135 m by 78 m, with one street running east to west through it. */
export const BLOCK_WIDTH_DEGREES = 0.0016;
export const BLOCK_HEIGHT_DEGREES = 0.0007;

const CENTRAL_PARK_PRECINCT = 22;
const UNPOPULATED_AREA = {
  zip: '99999',
  borough: 'Manhattan',
  center: { lat: 40.7824, lon: -73.9655 },
  population: 0,
  memberZips: ['99999'],
};

type GridIndex = [row: number, column: number];

function toCoordinates(row: number, column: number): Coordinates {
  return { lat: row * BLOCK_HEIGHT_DEGREES, lon: column * BLOCK_WIDTH_DEGREES };
}

function listGridIndexes(geometry: Polygon | MultiPolygon, rowStep = 1, columnStep = 1): GridIndex[] {
  const [west, south, east, north] = bbox(geometry);
  return cross(
    range(Math.floor(south / BLOCK_HEIGHT_DEGREES), north / BLOCK_HEIGHT_DEGREES, rowStep),
    range(Math.floor(west / BLOCK_WIDTH_DEGREES), east / BLOCK_WIDTH_DEGREES, columnStep),
  );
}

/** The real figures of a ZIP area, which make the sample lots vary across the city as the bundled data does. */
function getZipRates(zip: string) {
  const { city, byZip } = VIOLATION_BASELINES.totals;
  const totals = byZip[zip] ?? city;
  const flood = findZipArea(zip)?.flood;
  return {
    relative_violation_rate:
      totals.openViolations / totals.unitCount / (city.openViolations / city.unitCount),
    floodplain_share: flood?.floodplain ?? 0,
    rainfall_share: flood?.moderateRain ?? 0,
  };
}

function layOutBorough(borough: Borough, volumes: Volumes) {
  const borough_code = BOROUGHS.indexOf(borough) + 1;
  const outline = getBoroughOutline(borough);
  const isInBorough = (area: { borough: string }) => area.borough === borough;
  const zips = createPartition([...ZIP_AREAS, UNPOPULATED_AREA].filter(isInBorough), outline);
  const precincts = createPartition(PRECINCTS.filter(isInBorough), outline);

  /** Returns undefined for a grid cell that crosses the boundary of a ZIP area or a precinct. */
  function locateCell([row, column]: GridIndex) {
    const origin = toCoordinates(row, column);
    const zipArea = zips.findArea(origin);
    const precinct = zipArea && precincts.findArea(origin);
    if (!zipArea || !precinct) return undefined;
    const corners = [
      toCoordinates(row + 1, column),
      toCoordinates(row, column + 1),
      toCoordinates(row + 1, column + 1),
    ];
    if (
      corners.some((corner) => zips.findArea(corner) !== zipArea || precincts.findArea(corner) !== precinct)
    ) {
      return undefined;
    }
    return {
      borough_code,
      zip: zipArea.zip,
      precinct: precinct.precinct,
      grid_row: row,
      grid_column: column,
      south: origin.lat,
      west: origin.lon,
    };
  }

  type Cell = NonNullable<ReturnType<typeof locateCell>>;

  function selectBlocks(
    geometry: MultiPolygon,
    center: Coordinates,
    blockCount: number,
    isInArea: (cell: Cell) => boolean,
  ) {
    const candidates = sort(listGridIndexes(geometry), ([row, column]) =>
      computeDistanceMeters(toCoordinates(row + 0.5, column + 0.5), center),
    );
    const blocks: Cell[] = [];
    for (const candidate of candidates) {
      if (blocks.length === blockCount) break;
      const cell = locateCell(candidate);
      const isInhabited =
        cell && cell.precinct !== CENTRAL_PARK_PRECINCT && cell.zip !== UNPOPULATED_AREA.zip;
      if (isInhabited && isInArea(cell)) blocks.push(cell);
    }
    return blocks;
  }

  const zipBlocks = zips.cells.flatMap(({ area, geometry }) => {
    const blockCount = volumes.minBlocksPerZip + Math.floor(area.population / volumes.residentsPerBlock);
    return selectBlocks(geometry, area.center, blockCount, ({ zip }) => zip === area.zip);
  });
  const blocksOfEmptyPrecincts = precincts.cells
    .filter(({ area }) => !zipBlocks.some(({ precinct }) => precinct === area.precinct))
    .flatMap(({ area, geometry }) =>
      selectBlocks(
        geometry,
        area.center,
        volumes.minBlocksPerZip,
        ({ precinct }) => precinct === area.precinct,
      ),
    );

  return {
    blocks: [...zipBlocks, ...blocksOfEmptyPrecincts],
    coarseCells: listGridIndexes(outline.geometry, 6, 4).flatMap((gridIndex) => locateCell(gridIndex) ?? []),
    zipAreas: zips.cells.map(({ area, geometry }) => ({
      borough_code,
      zip: area.zip,
      ...getZipRates(area.zip),
      member_zips: area.memberZips.join(', '),
      population: area.population,
      the_geom: JSON.stringify(geometry),
    })),
    precincts: precincts.cells.map(({ area, geometry }) => ({
      borough_code,
      precinct: area.precinct,
      population: area.population,
      the_geom: JSON.stringify(geometry),
    })),
  };
}

/** Creates `zip_areas`, `precincts`, `block_cells` (nearest to each center first) and `coarse_cells`. */
export async function createGeographyTables(connection: DuckDBConnection, volumes: Volumes) {
  const layouts = BOROUGHS.map((borough) => layOutBorough(borough, volumes));
  const blocks = layouts
    .flatMap((layout) => layout.blocks)
    .map((block, block_id) => ({ ...block, block_id }));
  await createWorkingTable(connection, 'block_cells', blocks);
  await createWorkingTable(
    connection,
    'coarse_cells',
    layouts.flatMap((layout) => layout.coarseCells),
  );
  await createWorkingTable(
    connection,
    'zip_areas',
    layouts.flatMap((layout) => layout.zipAreas),
  );
  await createWorkingTable(
    connection,
    'precincts',
    layouts.flatMap((layout) => layout.precincts),
  );
}

export const BOUNDARY_QUERIES: TableQueries = {
  zipBoundaries: `
    SELECT the_geom, zip AS modzcta, if(population > 0, member_zips, NULL) AS label, member_zips AS zcta,
      population AS pop_est
    FROM zip_areas`,
  precinctBoundaries: 'SELECT the_geom, precinct FROM precincts',
};
