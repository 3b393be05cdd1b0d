import type { CalendarDate } from '../calendar';
import { formatSentenceCase } from '../text/text-case';

export interface CourtSummary {
  /** Cases of any date. */
  recordCount: number;
  /** Cases of the past five years. */
  caseCount: number;
  /** Of any date. */
  harassmentFindingCount: number;
  /** Harassment cases of any date that have no finding against the owner. */
  harassmentAllegationCount: number;
}

export interface CourtCase {
  id: string;
  openedOn: CalendarDate | null;
  type: string | null;
  /** Free text, such as "CLOSED" or "PENDING". */
  status: string | null;
  /** "dismissed" means that the court found no harassment. */
  harassment: 'found' | 'dismissed' | 'alleged' | null;
  penaltyDollars: number | null;
}

const TYPE_LABELS = new Map([
  ['Tenant Action', 'Tenant sued for repairs'],
  ['Tenant Action/Harrassment', 'Tenant alleged harassment'],
  ['Heat and Hot Water', 'City sued over heat or hot water'],
  ['Heat Supplemental Cases', 'Follow-up to a heat case'],
  ['Comprehensive', 'City sued for building-wide repairs'],
  ['Comp Supplemental Cases', 'Follow-up to a repairs case'],
  ['Access Warrant - Non-Lead', 'City sought access for repairs'],
  ['Access Warrant - lead', 'City sought access for lead paint'],
  ['False Certification Non-Lead', 'City alleged a false repair claim'],
  ['Lead False Certification', 'City alleged a false lead repair claim'],
  ['7A', 'Request to appoint an administrator'],
  ['Failure to Register Only', 'City sued over a missing registration'],
  ['HLD - Other Case Type', 'Other case'],
  ['CONH', 'Certificate of no harassment review'],
]);

export function formatCaseType(type: string | null): string {
  return type === null ? 'Other case' : (TYPE_LABELS.get(type) ?? formatSentenceCase(type));
}
