import type { Lot } from '../lot';

const FIRST_EXEMPT_YEAR = 1974;
const MIN_UNIT_COUNT = 6;
/** Walk-up, elevator and mixed-use rental classes. Cooperatives (C6, C8, D0, D4) and condominiums are left out. */
const RENTAL_CLASS_PATTERN = /^(C[0-579]|D[1-35-9]|S\d|K4)$/;

export const RENT_HISTORY_URL = 'https://hcr.ny.gov/most-common-rent-regulation-issues-tenants';

/** Tests the law's general rule. The city publishes no list, so neither result proves an apartment's status. */
export function mayBeRentStabilized(lot: Lot): boolean {
  return (
    !lot.isPublicHousing &&
    lot.yearBuilt !== null &&
    lot.yearBuilt < FIRST_EXEMPT_YEAR &&
    (lot.unitCount ?? 0) >= MIN_UNIT_COUNT &&
    RENTAL_CLASS_PATTERN.test(lot.buildingClass ?? '')
  );
}
