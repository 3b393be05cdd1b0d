import { MAX_SEARCH_TEXT_LENGTH, parseAddress } from '../address/parse-address';
import { isCompleteStreet } from '../address/street';
import { COMPANY_SUFFIXES } from '../address/vocabulary';
import { COMPANY_WORDS, FOOD_WORDS, SCHOOL_WORDS } from '../text/name-words';
import { splitLinks } from '../share/link';
import { MAX_SHARED_TEXT_LENGTH } from '../share/parse-shared-content';
import { toSearchWords } from './name-match';
import { parseTypedBbl } from './parse-typed-bbl';

export type SearchSource = 'address' | 'zip' | 'neighborhood' | 'restaurant' | 'school' | 'landlord';

export interface SourcePlan {
  kind: 'sources';
  text: string;
  /** The only sources that receive `text`, the likeliest first. */
  sources: SearchSource[];
  /** True for a house number with a whole street name, for which a suggestion is a near miss. */
  isCompleteAddress: boolean;
  /** True when `text` reads as an address but can also name a company, which is searched only on request. */
  canBeName: boolean;
}

export type SearchPlan =
  | { kind: 'blank' }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'link'; host: string }
  | { kind: 'outsideNyc' }
  | SourcePlan;

const MIN_REMOTE_LETTER_COUNT = 3;
const SCHOOL_NUMBER_PATTERN = /^((ps|is|ms|hs|jhs) )+\d|^\d{1,2}[mxkqr]\d{3}$/;
/** A name that is surely a street without its type: "Parkside", "North 7", "Saint Marks", "Gramercy Park". */
const SHORT_STREET_NAME_PATTERN = /^((NORTH|SOUTH|EAST|WEST|SAINT|FORT|BEACH) )?\S+( PARK)?$/;

function createPlan(text: string, sources: SearchSource[], fields: Partial<SourcePlan> = {}): SourcePlan {
  return { kind: 'sources', text, sources, isCompleteAddress: false, canBeName: false, ...fields };
}

export function hasCompanyWord(words: readonly string[]): boolean {
  return words.some((word) => COMPANY_SUFFIXES.has(word.toUpperCase()) || COMPANY_WORDS.has(word));
}

function planNameSearch(text: string, words: string[]): SourcePlan {
  if (words.join('').length < MIN_REMOTE_LETTER_COUNT) return createPlan(text, ['neighborhood']);
  if (hasCompanyWord(words)) return createPlan(text, ['landlord', 'restaurant']);
  if (words.some((word) => SCHOOL_WORDS.has(word)))
    return createPlan(text, ['school', 'address', 'restaurant']);
  // A leading number is most often the house number of a half-typed address.
  if (/^\d/.test(text)) return createPlan(text, ['address', 'restaurant'], { canBeName: true });
  return words.some((word) => FOOD_WORDS.has(word))
    ? createPlan(text, ['neighborhood', 'restaurant', 'address', 'landlord'])
    : createPlan(text, ['neighborhood', 'address', 'restaurant', 'school', 'landlord']);
}

/** Decides, without a request, what the typed or pasted text is and which sources could answer it. */
export function planSearch(input: string): SearchPlan {
  if (input.length > MAX_SHARED_TEXT_LENGTH) {
    const maxLength = /https?:\/\//i.test(input) ? MAX_SHARED_TEXT_LENGTH : MAX_SEARCH_TEXT_LENGTH;
    return { kind: 'tooLong', maxLength };
  }
  const text = input.trim();
  if (text === '') return { kind: 'blank' };
  const [link] = splitLinks(text).links;
  if (link !== undefined) return { kind: 'link', host: link.host };
  if (text.length > MAX_SEARCH_TEXT_LENGTH) return { kind: 'tooLong', maxLength: MAX_SEARCH_TEXT_LENGTH };
  if (parseTypedBbl(text) !== null) return createPlan(text, ['address']);

  const words = toSearchWords(text);
  if (SCHOOL_NUMBER_PATTERN.test(words.join(' '))) return createPlan(text, ['school']);
  const address = parseAddress(text);
  if (address.kind === 'zip') return createPlan(text, ['zip']);
  if (address.kind === 'outsideNyc' && /\d/.test(text)) return address;
  if (address.kind === 'address') {
    const isCompleteAddress = isCompleteStreet(address.street);
    // "6 Metro Tech" and a half-typed "2 Bros Piz" have the same shape.
    const canBeRestaurant =
      !isCompleteAddress && address.borough === undefined && !SHORT_STREET_NAME_PATTERN.test(address.street);
    return createPlan(text, canBeRestaurant ? ['address', 'restaurant'] : ['address'], {
      isCompleteAddress,
      canBeName: true,
    });
  }
  if (/^[\d -]+$/.test(text)) return createPlan(text, ['zip']);
  return planNameSearch(text, words);
}

/** Adds the name sources to the plan of an address, at the user's request. */
export function includeNameSources(plan: SourcePlan): SourcePlan {
  return {
    ...plan,
    sources: [...new Set([...plan.sources, 'landlord', 'restaurant'] as const)],
    canBeName: false,
  };
}
