import { createWordSet } from '../collections';
import { formatOrdinal } from '../format';

// The city publishes most text in upper case. These functions restore the case that a reader expects.

const ACRONYMS = createWordSet(
  'LLC LLP PLLC LP PC HDFC NYC NY NJ USA NYCHA HPD DOB DOE DOT DEP DSNY DOHMH DHCR NYPD FDNY MTA CUNY SUNY NYU ' +
    'YMCA YWCA FDR JFK RFK MLK LIC BBQ KFC IHOP CVS PS MS JHS HS STEM KIPP II III IV VI VII VIII IX XI XII',
);
const MINOR_WORDS = createWordSet('of the and at for in on to by or');
/** Words without a vowel are initials ("BRG Management"), except these abbreviations. */
const VOWELLESS_ABBREVIATIONS = createWordSet(
  'ST RD DR PL CT LN SQ FT MT JR SR MR MRS NG BLVD PLZ HTS LTD MGMT MGT MNGT BLDG CTR SCHL SVCS GRP DVLP HSG BX',
);
const NUMBERED_STREET_TYPES = createWordSet(
  'STREET ST AVENUE AVE AV ROAD RD DRIVE DR PLACE PL LANE LN COURT CT TERRACE TER WALK CRESCENT',
);

const LETTERS = 'A-ZÀ-ÖØ-Þ';
/** A run of letters and digits, with the apostrophes inside it. */
const WORD_PATTERN = new RegExp(`[${LETTERS}\\d]+(?:['’][${LETTERS}]+)*`, 'g');

/** A school's name starts after its number: "P.S. 11 The William T. Harris School". */
const SCHOOL_NUMBER_PATTERN = /\b[PIMH]\.?S\.? \d+ $/;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Formats one upper-case word. */
function formatWord(word: string): string {
  const possessive = /^(.+)(['’])S$/.exec(word);
  if (possessive) return `${formatWord(possessive[1] ?? '')}${possessive[2]}s`;
  if (/^\d+(ST|ND|RD|TH)$/.test(word)) return word.toLowerCase();
  if (/\d/.test(word) || ACRONYMS.has(word)) return word;
  if (/^[ODL]['’]../.test(word)) return word.slice(0, 2) + capitalizeWord(word.slice(2));
  if (/^MC.*[AEIOUY]/.test(word)) return `Mc${capitalizeWord(word.slice(2))}`;
  if (/^MAC(DOUGAL|DONOUGH|DONALD|ARTHUR|KENZIE)/.test(word)) return `Mac${capitalizeWord(word.slice(3))}`;
  if (word === 'MC') return 'Mc';
  if (/^[B-DF-HJ-NP-TV-XZ]{2,4}$/.test(word) && !VOWELLESS_ABBREVIATIONS.has(word)) return word;
  return capitalizeWord(word);
}

/** Formats the name of a person, company, school or restaurant: "Joe's Pizza of the Bronx LLC". */
export function formatName(text: string): string {
  const upperCaseText = collapseSpaces(text).toUpperCase();
  return upperCaseText.replace(WORD_PATTERN, (word: string, offset: number) => {
    const isBetweenWords =
      /[^-:/,][ -]$/.test(upperCaseText.slice(Math.max(0, offset - 2), offset)) &&
      !SCHOOL_NUMBER_PATTERN.test(upperCaseText.slice(Math.max(0, offset - 10), offset)) &&
      offset + word.length < upperCaseText.length;
    return isBetweenWords && MINOR_WORDS.has(word.toLowerCase()) ? word.toLowerCase() : formatWord(word);
  });
}

/** Returns "530 West 27th Street" for "530 WEST 27 STREET". It also accepts a street without a house number. */
export function formatStreetAddress(text: string): string {
  const words = collapseSpaces(text).toUpperCase().split(' ');
  const wordsWithOrdinals = words.map((word, index) => {
    const nextWord = words[index + 1] ?? '';
    // A leading number is a house number in "12 AVENUE J" and "12 ST MARKS PLACE", and a street in "12 AVENUE".
    const isHouseNumber = index === 0 && words.length > 2;
    const isStreetNumber =
      /^\d{1,3}$/.test(word) && NUMBERED_STREET_TYPES.has(nextWord.replace(/[.,]+$/, ''));
    return isStreetNumber && !isHouseNumber ? formatOrdinal(Number(word)) : word;
  });
  return formatName(wordsWithOrdinals.join(' '))
    .replace(/\bMc (?=[A-Z])/g, 'Mc')
    .replace(/^([\d-]+[A-Z]?) the /, '$1 The ');
}

/** Returns "No heat. Reported to HPD" for "NO HEAT. REPORTED TO HPD". Codes such as "4B" keep their case. */
export function formatSentenceCase(text: string): string {
  return collapseSpaces(text)
    .toUpperCase()
    .replace(WORD_PATTERN, (word) =>
      /\d/.test(word) || ACRONYMS.has(word) ? formatWord(word) : word.toLowerCase(),
    )
    .replace(
      /(^["'(]?|[.!?] )([a-zà-öø-þ])/g,
      (_, prefix: string, letter: string) => prefix + letter.toUpperCase(),
    );
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
