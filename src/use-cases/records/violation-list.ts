import { ascending, rollups, sum } from 'd3-array';

import { fetchViolationCountsByApartment, fetchViolations } from '../../api/datasets/violation-records';
import type { Bbl } from '../../domain/bbl';
import { formatDate, type CalendarDate } from '../../domain/calendar';
import { createNumericSortKey } from '../../domain/collections';
import { formatQuantity, joinDetails } from '../../domain/format';
import { createHpdLotLink, getHpdLotUrl, getHpdViolationsUrl } from '../../domain/housing/official-links';
import { isFilterNarrowed } from '../../domain/housing/violation-filter';
import { describeWorkflowStatus } from '../../domain/housing/violation-status';
import { getViolationTitle } from '../../domain/housing/violation-title';
import { VIOLATION_CLASS_NAMES, type Violation, type ViolationFilter } from '../../domain/housing/violations';
import { createLotRecordsResource } from '../report/place-resources';
import type { ReadResource } from '../resources/resource';
import { readPagedList } from './paged-list';
import { createDetails, type RecordEntry, type RecordListDefinition } from './record-list';

const OFFICIAL_LINK_LABEL = 'See it on HPD Online';
const SUMMARY_NOUNS = { open: 'open violation', closed: 'closed violation', all: 'violation' };

function serializeFilter({ status, violationClass, topic, apartment }: ViolationFilter): string {
  return JSON.stringify([status, violationClass, topic, apartment]);
}

/** The count in each apartment under the rest of `filter`. The apartment null holds the building's other parts. */
export function createApartmentCountsResource(bbl: Bbl, filter: ViolationFilter) {
  const buildingFilter = { ...filter, apartment: null };
  return createLotRecordsResource(
    `violation-apartments:${serializeFilter(buildingFilter)}`,
    bbl,
    async ({ portal }) =>
      rollups(
        await fetchViolationCountsByApartment(portal, bbl, buildingFilter),
        (entries) => sum(entries, (entry) => entry.count),
        (entry) => entry.apartment,
      )
        .map(([apartment, count]) => ({ apartment, count }))
        .sort((first, second) =>
          ascending(
            createNumericSortKey(first.apartment ?? ''),
            createNumericSortKey(second.apartment ?? ''),
          ),
        ),
  );
}

function readSummary(bbl: Bbl, filter: ViolationFilter, read: ReadResource): string | null {
  const counts = read(createApartmentCountsResource(bbl, filter));
  if (counts.status !== 'ready') return null;
  const matchingCounts = counts.data.filter(
    ({ apartment }) => filter.apartment === null || apartment === filter.apartment,
  );
  return formatQuantity(
    sum(matchingCounts, ({ count }) => count),
    SUMMARY_NOUNS[filter.status],
  );
}

function createEntry(
  violation: Violation,
  bbl: Bbl,
  filter: ViolationFilter,
  today: CalendarDate,
): RecordEntry {
  const { id, violationClass, inspectedOn, apartment, buildingId, isOpen } = violation;
  const dateText = inspectedOn === null || inspectedOn > today ? 'Date unknown' : formatDate(inspectedOn);
  const className = `Class ${violationClass}, ${VIOLATION_CLASS_NAMES[violationClass].toLowerCase()}`;
  return {
    id,
    title: getViolationTitle(violation),
    subtitle: joinDetails(dateText, apartment !== null && `Apt ${apartment}`),
    tag: { kind: 'violationClass', letter: violationClass, name: className },
    badge: filter.status === 'all' && isOpen ? { label: 'Open', isHazard: false } : undefined,
    destination: createDetails(
      {
        Found: joinDetails(dateText, apartment !== null && `Apartment ${apartment}`),
        Severity: className,
        Status: describeWorkflowStatus(violation),
        'The city’s text': violation.description,
        'Violation number': id,
      },
      {
        label: OFFICIAL_LINK_LABEL,
        href: buildingId === null ? getHpdLotUrl(bbl) : getHpdViolationsUrl(buildingId),
      },
    ),
  };
}

export function defineViolationList(filter: ViolationFilter): RecordListDefinition {
  return {
    title: 'Violations',
    emptyMessage: isFilterNarrowed(filter)
      ? 'No violation matches these filters.'
      : `The city lists no ${SUMMARY_NOUNS[filter.status]}s of class A, B or C at this tax lot.`,
    footnote:
      'Dated by the inspection. A violation stays open until the city closes it, so an old one may have been repaired. Information orders (class I) appear only under their own class.',
    getOfficialLink: createHpdLotLink,
    readList: ({ bbl }, read, pageCount) =>
      readPagedList(read, {
        key: `violations:${bbl}:${serializeFilter(filter)}`,
        source: 'violations',
        pageCount,
        summary: readSummary(bbl, filter, read),
        async fetchPage({ portal, today }, page) {
          const violations = await fetchViolations(portal, bbl, filter, page);
          return violations.map((violation) => createEntry(violation, bbl, filter, today));
        },
      }),
  };
}
