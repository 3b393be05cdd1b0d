import type { SectionDefinition } from './assemble-report';
import type { BuildingContext } from './building-context';

/** In display order. */
export const BUILDING_SECTIONS: SectionDefinition<BuildingContext>[] = [];
