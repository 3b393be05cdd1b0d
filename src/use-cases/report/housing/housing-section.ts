import { getAsOf, type ReadResource } from '../../resources/resource';
import type { SectionContent, SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { readLotProfile } from '../lot-ranks';
import { buildPart, combineParts, createReadyPart } from '../section-parts';
import { BEDBUG_FILING_LABEL, buildBedbugFilingPart, buildBedbugFindingPart } from './bedbug-parts';
import { buildHeatPart, HEAT_LABEL } from './heat-part';
import {
  createBedbugFilingResource,
  createEnrollmentsResource,
  createRatInspectionsResource,
  createVacateOrdersResource,
  createViolationSummaryResource,
  createWintersResource,
} from './housing-resources';
import { buildStatusPart, createEnforcementStatus, createVacateStatus } from './pinned-statuses';
import { buildRatPart, RAT_LABEL } from './rat-part';
import { buildRentStabilizationPart } from './rent-stabilization-part';
import { buildViolationPart } from './violation-part';

function buildContent(context: BuildingContext, read: ReadResource): SectionContent {
  const { bbl, today } = context;
  // Everything is read before the first return, so that the requests run in parallel.
  const violations = read(createViolationSummaryResource(bbl));
  const profile = readLotProfile(context, read);
  const vacateOrders = read(createVacateOrdersResource(bbl));
  const enrollments = read(createEnrollmentsResource(bbl));
  const winters = read(createWintersResource(bbl));
  const filing = read(createBedbugFilingResource(bbl));
  const ratInspections = read(createRatInspectionsResource(bbl));

  const vacateStatus =
    vacateOrders.status === 'ready' ? createVacateStatus(vacateOrders.data, context) : null;
  const enforcementStatus =
    enrollments.status === 'ready' ? createEnforcementStatus(enrollments.data, context) : null;
  const pinnedStatuses = [vacateStatus, enforcementStatus].filter((status) => status !== null);
  if (violations.status !== 'ready') return { status: violations.status, pinnedStatuses };

  const { bedbugFindingCount } = violations.data;
  const parts = [
    createReadyPart(buildViolationPart(violations.data, context, profile), getAsOf(violations, 'violations')),
    buildPart(winters, { key: 'heatDays', label: HEAT_LABEL }, (data) => buildHeatPart(data, profile, read)),
    createReadyPart(buildBedbugFindingPart(bedbugFindingCount, context, profile, read)),
    buildPart(filing, { key: 'bedbugFiling', label: BEDBUG_FILING_LABEL }, (data) =>
      buildBedbugFilingPart(data, { profile, today, hasFindings: bedbugFindingCount > 0 }),
    ),
    buildPart(ratInspections, { key: 'ratInspections', label: RAT_LABEL }, (data) =>
      buildRatPart(data, profile),
    ),
    createReadyPart(buildRentStabilizationPart(profile)),
    buildPart(vacateOrders, { key: 'vacateOrder', label: 'Vacate orders' }, () =>
      buildStatusPart(
        vacateStatus,
        'Does the vacate order cover this apartment? No one may live in a home that it covers.',
        100,
      ),
    ),
    buildPart(enrollments, { key: 'alternativeEnforcement', label: 'Alternative Enforcement Program' }, () =>
      buildStatusPart(
        enforcementStatus,
        'Which repairs has the city ordered, and when will they be finished?',
        90,
      ),
    ),
  ];
  return { ...combineParts(parts, today), pinnedStatuses };
}

export const HOUSING_SECTION: SectionDefinition<BuildingContext> = { name: 'housing', buildContent };
