import { joinDetails } from '../format';
import { getSchoolPath } from '../links';
import { parseDbn, type School } from '../schools/school';
import { createIndexEntry, searchIndex, toSearchWords, type IndexEntry } from './name-match';
import { MAX_GROUP_RESULT_COUNT, type SearchResult } from './search-result';

export type SchoolListing = Pick<School, 'dbn' | 'name' | 'borough' | 'gradeRange'>;

export function createSchoolEntry({
  dbn,
  name,
  borough,
  gradeRange,
}: SchoolListing): IndexEntry<SchoolListing> {
  const contextWords = ['school', ...borough.toLowerCase().split(' ')];
  return createIndexEntry({ dbn, name, borough, gradeRange }, name, contextWords);
}

/** Finds schools by name, by number ("PS 321") or by DBN ("15K321"). */
export function searchSchools(index: readonly IndexEntry<SchoolListing>[], text: string): SearchResult[] {
  const dbn = parseDbn(text);
  const schools =
    dbn === null
      ? searchIndex(index, toSearchWords(text))
      : index.flatMap(({ item }) => (item.dbn === dbn ? [item] : []));
  return schools.slice(0, MAX_GROUP_RESULT_COUNT).map((school) => ({
    kind: 'school',
    title: school.name,
    subtitle: joinDetails(school.gradeRange ? `Grades ${school.gradeRange}` : 'School', school.borough),
    path: getSchoolPath(school.dbn),
  }));
}
