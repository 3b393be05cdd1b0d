import { fetchZoneAt } from '../../../api/datasets/school-zones';
import type { Coordinates } from '../../../domain/coordinates';
import { getSchoolPath } from '../../../domain/links';
import { selectNearest } from '../../../domain/geo/nearest';
import { SCHOOL_ZONE_EDITION, ZONE_LEVELS, type ZoneLevel } from '../../../domain/schools/school';
import { SCHOOL_DIRECTORY_RESOURCE, type RankedSchoolDirectory } from '../../citywide/school-directory';
import { getAsOf, type ReadResource, type ResourceState } from '../../resources/resource';
import type { SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { createPointResource } from '../place-resources';
import { buildPartsAtPosition, combineParts, createNotePart, type SectionPart } from '../section-parts';
import { createNearbySchoolRow, createZoneRows, getZoneSubject } from './school-rows';

const NEARBY_SCHOOL_COUNT = 5;

const EDITION_NOTE = `Zones are from the ${SCHOOL_ZONE_EDITION} map and can change. Confirm with the Department of Education before you sign.`;

function createZoneResource(level: ZoneLevel, origin: Coordinates) {
  return createPointResource(`school-zone:${level}`, origin, ({ portal }) =>
    fetchZoneAt(portal, level, origin),
  );
}

function buildZoneParts(
  read: ReadResource,
  origin: Coordinates,
  directory: RankedSchoolDirectory | null,
): SectionPart[] {
  const shownDbns: string[] = [];
  const parts = ZONE_LEVELS.map((level): SectionPart => {
    const zone = read(createZoneResource(level, origin));
    if (zone.status !== 'ready') return { status: zone.status, ...getZoneSubject(level) };
    const rows = createZoneRows({ level, zone: zone.data, directory, shownDbns });
    // A school with grades 6 to 12 has a second result, which its high school row shows.
    if (level === 'elementary' && zone.data.status === 'found') shownDbns.push(...zone.data.dbns);
    return { status: 'ready', asOf: null, rows };
  });
  const hasZoneRows = parts.some((part) => part.status === 'ready');
  return hasZoneRows ? [...parts, createNotePart('schoolZoneEdition', EDITION_NOTE)] : parts;
}

function buildNearbySchoolsPart(
  origin: Coordinates,
  directory: ResourceState<RankedSchoolDirectory>,
  zoneParts: readonly SectionPart[],
): SectionPart {
  if (directory.status !== 'ready')
    return { status: directory.status, key: 'nearbySchools', label: 'School results' };
  const resultPaths = zoneParts
    .flatMap((part) => (part.status === 'ready' ? part.rows : []))
    .map((row) => (row.kind === 'metric' ? row.metric.link?.href : null));
  const schoolsWithResults = directory.data.schools.filter((school) => school.results.length > 0);
  return {
    status: 'ready',
    asOf: getAsOf(directory, 'schoolResults'),
    rows: [
      {
        kind: 'heading',
        key: 'nearbySchools',
        text: `Nearest schools, ${directory.data.schoolYear} results`,
      },
      ...selectNearest(schoolsWithResults, origin, NEARBY_SCHOOL_COUNT).map((school) =>
        createNearbySchoolRow(school, directory.data, resultPaths.includes(getSchoolPath(school.dbn))),
      ),
    ],
  };
}

export const SCHOOLS_SECTION: SectionDefinition<BuildingContext> = {
  name: 'schools',
  buildContent(context, read) {
    const directory = read(SCHOOL_DIRECTORY_RESOURCE);
    const parts = buildPartsAtPosition(context, read, { key: 'schools', label: 'Schools' }, (origin) => {
      const zoneParts = buildZoneParts(read, origin, directory.status === 'ready' ? directory.data : null);
      // Zones arrive first, and would show a bare DBN for a moment in place of each name.
      if (directory.status === 'loading') return [buildNearbySchoolsPart(origin, directory, [])];
      return [...zoneParts, buildNearbySchoolsPart(origin, directory, zoneParts)];
    });
    return combineParts(parts, context.today);
  },
};
