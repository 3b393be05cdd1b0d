import { BLOCK_HEIGHT_DEGREES, BLOCK_WIDTH_DEGREES } from './geography';

const BLOCKS_PER_STREET = 12;

/**
 * `blocks` hold the lots. `sites` cover the whole city, for records that have a position but no lot.
 * A featured lot's block takes that lot's street, and is flooded only if the lot is.
 */
export const BLOCKS_SQL = `
  CREATE MACRO draw_latitude(key, south)
    AS round(south + draw_uniform(key, 'lat') * ${BLOCK_HEIGHT_DEGREES}, 6);
  CREATE MACRO draw_longitude(key, west)
    AS round(west + draw_uniform(key, 'lon') * ${BLOCK_WIDTH_DEGREES}, 6);

  CREATE TABLE blocks AS
  WITH ranked AS (
    SELECT *,
      row_number() OVER (PARTITION BY zip ORDER BY block_id) AS rank_in_zip,
      row_number() OVER (PARTITION BY borough_code ORDER BY block_id) AS rank_in_borough,
      dense_rank() OVER (PARTITION BY borough_code ORDER BY grid_row, -grid_column // ${BLOCKS_PER_STREET})
        AS street_index,
      -grid_column % ${BLOCKS_PER_STREET} AS index_on_street,
      percent_rank() OVER (ORDER BY draw_uniform(block_id, 'shore') / (floodplain_share + 0.001), block_id)
        AS coastal_rank,
      percent_rank() OVER (ORDER BY draw_uniform(block_id, 'rain') / (rainfall_share + 0.01), block_id)
        AS rainfall_rank
    FROM block_cells JOIN (SELECT zip, floodplain_share, rainfall_share FROM zip_areas) USING (zip)
  )
  SELECT block_id, borough_code, ranked.zip, precinct, south, west, rank_in_zip, featured_name,
    coalesce(featured.block, 20100 + rank_in_borough) AS block,
    coalesce(featured.street, get_street_name(street_index + 60 * borough_code)) AS street,
    coalesce(featured.house_prefix,
      if(borough_code = 4, (20 + street_index % 90 + index_on_street) || '-', '')) AS house_prefix,
    coalesce(featured.first_house_number,
      if(borough_code = 4, 0, 100 * index_on_street) + 1 + street_index % 2) AS first_house_number,
    CASE WHEN featured_name IS NULL THEN coastal_rank WHEN featured_name = 'flooded'
      THEN 0 ELSE 1 END AS coastal_rank,
    CASE WHEN featured_name IS NULL THEN rainfall_rank WHEN featured_name = 'flooded'
      THEN 0 ELSE 1 END AS rainfall_rank,
    -- Scales the numbers of restaurants, crashes and permits. Its mean is about 1.
    (0.45 + draw_uniform(ranked.zip, 'activity')) * [1.6, 0.9, 1.1, 0.9, 0.6][borough_code] AS activity
  FROM ranked LEFT JOIN featured_lots AS featured ON featured.zip = ranked.zip AND rank_in_zip = 1;

  CREATE TABLE sites AS
  WITH cells AS (
    SELECT * FROM coarse_cells UNION SELECT * EXCLUDE (block_id) FROM block_cells
  )
  SELECT grid_row * 100000 + grid_column AS site_id, cells.borough_code, zip, precinct, south, west,
    zip_areas.population / count(*) OVER (PARTITION BY zip) AS zip_resident_count,
    greatest(precincts.population, 8000) / count(*) OVER (PARTITION BY precinct) AS precinct_resident_count
  FROM cells JOIN zip_areas USING (zip) JOIN precincts USING (precinct);

  CREATE MACRO get_city_population() AS (SELECT sum(population) FROM zip_areas);
`;
