import { mapInSlices } from '../../domain/collections';
import type { IndexEntry } from '../../domain/search/name-match';
import { createSchoolEntry, type SchoolListing } from '../../domain/search/search-schools';
import { SCHOOL_DIRECTORY_RESOURCE } from '../citywide/school-directory';
import type { Resource } from '../resources/resource';

/** The school directory with its names already split into words, so that a keystroke only compares. */
export const SCHOOL_INDEX_RESOURCE: Resource<IndexEntry<SchoolListing>[]> = {
  key: 'school-index',
  version: 1,
  scope: 'citywide',
  async fetch({ load }) {
    const { schools } = await load(SCHOOL_DIRECTORY_RESOURCE);
    return mapInSlices(schools, createSchoolEntry);
  },
};
