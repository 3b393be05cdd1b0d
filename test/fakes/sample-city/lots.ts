import { cumsum, pairs } from 'd3-array';

import { BLOCK_HEIGHT_DEGREES, BLOCK_WIDTH_DEGREES } from './geography';
import type { Volumes } from './volumes';

type QuantilePoint = [rank: number, perHome: number];

const QUANTILE_RANKS = [0.5, 0.75, 0.9, 0.95, 0.99];

/** The city's open violations per home, by size class: the share of lots with none, then `QUANTILE_RANKS`. */
const DISTRIBUTIONS = {
  open: [
    [0.925, 0, 0, 0, 1.5, 11],
    [0.509, 0, 2, 4.67, 8.33, 22.8],
    [0.327, 0.38, 1.67, 4.5, 7.33, 17.5],
    [0.214, 0.35, 1.2, 2.64, 4.09, 9.33],
    [0.218, 0.11, 0.49, 1.28, 1.92, 4.17],
  ],
  classC: [
    [0.963, 0, 0, 0, 0, 2],
    [0.792, 0, 0, 0.67, 1.67, 5.4],
    [0.539, 0, 0.33, 1.11, 1.83, 4.67],
    [0.344, 0.08, 0.33, 0.76, 1.2, 2.76],
    [0.356, 0.02, 0.13, 0.37, 0.59, 1.23],
  ],
};

/** Returns an expression that interpolates a lot's count from its `severity`, `size_index` and `unit_count`. */
function buildCountSql(distributions: number[][]): string {
  const branches = distributions.flatMap(([zeroShare = 0, ...rates], index) => {
    const points: QuantilePoint[] = [
      [zeroShare, 0],
      ...QUANTILE_RANKS.map((rank, rankIndex): QuantilePoint => [rank, rates[rankIndex] ?? 0]).filter(
        ([rank]) => rank > zeroShare,
      ),
      [1, Math.max(...rates) * 1.6],
    ];
    return pairs(points).map(([[lowRank, lowRate], [highRank, highRate]]) => {
      const slope = (highRate - lowRate) / (highRank - lowRank);
      return `WHEN size_index = ${index + 1} AND severity BETWEEN ${lowRank} AND ${highRank}
        THEN greatest(1, round(unit_count * (${lowRate} + (severity - ${lowRank}) * ${slope}::DOUBLE)))`;
    });
  });
  return `(CASE ${branches.join(' ')} ELSE 0 END)::INTEGER`;
}

function buildPlacedLotsSql({ lotCount, sizeClassShares }: Volumes): string {
  const sizeIndex = [...cumsum(sizeClassShares.slice(0, -1))]
    .map((share) => `(size_rank >= ${share})::INTEGER`)
    .join(' + ');
  return `
    CREATE TABLE placed_lots AS
    WITH numbered AS (
      SELECT *, unnest(range(lots_per_block)) AS lot_index
      FROM blocks, (SELECT round(${lotCount} / count(*))::INTEGER AS lots_per_block FROM blocks)
    ), identified AS (
      SELECT * REPLACE (if(lot_index = 0, featured_name, NULL) AS featured_name),
        featured_name IS NOT NULL AS is_on_featured_block,
        lot_index + 1 AS lot,
        borough_code * 1000000000 + block * 10000 + lot_index + 1 AS bbl
      FROM numbered
    ), ranked AS (
      SELECT *,
        percent_rank() OVER (
          ORDER BY draw_uniform(bbl, 'size')
            + if(draw_uniform(bbl, 'mixed') < 0.4, 0, [0.35, 0.15, 0.1, 0, -0.15][borough_code]), bbl
        ) AS size_rank,
        borough_code * 1000000 + 701000 + row_number() OVER (PARTITION BY borough_code ORDER BY bbl) AS bin
      FROM identified
    )
    SELECT *, ${sizeIndex} AS size_index,
      house_prefix || printf(if(house_prefix = '', '%d', '%02d'), first_house_number + 2 * lot_index)
        AS house_number,
      round(south + ${BLOCK_HEIGHT_DEGREES} * if(lot_index % 2 = 0, 0.3, 0.7), 7) AS latitude,
      round(west + ${BLOCK_WIDTH_DEGREES} * (0.12 + 0.8 * (lot_index // 2) / ceil(lots_per_block / 2)), 7)
        AS longitude
    FROM ranked;`;
}

