import { findZipArea, type ZipArea } from '../../../domain/geo/areas';
import type { CalendarDate } from '../../../domain/calendar';
import { formatList, formatQuantity } from '../../../domain/format';
import { getMapPath } from '../../../domain/links';
import { describeMergedZips } from '../../../domain/maps/map-areas';
import { getViolationTotals } from '../../area-statistics/area-figures';
import type { ReadResource } from '../../resources/resource';
import { assembleReport, type ReportHeader } from '../assemble-report';
import type { ReportResult } from '../building-report';
import { ZIP_CRIME_SECTION } from './crime-section';
import { ZIP_FLOOD_SECTION } from './flood-section';
import { isMostlyHouses, ZIP_COURT_SECTION, ZIP_HOUSING_SECTION } from './housing-sections';
import { ZIP_NEARBY_SECTION } from './nearby-section';
import { ZIP_OWNER_SECTION } from './owner-section';
import { ZIP_REQUESTS_SECTION } from './requests-section';
import { ZIP_SCHOOLS_SECTION } from './schools-section';

/** In display order. */
const ZIP_SECTIONS = [
  ZIP_HOUSING_SECTION,
  ZIP_OWNER_SECTION,
  ZIP_COURT_SECTION,
  ZIP_REQUESTS_SECTION,
  ZIP_CRIME_SECTION,
  ZIP_FLOOD_SECTION,
  ZIP_SCHOOLS_SECTION,
  ZIP_NEARBY_SECTION,
];

const SMALL_POPULATION = 10_000;

function listCoverageNotes(area: ZipArea): string[] {
  const notes: string[] = [];
  if (area.memberZips.length > 1) {
    notes.push(
      `The city counts ZIP codes ${formatList(area.memberZips)} as one area. Every count and the population here cover ${area.memberZips.length === 2 ? 'both' : 'all of them'}.`,
    );
  }
  if (isMostlyHouses(area)) {
    notes.push(
      'Most buildings here are 1–2 family homes, which the city rarely inspects, so few housing records say little.',
    );
  }
  if (area.population < SMALL_POPULATION) {
    notes.push(
      'Few people live here, so rates per resident swing widely and can reflect visitors and workers.',
    );
  }
  return notes;
}

function buildZipHeader(area: ZipArea): ReportHeader {
  const { zip, memberZips, neighborhoods, borough, population } = area;
  const mergeText = describeMergedZips({ id: zip, zips: memberZips });
  return {
    place: { kind: 'zip', zip },
    title: zip,
    isTitleLoading: false,
    subtitle: [...neighborhoods, borough].join(', '),
    headerFacts: [
      ...(mergeText === null ? [] : [mergeText]),
      formatQuantity(population, 'resident'),
      formatQuantity(getViolationTotals('zip', zip).unitCount, 'home'),
    ],
    coverageNotes: listCoverageNotes(area),
    relatedLinks: [{ label: `See ${zip} on the map`, href: getMapPath({ geography: 'zip', area: zip }) }],
    officialLinks: [],
  };
}

/** `zip` is any postal ZIP code of the area, such as 11249 for 11211. */
export function buildZipReport(
  { zip, today }: { zip: string; today: CalendarDate },
  read: ReadResource,
): ReportResult {
  const area = findZipArea(zip);
  if (area === null) return { status: 'notFound' };
  return { status: 'found', ...assembleReport(buildZipHeader(area), ZIP_SECTIONS, { area, today }, read) };
}
