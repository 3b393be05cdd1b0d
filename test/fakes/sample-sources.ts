import { DATA_SOURCES } from '../../src/domain/data-sources';
import { TABLES } from './tables';

/** Tells a reader which datasets of the fake city are invented. */
export function describeSampleSources(sampleTableNames: readonly string[]): string {
  if (sampleTableNames.length === Object.keys(TABLES).length) {
    return 'Every street, owner, school, restaurant and record is invented.';
  }
  const names = Object.entries(DATA_SOURCES)
    .filter(([source]) => sampleTableNames.includes(source))
    .map(([, { name }]) => name);
  return names.length === 0
    ? 'Every dataset comes from local files.'
    : `Still invented: ${names.join('; ')}.`;
}
