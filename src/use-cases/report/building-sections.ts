import type { SectionDefinition } from './assemble-report';
import type { BuildingContext } from './building-context';
import { CRIME_SECTION } from './crime/crime-section';
import { FLOOD_SECTION } from './flood/flood-section';
import { NEARBY_SECTION } from './nearby/nearby-section';
import { SCHOOLS_SECTION } from './schools/schools-section';

/** In display order. */
export const BUILDING_SECTIONS: SectionDefinition<BuildingContext>[] = [
  CRIME_SECTION,
  FLOOD_SECTION,
  SCHOOLS_SECTION,
  NEARBY_SECTION,
];
