export const SIZE_CLASSES = ['1-2', '3-5', '6-19', '20-49', '50+'] as const;
export type SizeClass = (typeof SIZE_CLASSES)[number];

export const SIZE_CLASS_RANGES: Record<SizeClass, { minUnitCount: number; maxUnitCount: number }> = {
  '1-2': { minUnitCount: 1, maxUnitCount: 2 },
  '3-5': { minUnitCount: 3, maxUnitCount: 5 },
  '6-19': { minUnitCount: 6, maxUnitCount: 19 },
  '20-49': { minUnitCount: 20, maxUnitCount: 49 },
  '50+': { minUnitCount: 50, maxUnitCount: Infinity },
};

const MAX_PLAUSIBLE_SQUARE_FEET_PER_UNIT = 20_000;

export function getSizeClass(unitCount: number): SizeClass {
  return SIZE_CLASSES.find((sizeClass) => unitCount <= SIZE_CLASS_RANGES[sizeClass].maxUnitCount) ?? '50+';
}

/** Returns "6–19" or "50+". */
export function formatSizeClass(sizeClass: SizeClass): string {
  return sizeClass.replace('-', '–');
}

/** Returns null when the recorded count is zero, missing or implausible for the residential floor area. */
export function validateUnitCount(recordedUnitCount: number | null, residentialSquareFeet: number | null) {
  if (recordedUnitCount === null || recordedUnitCount <= 0) return null;
  const squareFeetPerUnit = (residentialSquareFeet ?? 0) / recordedUnitCount;
  return squareFeetPerUnit > MAX_PLAUSIBLE_SQUARE_FEET_PER_UNIT ? null : recordedUnitCount;
}
