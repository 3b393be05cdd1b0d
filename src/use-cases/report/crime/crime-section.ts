import type { SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { buildPartsAtPosition, combineParts } from '../section-parts';
import { buildCrashPart, CRASH_SUBJECT } from './crash-part';
import { buildPrecinctPart } from './precinct-part';

export const CRIME_SECTION: SectionDefinition<BuildingContext> = {
  name: 'crime',
  buildContent: (context, read) =>
    combineParts(
      [
        buildPrecinctPart(context, read),
        ...buildPartsAtPosition(context, read, CRASH_SUBJECT, (origin) => [
          buildCrashPart(context, read, origin),
        ]),
      ],
      context.today,
    ),
};
