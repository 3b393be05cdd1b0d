import { createWordSet } from '../collections';

/** Text that filers enter in place of a name. Unrelated owners share it. */
const PLACEHOLDER_KEYS = createWordSet('NA NONE SAME SELF OWNER UNKNOWN LLC INC CORP');

/** Removes stray symbols. They include the separators of `serializeLandlord`. */
export function cleanOwnerName(name: string): string {
  return name
    .replace(/[|~%{}\s]+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Returns one key for spellings that differ only in case, spacing or punctuation: "Oak St., L.L.C." is "OAK ST LLC". */
export function toNameKey(name: string): string {
  return name
    .toUpperCase()
    .replace(/[^A-Z\dÀ-ÖØ-Þ]+/g, ' ')
    .trim()
    .replace(/ L L C$/, ' LLC')
    .replace(/ L P$/, ' LP');
}

/** Returns the parts that every spelling with the key of `name` contains, in order. */
export function listNameFragments(name: string): string[] {
  return toNameKey(name).replace(/ LLC$/, ' L L C').replace(/ LP$/, ' L P').split(' ');
}

export function isPlaceholderName(name: string): boolean {
  const key = toNameKey(name).replaceAll(' ', '');
  return key === '' || PLACEHOLDER_KEYS.has(key);
}
