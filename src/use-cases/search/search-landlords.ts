import { fetchCorporationsByName, fetchPeopleByName } from '../../api/datasets/registration-contacts';
import type { PortalClient } from '../../api/portal-client';
import { createWordSet, deduplicateBy } from '../../domain/collections';
import { getLandlordPath } from '../../domain/links';
import {
  formatLandlordName,
  getLandlordId,
  identifyLandlord,
  type Landlord,
} from '../../domain/owner/landlord';
import type { ContactIdentity } from '../../domain/owner/registration';
import { searchByName, toSearchWords } from '../../domain/search/name-match';
import { hasCompanyWord } from '../../domain/search/search-plan';
import { getResultTitle, type SearchResult } from '../../domain/search/search-result';

const LEGAL_SUFFIXES = createWordSet('llc llp lp inc incorporated corp corporation co company ltd');
const MAX_PERSON_WORD_COUNT = 4;

function removeLegalSuffixes(words: string[]): string[] {
  return words.filter((word) => !LEGAL_SUFFIXES.has(word));
}

/** The city stores a middle initial apart from the names. */
function removeMiddleInitials(words: string[]): string[] {
  const longWords = words.filter((word) => word.length > 1);
  return longWords.length >= 2 ? longWords : words;
}

function createResult({ landlord, contact }: { landlord: Landlord; contact: ContactIdentity }): SearchResult {
  const [person] = landlord.people;
  const roleText = contact.role === 'headOfficer' ? 'Head officer' : 'Owner';
  return {
    kind: 'landlord',
    title: formatLandlordName(landlord),
    subtitle: person ? `${roleText} · Business ZIP ${person.businessZip}` : 'Registered owner',
    path: getLandlordPath(landlord),
  };
}

/** Finds companies, with or without their legal suffix, and people, in either name order. One round trip. */
export async function searchLandlords(portal: PortalClient, text: string): Promise<SearchResult[]> {
  const typedWords = toSearchWords(text);
  const words = removeLegalSuffixes(typedWords);
  if (words.length === 0) return [];
  const canBePerson =
    !hasCompanyWord(typedWords) && !/\d/.test(text) && words.length <= MAX_PERSON_WORD_COUNT;
  const queryWords = canBePerson ? removeMiddleInitials(words) : words;
  const name = { words: queryWords, typedText: text };

  const contactLists = await Promise.all([
    canBePerson ? fetchPeopleByName(portal, name) : [],
    fetchCorporationsByName(portal, name),
  ]);
  const candidates = contactLists.flat().flatMap((contact) => {
    const landlord = identifyLandlord([contact]);
    return landlord ? [{ landlord, contact }] : [];
  });
  const results = deduplicateBy(candidates, ({ landlord }) => getLandlordId(landlord)).map(createResult);
  return searchByName(results, getResultTitle, queryWords);
}
