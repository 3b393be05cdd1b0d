import { z } from 'zod';

import { VIOLATION_TOPIC_KEYS } from './violation-topics';
import { VIOLATION_CLASSES, type ViolationFilter } from './violations';

const parametersSchema = z.object({
  status: z.enum(['open', 'closed', 'all']).catch('open'),
  class: z.enum(VIOLATION_CLASSES).nullable().catch(null),
  topic: z.enum(VIOLATION_TOPIC_KEYS).nullable().catch(null),
});

/** Reads the filter of a link to the violation list. A missing or invalid parameter takes its default. */
export function parseViolationFilter(parameters: Record<string, unknown>): ViolationFilter {
  const { status, class: violationClass, topic } = parametersSchema.parse(parameters);
  return { status, violationClass, topic, apartment: null };
}

/** True when the filter selects by more than the status. */
export function isFilterNarrowed({ violationClass, topic, apartment }: ViolationFilter): boolean {
  return violationClass !== null || topic !== null || apartment !== null;
}
