/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_WORD_LENGTH = 6;

/** Returns `word` and each form of it that lacks one letter. */
function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Returns the word of `vocabulary` that differs from `word` by one added, missing, wrong or moved letter, or else `word`. */
export function correctSpelling(word: string, vocabulary: readonly string[]): string {
  if (word.length < MIN_CORRECTED_WORD_LENGTH || vocabulary.includes(word)) return word;
  const deletions = new Set(listDeletions(word));
  const correction = vocabulary.find(
    (candidate) => candidate[0] === word[0] && listDeletions(candidate).some((form) => deletions.has(form)),
  );
  return correction ?? word;
}
