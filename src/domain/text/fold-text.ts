/**
 * Folds `text` for comparison: lower case, no accents or invisible characters, straight quotes, plain hyphens and
 * single spaces. "  Katz’s CAFÉ " becomes "katz's cafe".
 */
export function foldText(text: string): string {
  return text
    .replace(/[‘’‚‛′ʼ`´]/g, "'")
    .replace(/[“”„‟″«»]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\ufe00-\ufe0f]/g, '')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
