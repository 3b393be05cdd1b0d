import type { SectionDefinition } from './assemble-report';
import type { BuildingContext } from './building-context';
import { OWNER_SECTION } from './owner/owner-section';
import { COURT_SECTION } from './court/court-section';
import { HOUSING_SECTION } from './housing/housing-section';
import { SERVICE_REQUESTS_SECTION } from './service-requests/service-requests-section';
import { CRIME_SECTION } from './crime/crime-section';
import { FLOOD_SECTION } from './flood/flood-section';
import { NEARBY_SECTION } from './nearby/nearby-section';
import { SCHOOLS_SECTION } from './schools/schools-section';

/** In display order. */
export const BUILDING_SECTIONS: SectionDefinition<BuildingContext>[] = [
  HOUSING_SECTION,
  OWNER_SECTION,
  COURT_SECTION,
  SERVICE_REQUESTS_SECTION,
  CRIME_SECTION,
  FLOOD_SECTION,
  SCHOOLS_SECTION,
  NEARBY_SECTION,
];
