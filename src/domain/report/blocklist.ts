const BLOCKED_WORD_PATTERN = /\S*(safe|dangerous)\S*/gi;

/** Replaces each word that contains "safe" or "dangerous". Names from city data can contain them. */
export function redactBlockedWords(text: string): string {
  return text.replace(BLOCKED_WORD_PATTERN, '…');
}
