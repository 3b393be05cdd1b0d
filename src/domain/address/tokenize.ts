import { foldText } from '../text/fold-text';
import { formatOrdinal } from '../format';

/** The token for a comma, a line break or any other punctuation that ends a phrase. */
export const SEPARATOR = ',';

const ORDINAL_WORDS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth ' +
  'fifteenth sixteenth seventeenth eighteenth nineteenth'
).split(' ');
const TENS_STEMS = 'twent thirt fort fift sixt sevent eight ninet'.split(' ');

const SPELLED_ORDINAL_PATTERN = new RegExp(
  `\\b(one hundred (?:and )?)?(?:(?:(${TENS_STEMS.join('|')})y[ -]?)?(${ORDINAL_WORDS.join('|')})` +
    `|(${TENS_STEMS.join('|')})ieth)\\b`,
  'g',
);

function convertSpelledOrdinal(
  _: string,
  hundred?: string,
  tens?: string,
  ones = '',
  roundTens?: string,
): string {
  const tensStem = tens ?? roundTens;
  const tensValue = tensStem ? (TENS_STEMS.indexOf(tensStem) + 2) * 10 : 0;
  return formatOrdinal((hundred ? 100 : 0) + tensValue + ORDINAL_WORDS.indexOf(ones) + 1);
}

/** Applied in order to folded text. Every pattern is bounded or anchored, so the total time is linear. */
const REWRITE_RULES: readonly (readonly [RegExp, string])[] = [
  // Prices and times of day are not house numbers.
  [/\$ ?\d[\d,.]*k?|\b\d{1,2}:\d\d\b/g, ','],
  [/'/g, ''],
  // "n.y.c.", "s.i."
  [/\b([a-z])\.([a-z])\.([a-z])\b/g, '$1$2$3'],
  [/\b([a-z])\.([a-z])\b/g, '$1$2'],
  [/\./g, ' '],
  [/[;:|()[\]{}<>!?·•]/g, ','],
  [/[^a-z\d,#&/ -]/g, ' '],
  [/([,#&])/g, ' $1 '],
  [/ +/g, ' '],
  [/\bn y( c)?(?= ,| \d| ?$)/g, 'ny'],
  [/\bb[ -]way\b/g, 'bway'],
  // "37 - 15 73rd st", "12-a main st", "120-1/2 1st ave"
  [/(^ ?|, )(\d{1,3}) ?- ?(\d\d)(?= [a-z\d])/g, '$1$2-$3'],
  [/(^ ?|, )(\d{1,5})-([a-d])(?= [a-z\d])/g, '$1$2$3'],
  [/-1\/2\b/g, ' 1/2'],
  // "120/122 w 3rd st" names two entrances of one building.
  [/(\d\d)\/\d{2,5}\b/g, '$1'],
  [/\bzip( ?code)?\b/g, ''],
  [/(^| )[-/]+/g, ' , '],
  // A hyphen or slash stays only between digits.
  [/([a-z])[-/]|[-/](?!\d)/g, '$1 '],
  // "605w42nd", "w42nd", "42ndst", "5ave", "123main", "apt4b", "ny10001"
  [/\b(\d{1,5})([nsew]\d{1,3}(?:st|nd|rd|th))/g, '$1 $2'],
  [/\b([nsew]|north|south|east|west|beach)(\d{1,3})(?=st|nd|rd|th|\b)/g, '$1 $2'],
  [/(\d(?:st|nd|rd|th))(st|street|ave?|avenue|rd|road|pl|place|dr|drive|fl|floor)\b/g, '$1 $2'],
  [/\b(\d{1,5})([a-z]{3,}|av|fl)\b/g, '$1 $2'],
  [/\b(apt|unit|ste|suite|fl|rm|ny|nj)(\d)/g, '$1 $2'],
  // "42st" has no ordinal suffix, "3 rd ave" has one, and "2d ave" has an old one.
  [/([02-9]|11)st\b(?! (?:st|street|ave?|avenue)\b)/g, '$1 st'],
  [/(1 st|2 nd|3 rd|\d th|[23]d)(?= (?:st|street|ave?|avenue|pl|place|rd|road)\b)/g, '$1~'],
  [/(\d) ?[a-z]{1,2}~/g, '$1th'],
];

/** Splits `text` into upper-case words and `SEPARATOR`s. A spelled ordinal becomes a numeral such as "5TH". */
export function tokenizeAddress(text: string): string[] {
  const foldedText = foldText(text.replace(/[\r\n\u2028\u2029]/g, ',').replace(/½|1⁄2/g, ' 1/2'));
  const tokens = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldedText,
  )
    .replace(SPELLED_ORDINAL_PATTERN, convertSpelledOrdinal)
    .toUpperCase()
    .split(' ')
    .filter((token) => token !== '')
    .filter(
      (token, index, allTokens) => token !== SEPARATOR || (index > 0 && allTokens[index - 1] !== SEPARATOR),
    );
  return tokens.at(-1) === SEPARATOR ? tokens.slice(0, -1) : tokens;
}

/** Returns whether `index` is at a separator or outside `tokens`. */
export function isBoundary(tokens: readonly string[], index: number): boolean {
  return (tokens[index] ?? SEPARATOR) === SEPARATOR;
}

/** Returns whether `token` is a bare numeral or an ordinal, as in "42 STREET" and "42ND STREET". */
export function isStreetNumber(token: string): boolean {
  return /^\d{1,3}(ST|ND|RD|TH)?$/.test(token);
}