/** Creates `lots`, with the number of records of each kind. One `severity` drives them all, so they correlate. */
export function buildLotsSql(volumes: Volumes): string {
  return `
    ${buildPlacedLotsSql(volumes)}

    CREATE TABLE lots AS
    WITH sized AS (
      SELECT *,
        CASE size_index
          WHEN 0 THEN 0
          WHEN 1 THEN draw_integer(bbl, 'units', 1, 2)
          WHEN 2 THEN draw_skewed_item(bbl, 'units', [3, 3, 4, 5])
          WHEN 3 THEN 6 + floor(14 * pow(draw_uniform(bbl, 'units'), 2.5))
          WHEN 4 THEN 20 + floor(30 * pow(draw_uniform(bbl, 'units'), 1.5))
          ELSE floor(50 / pow(1 - 0.99 * draw_uniform(bbl, 'units'), 0.6))
        END::INTEGER AS unit_count,
        percent_rank() OVER (PARTITION BY size_index
          ORDER BY draw_uniform(bbl, 'severity') * pow(relative_violation_rate, 0.3), bbl) AS severity
      FROM placed_lots JOIN (SELECT zip, relative_violation_rate FROM zip_areas) USING (zip)
    ), counted AS (
      SELECT *,
        1 AS building_count,
        if(draw_uniform(bbl, 'era') < 0.7, draw_integer(bbl, 'year', 1890, 1940),
          draw_integer(bbl, 'year', 1941, year(get_today()) - 4)) AS year_built,
        ${buildCountSql(DISTRIBUTIONS.open)} AS open_count,
        least(open_count, ${buildCountSql(DISTRIBUTIONS.classC)}) AS class_c_count,
        least(open_count - class_c_count, draw_count(bbl, 'bedbugs', open_count * 0.001)) AS bedbug_count,
        draw_count(bbl, 'requests',
          (0.5 + unit_count * 0.18 + open_count * 0.3) * 3 * pow(draw_uniform(bbl, 'callers'), 2))
          AS request_count,
        draw_count(bbl, 'cases', open_count * 0.04 * draw_uniform(bbl, 'litigation')) AS case_count,
        draw_count(bbl, 'evictions', unit_count * severity * 0.08 * draw_uniform(bbl, 'turnover'))
          AS eviction_count
      FROM sized
    )
    SELECT * FROM counted WHERE featured_name IS NULL
    UNION ALL BY NAME
    SELECT placed_lots.* EXCLUDE (bin),
      featured.* EXCLUDE (zip, featured_name, block, street, house_prefix, first_house_number)
    FROM placed_lots JOIN featured_lots AS featured USING (featured_name);

    UPDATE lots SET year_built = year(get_today()) WHERE featured_name = 'newBuilding';
    UPDATE lots SET
      open_count = open_count * ${volumes.largestLotMultiplier},
      class_c_count = class_c_count * ${volumes.largestLotMultiplier},
      request_count = request_count * ${volumes.largestLotMultiplier}
    WHERE featured_name = 'largest';

    CREATE MACRO get_building_id(bin) AS bin + 1000000;
    CREATE MACRO get_registration_id(bin) AS bin + 2000000;

    CREATE VIEW buildings AS
    SELECT * REPLACE (
      bin + building_index AS bin,
      if(building_index = 0, house_number, house_prefix || (first_house_number - 2 * building_index))
        AS house_number
    )
    FROM (SELECT *, unnest(range(building_count)) AS building_index FROM lots);
  `;
}
