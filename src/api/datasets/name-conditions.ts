import { listWordSpellings } from '../../domain/search/word-spellings';
import { matchAll, matchAny, soql, type SoqlExpression } from '../soql';

/** Further words add little, and each one lengthens the URL and the scan. */
const MAX_WORD_COUNT = 5;

export interface NameQuery {
  /** From `toSearchWords`. At least one. */
  words: string[];
  typedText: string;
}

/** Matches rows in which each word is part of one of `columns`. It is a superset: rank the rows on the device. */
export function matchNameWords(columns: readonly SoqlExpression[], { words, typedText }: NameQuery) {
  const matchWord = (word: string) =>
    matchAny(
      ...listWordSpellings(word, typedText).flatMap((spelling) =>
        columns.map((column) => soql`upper(${column}) LIKE ${`%${spelling}%`}`),
      ),
    );
  return matchAll(...words.slice(0, MAX_WORD_COUNT).map(matchWord));
}
