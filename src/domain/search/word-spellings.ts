const MAX_INITIALS_LENGTH = 3;

/**
 * Lists, in upper case, how the city may have spelled a word that `toSearchWords` returned. Spellings hold only
 * letters, digits, apostrophes and periods, so none can act as a wildcard. `typedText` supplies typed accents.
 */
export function listWordSpellings(word: string, typedText: string): string[] {
  const plainWord = word.toUpperCase();
  const typedWords = typedText
    .normalize('NFC')
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .split(/[^A-Z\dÀ-ÖØ-ž']+/);
  const spellings = [
    plainWord,
    ...typedWords.filter((typedWord) => typedWord.normalize('NFD').replace(/[^A-Z\d]/g, '') === plainWord),
    plainWord.replace(/^(.+)S$/, "$1'S"),
    plainWord.replace(/^(.+)S$/, '$1’S'),
    plainWord.replace(/^([ODL])([A-Z]{3,})$/, "$1'$2"),
    plainWord.replace(/^([ODL])([A-Z]{3,})S$/, "$1'$2'S"),
    plainWord.replace(/E$/, 'É'),
    plainWord.replace(/([AEIOU])N([AEIOU])/, '$1Ñ$2'),
    plainWord.length <= MAX_INITIALS_LENGTH && !/\d/.test(plainWord) ? [...plainWord].join('.') : plainWord,
  ];
  return [...new Set(spellings)];
}
