import { parseBin } from '../../domain/bbl';
import { formatDate } from '../../domain/calendar';
import { NEARBY_RADIUS_TEXT, type Coordinates } from '../../domain/coordinates';
import { formatDistance, formatList, formatQuantity, joinDetails } from '../../domain/format';
import { getBuildingsProfileUrl } from '../../domain/housing/official-links';
import { getRestaurantPath } from '../../domain/links';
import type { WithDistance } from '../../domain/geo/nearest';
import type { PermitKind, PermitSite } from '../../domain/surroundings/permit';
import { isLetterGrade, RESTAURANT_GRADE_LABELS, type Restaurant } from '../../domain/restaurants/restaurant';
import { formatSentenceCase } from '../../domain/text/text-case';
import { readCoordinates, type BuildingContext } from '../report/building-context';
import {
  createNearbyPermitsResource,
  createNearbyRestaurantsResource,
} from '../report/nearby/nearby-resources';
import type { ReadResource } from '../resources/resource';
import {
  createCompleteList,
  createDetails,
  type RecordEntry,
  type RecordList,
  type RecordListDefinition,
} from './record-list';

function readListAtPosition(
  context: BuildingContext,
  read: ReadResource,
  readList: (origin: Coordinates) => RecordList,
): RecordList {
  const position = readCoordinates(context, read);
  if (position.status !== 'ready') return position;
  return position.coordinates === null ? { status: 'noPosition' } : readList(position.coordinates);
}

function createRestaurantEntry({
  id,
  name,
  address,
  cuisine,
  grade,
  distanceMeters,
}: WithDistance<Restaurant>): RecordEntry {
  const gradeLabel = RESTAURANT_GRADE_LABELS[grade];
  const hasLetter = isLetterGrade(grade);
  return {
    id,
    title: name,
    subtitle: joinDetails(formatDistance(distanceMeters), !hasLetter && gradeLabel, cuisine, address),
    tag: { kind: 'grade', letter: hasLetter ? grade : '–', name: hasLetter ? gradeLabel : '' },
    destination: { path: getRestaurantPath(id) },
  };
}

export const RESTAURANT_LIST: RecordListDefinition = {
  title: 'Restaurants nearby',
  emptyMessage: `The Health Department lists no restaurant within ${NEARBY_RADIUS_TEXT}.`,
  footnote: `Within ${NEARBY_RADIUS_TEXT} in a straight line, nearest first, each with its latest Health Department grade.`,
  readList: (context, read) =>
    readListAtPosition(context, read, (origin) => {
      const restaurants = read(createNearbyRestaurantsResource(origin));
      if (restaurants.status !== 'ready') return restaurants;
      return createCompleteList(restaurants, 'restaurantInspections', {
        entries: restaurants.data.map(createRestaurantEntry),
        summary: formatQuantity(restaurants.data.length, 'restaurant'),
      });
    }),
};

function createPermitEntry(site: WithDistance<PermitSite>, kind: PermitKind): RecordEntry {
  const { key, address, distanceMeters, issuedOn, expiresOn } = site;
  const bin = parseBin(key);
  const workText = formatSentenceCase(formatList(site.workTypes));
  const expiryText = expiresOn && formatDate(expiresOn);
  return {
    id: key,
    title: address ?? 'Address not recorded',
    subtitle: joinDetails(
      formatDistance(distanceMeters),
      kind === 'sheds' ? expiryText && `Permit until ${expiryText}` : workText,
    ),
    destination: createDetails(
      {
        Work: workText,
        Distance: formatDistance(distanceMeters),
        'Issued or last renewed': issuedOn && formatDate(issuedOn),
        Expires: expiryText,
      },
      bin && { label: 'See it at the Department of Buildings', href: getBuildingsProfileUrl(bin) },
    ),
  };
}

function definePermitList(
  kind: PermitKind,
  title: string,
  permitName: string,
  caveat: string,
): RecordListDefinition {
  return {
    title,
    emptyMessage: `No building within ${NEARBY_RADIUS_TEXT} has an active ${permitName}.`,
    footnote: `Buildings within ${NEARBY_RADIUS_TEXT} that have an active ${permitName}, nearest first. ${caveat}`,
    readList: (context, read) =>
      readListAtPosition(context, read, (origin) => {
        const permits = read(createNearbyPermitsResource(origin));
        if (permits.status !== 'ready') return permits;
        const sites = permits.data[kind];
        return createCompleteList(permits, 'permits', {
          entries: sites.map((site) => createPermitEntry(site, kind)),
          summary: formatQuantity(sites.length, 'building'),
        });
      }),
  };
}

export const SHED_LIST = definePermitList(
  'sheds',
  'Sidewalk sheds',
  'sidewalk shed permit',
  'A permit doesn’t prove that the shed is standing.',
);

export const CONSTRUCTION_LIST = definePermitList(
  'construction',
  'Construction nearby',
  'construction permit',
  'Some of the work is indoors.',
);
