import { formatSentenceCase } from '../text/text-case';
import type { Violation } from './violations';

/** The first match wins. */
const WORKFLOW_TEXTS: [pattern: RegExp, text: string][] = [
  [/^VIOLATION (CLOSED|OPEN)$/, ''],
  [/DISMISSED/, 'The city dismissed it.'],
  [/NO ACCESS/, 'An inspector couldn’t get in to check it again.'],
  [/NOT COMPLIED/, 'An inspector found that it wasn’t repaired.'],
  [/FALSE CERTIFICATION/, 'The owner reported it repaired, but an inspector found that it wasn’t.'],
  [/INVALID CERTIFICATION/, 'The city didn’t accept the owner’s report of a repair.'],
  [/POSTPONE?MENT GRANTED/, 'The owner was given more time to repair it.'],
  [/^NOV CERTIFIED/, 'The owner reported it repaired.'],
  [/WILL BE REINSPECTED/, 'An inspector will check it again.'],
  [/NOV SENT OUT/, 'The owner was sent a notice.'],
  [/SENT TO TENANT/, 'The tenant was sent a notice.'],
];

/** Returns "Open. The owner was sent a notice." An unknown workflow status keeps the city's words. */
export function describeWorkflowStatus({
  isOpen,
  workflowStatus,
}: Pick<Violation, 'isOpen' | 'workflowStatus'>): string {
  const state = isOpen ? 'Open' : 'Closed';
  if (workflowStatus === null) return state;
  const text =
    WORKFLOW_TEXTS.find(([pattern]) => pattern.test(workflowStatus))?.[1] ??
    `${formatSentenceCase(workflowStatus)}.`;
  return text === '' ? state : `${state}. ${text}`;
}
