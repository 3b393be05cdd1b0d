import { formatQuantity } from '../../../domain/format';
import { mayBeRentStabilized, RENT_HISTORY_URL } from '../../../domain/housing/rent-stabilization';
import { createFactRow } from '../../../domain/report/fact-row';
import type { LotProfile } from '../lot-ranks';
import { NO_CONTENT, type PartContent } from '../section-parts';

export function buildRentStabilizationPart(profile: LotProfile): PartContent {
  const lot = profile.status === 'ready' ? profile.lot : null;
  if (lot === null || !mayBeRentStabilized(lot)) return NO_CONTENT;
  const key = 'rentStabilization';
  return {
    rows: [
      createFactRow(key, 'May be rent stabilized', {
        detail:
          'Rentals built before 1974 with 6 or more homes often are. To find out, a tenant can request the apartment’s rent history from the state’s housing agency.',
        href: RENT_HISTORY_URL,
      }),
    ],
    questions: [
      {
        key,
        text: 'Is this apartment rent stabilized, and what did the last tenant pay?',
        finding: `Built in ${lot.yearBuilt} with ${formatQuantity(lot.unitCount ?? 0, 'home')}, so it may be rent stabilized`,
        priority: 35,
      },
    ],
  };
}
