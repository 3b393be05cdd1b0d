import { sort } from 'd3-array';

import { deduplicateBy } from '../collections';
import { formatList } from '../format';
import { formatName } from '../text/text-case';
import { cleanOwnerName, isPlaceholderName, toNameKey } from './owner-name';
import type { ContactIdentity } from './registration';

/** Two people with one name are the same person only at the same business ZIP code. */
export interface Person {
  firstName: string;
  lastName: string;
  businessZip: string;
}

/** The names that link buildings to each other. At least one list has an entry. */
export interface Landlord {
  corporationNames: string[];
  people: Person[];
}

export type LinkReason = 'corporation' | 'headOfficer' | 'individualOwner';

export const LINK_REASON_TEXT: Record<LinkReason, string> = {
  corporation: 'Same name',
  headOfficer: 'Same head officer',
  individualOwner: 'Same owner',
};

const ENTRY_SEPARATOR = '|';
const FIELD_SEPARATOR = '~';

function getPersonKey({ firstName, lastName, businessZip }: Person): string {
  return [toNameKey(firstName), toNameKey(lastName), businessZip].join(FIELD_SEPARATOR);
}

function createPerson(firstName: string, lastName: string, businessZip: string): Person | null {
  if (isPlaceholderName(firstName + lastName) || !toNameKey(firstName) || !toNameKey(lastName)) return null;
  if (!/^\d{5}$/.test(businessZip)) return null;
  return { firstName: cleanOwnerName(firstName), lastName: cleanOwnerName(lastName), businessZip };
}

function createLandlord(corporationNames: readonly string[], people: readonly Person[]): Landlord | null {
  const names = corporationNames.filter((name) => !isPlaceholderName(name)).map(cleanOwnerName);
  if (names.length + people.length === 0) return null;
  return {
    corporationNames: sort(deduplicateBy(names, toNameKey), toNameKey),
    people: sort(deduplicateBy(people, getPersonKey), getPersonKey),
  };
}

function getLinkingCorporation(contact: ContactIdentity): string | null {
  return contact.role === 'owner' ? contact.corporationName : null;
}

function getLinkingPerson(contact: ContactIdentity): Person | null {
  const isLinking =
    contact.role === 'owner'
      ? contact.corporationName === null
      : contact.role === 'headOfficer' && !contact.isCondoOrCoop;
  return isLinking
    ? createPerson(contact.firstName ?? '', contact.lastName ?? '', contact.businessZip ?? '')
    : null;
}

/** Returns null when no contact can link buildings. Agents, and officers of a condo or co-op, link nothing. */
export function identifyLandlord(contacts: readonly ContactIdentity[]): Landlord | null {
  return createLandlord(
    contacts.flatMap((contact) => getLinkingCorporation(contact) ?? []),
    contacts.flatMap((contact) => getLinkingPerson(contact) ?? []),
  );
}

/** Creates a function that returns why a contact links its registration to `landlord`, or null. */
export function createLinkMatcher(landlord: Landlord): (contact: ContactIdentity) => LinkReason | null {
  const corporationKeys = new Set(landlord.corporationNames.map(toNameKey));
  const personKeys = new Set(landlord.people.map(getPersonKey));
  return (contact) => {
    const corporationName = getLinkingCorporation(contact);
    if (corporationName !== null)
      return corporationKeys.has(toNameKey(corporationName)) ? 'corporation' : null;
    const person = getLinkingPerson(contact);
    if (person === null || !personKeys.has(getPersonKey(person))) return null;
    return contact.role === 'headOfficer' ? 'headOfficer' : 'individualOwner';
  };
}

/** Equal for all spellings of the same names. */
export function getLandlordId({ corporationNames, people }: Landlord): string {
  return [...corporationNames.map(toNameKey), ...people.map(getPersonKey)].join(ENTRY_SEPARATOR);
}

function formatPersonName({ firstName, lastName }: Person): string {
  return formatName(`${firstName} ${lastName}`);
}

export function formatLandlordName({ corporationNames, people }: Landlord): string {
  return formatList(
    corporationNames.length > 0 ? corporationNames.map(formatName) : people.map(formatPersonName),
  );
}

/** States which registrations count as this landlord's. */
export function describeLandlordLinks({ corporationNames, people }: Landlord): string {
  const [person] = people;
  if (corporationNames.length === 0) {
    const zipText = formatList([...new Set(people.map(({ businessZip }) => businessZip))]);
    return `Buildings registered under ${people.length === 1 ? 'this name' : 'these names'} at business ZIP ${zipText}`;
  }
  if (person === undefined) return 'Buildings registered under this name';
  const officerText =
    people.length === 1 ? `head officer, ${formatPersonName(person)}` : `${people.length} head officers`;
  return `Buildings registered under this name or its ${officerText}`;
}

/** Returns the `company` and `person` parameters of the landlord's route. */
export function serializeLandlord({ corporationNames, people }: Landlord) {
  return {
    company: corporationNames.join(ENTRY_SEPARATOR),
    person: people
      .map(({ firstName, lastName, businessZip }) => [firstName, lastName, businessZip].join(FIELD_SEPARATOR))
      .join(ENTRY_SEPARATOR),
  };
}

function splitEntries(parameter: unknown): string[] {
  return typeof parameter === 'string' ? parameter.split(ENTRY_SEPARATOR) : [];
}

/** Reads the parameters of `serializeLandlord`. Returns null when they name nobody. */
export function parseLandlord({ company, person }: { company?: unknown; person?: unknown }): Landlord | null {
  const people = splitEntries(person).flatMap((entry) => {
    const [firstName = '', lastName = '', businessZip = ''] = entry.split(FIELD_SEPARATOR);
    return createPerson(firstName, lastName, businessZip) ?? [];
  });
  return createLandlord(splitEntries(company), people);
}
