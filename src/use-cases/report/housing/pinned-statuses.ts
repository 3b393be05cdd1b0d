import type { EnforcementEnrollment } from '../../../api/datasets/alternative-enforcement';
import type { VacateOrder } from '../../../api/datasets/vacate-orders';
import type { Bin } from '../../../domain/bbl';
import { formatDate, type CalendarDate } from '../../../domain/calendar';
import { redactBlockedWords } from '../../../domain/report/blocklist';
import type { PinnedStatus } from '../../../domain/report/report-model';
import { formatSentenceCase } from '../../../domain/text/text-case';
import type { BuildingContext } from '../building-context';
import { NO_CONTENT, type PartContent } from '../section-parts';

function isOtherBuilding(recordBin: Bin | null, { bin }: BuildingContext): boolean {
  return bin !== null && recordBin !== null && recordBin !== bin;
}

function describeStart(date: CalendarDate | null, today: CalendarDate): string {
  return date === null || date > today ? '' : `, since ${formatDate(date)}`;
}

function describeExtent(order: VacateOrder, context: BuildingContext): string {
  if (isOtherBuilding(order.bin, context)) return 'Another building on this lot';
  if (order.extent === null) return 'All or part of the building';
  return order.extent === 'entire' ? 'The entire building' : 'Part of the building';
}

/** Describes the order that matters most: one for the searched building, then the widest, then the newest. */
export function createVacateStatus(
  orders: readonly VacateOrder[],
  context: BuildingContext,
): PinnedStatus | null {
  const ownOrders = orders.filter((order) => !isOtherBuilding(order.bin, context));
  const order = ownOrders.find(({ extent }) => extent === 'entire') ?? ownOrders[0] ?? orders[0];
  if (order === undefined) return null;
  const reason = order.reason === null ? '' : ` ${redactBlockedWords(formatSentenceCase(order.reason))}.`;
  return {
    key: 'vacateOrder',
    title: orders.length === 1 ? 'Vacate order in effect' : `${orders.length} vacate orders in effect`,
    detail: `${describeExtent(order, context)}${describeStart(order.effectiveOn, context.today)}.${reason}`,
  };
}

export function createEnforcementStatus(
  enrollments: readonly EnforcementEnrollment[],
  context: BuildingContext,
): PinnedStatus | null {
  const enrollment = enrollments.find(({ bin }) => !isOtherBuilding(bin, context)) ?? enrollments[0];
  if (enrollment === undefined) return null;
  const subject = isOtherBuilding(enrollment.bin, context)
    ? 'Another building on this lot is'
    : 'This building is';
  return {
    key: 'alternativeEnforcement',
    title: 'In the Alternative Enforcement Program',
    detail: `${subject} on the city’s list of severely distressed buildings${describeStart(enrollment.startedOn, context.today)}.`,
  };
}

/** A pinned status has no row of its own, only a question. */
export function buildStatusPart(status: PinnedStatus | null, text: string, priority: number): PartContent {
  if (status === null) return NO_CONTENT;
  return { rows: [], questions: [{ key: status.key, text, finding: status.title, priority }] };
}
