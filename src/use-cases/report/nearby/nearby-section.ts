import type { SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { buildPartsAtPosition, combineParts } from '../section-parts';
import { buildPermitPart } from './permit-part';
import { buildRestaurantPart } from './restaurant-part';
import { buildSubwayPart } from './subway-part';

const SUBJECT = { key: 'nearby', label: 'Subway, restaurants and construction' };

export const NEARBY_SECTION: SectionDefinition<BuildingContext> = {
  name: 'nearby',
  buildContent(context, read) {
    const parts = buildPartsAtPosition(context, read, SUBJECT, (origin) => [
      buildSubwayPart(context, read, origin),
      buildRestaurantPart(context, read, origin),
      buildPermitPart(context, read, origin),
    ]);
    return combineParts(parts, context.today);
  },
};
