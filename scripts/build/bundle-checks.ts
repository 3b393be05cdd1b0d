export const MAX_BUNDLE_BYTE_COUNT = 6_000_000;

const STAND_IN_PATTERN =
  /^\/(dev|test|scripts)\/|\.test\.tsx?$|node_modules\/(sql\.js|maplibre-gl|@duckdb)\//;

/** `sources` are the paths of a bundle's source map, relative to the project root. */
export function findStandInSources(sources: readonly string[]): string[] {
  return sources.filter((source) => STAND_IN_PATTERN.test(source));
}
