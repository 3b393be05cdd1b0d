import { z } from 'zod';

import type { Landlord } from '../../domain/owner/landlord';
import { listNameFragments } from '../../domain/owner/owner-name';
import type { Contact, ContactIdentity, ContactRole } from '../../domain/owner/registration';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, matchAny, soql, type SoqlExpression } from '../soql';
import { numberColumn, optionalTextColumn } from './column-schemas';
import { matchNameWords, type NameQuery } from './name-conditions';

const DATASET: Dataset = { id: 'feu5-w2e2', source: 'registrationContacts', portal: 'cityPortal' };

const contactTypeSchema = z.enum(['CorporateOwner', 'IndividualOwner', 'JointOwner', 'HeadOfficer', 'Agent']);

const ROLES_BY_TYPE: Record<z.infer<typeof contactTypeSchema>, ContactRole> = {
  CorporateOwner: 'owner',
  IndividualOwner: 'owner',
  JointOwner: 'owner',
  HeadOfficer: 'headOfficer',
  Agent: 'agent',
};

function matchRoles(roles: readonly ContactRole[]): SoqlExpression {
  return soql`type IN ${contactTypeSchema.options.filter((type) => roles.includes(ROLES_BY_TYPE[type]))}`;
}

const identityColumns = z.object({
  type: contactTypeSchema,
  contactdescription: optionalTextColumn,
  corporationname: optionalTextColumn,
  firstname: optionalTextColumn,
  lastname: optionalTextColumn,
  businesszip: optionalTextColumn,
});

function toContactIdentity(row: z.infer<typeof identityColumns>): ContactIdentity {
  return {
    role: ROLES_BY_TYPE[row.type],
    corporationName: row.corporationname?.replace(/[{}]/g, '').trim() || null,
    firstName: row.firstname,
    lastName: row.lastname,
    businessZip: row.businesszip?.slice(0, 5) ?? null,
    isCondoOrCoop: /CONDO|CO[- ]?OP/i.test(row.contactdescription ?? ''),
  };
}

const contactColumns = identityColumns.extend({ registrationid: numberColumn });

const contactRowSchema = contactColumns.transform((row): Contact => ({
  registrationId: row.registrationid,
  ...toContactIdentity(row),
}));

/** Groups by every column, because a registration repeats its contacts for each of its buildings. */
function fetchContacts(portal: PortalClient, where: SoqlExpression): Promise<Contact[]> {
  const columns = Object.keys(contactColumns.shape);
  const query = { select: columns, where, group: columns, order: columns };
  return portal.fetchAllRows(DATASET, query, contactRowSchema);
}

export function fetchRegistrationContacts(
  portal: PortalClient,
  registrationIds: readonly number[],
  roles: readonly ContactRole[] = ['owner', 'headOfficer', 'agent'],
): Promise<Contact[]> {
  const isListed = soql`registrationid IN ${registrationIds.map(String)}`;
  return fetchContacts(portal, matchAll(isListed, matchRoles(roles)));
}

/** The portal cannot strip spaces or punctuation, so the pattern allows any text between the name's parts. */
function toNamePattern(name: string): string {
  return `%${listNameFragments(name).join('%')}%`;
}

/** Fetches a superset of the contacts with one of the landlord's names. Verify each with `createLinkMatcher`. */
export function fetchSimilarContacts(portal: PortalClient, landlord: Landlord): Promise<Contact[]> {
  const hasSimilarName = matchAny(
    ...landlord.corporationNames.map((name) => soql`upper(corporationname) LIKE ${toNamePattern(name)}`),
    ...landlord.people.map(
      ({ firstName, lastName, businessZip }) => soql`starts_with(businesszip, ${businessZip})
        AND upper(lastname) LIKE ${toNamePattern(lastName)} AND upper(firstname) LIKE ${toNamePattern(firstName)}`,
    ),
  );
  return fetchContacts(portal, matchAll(matchRoles(['owner', 'headOfficer']), hasSimilarName));
}

const SEARCH_ROW_COUNT = 100;
const identityRowSchema = identityColumns.transform(toContactIdentity);

/** Fetches corporate owners whose names contain the words. The shortest names, which are the closest, come first. */
export function fetchCorporationsByName(portal: PortalClient, name: NameQuery): Promise<ContactIdentity[]> {
  const columns = ['type', 'corporationname'];
  const query = {
    select: [...columns, 'length(corporationname) AS name_length'],
    where: matchAll(matchRoles(['owner']), matchNameWords([soql`corporationname`], name)),
    group: columns,
    order: ['name_length', 'corporationname'],
    limit: SEARCH_ROW_COUNT,
  };
  return portal.fetchRows(DATASET, query, identityRowSchema);
}

/** Fetches owners and head officers whose first and last names contain the words, most often listed first. */
export function fetchPeopleByName(portal: PortalClient, name: NameQuery): Promise<ContactIdentity[]> {
  const columns = Object.keys(identityColumns.shape);
  const hasName = matchNameWords([soql`firstname`, soql`lastname`], name);
  const query = {
    select: [...columns, 'count(*) AS contact_count'],
    where: matchAll(matchRoles(['owner', 'headOfficer']), hasName),
    group: columns,
    order: ['contact_count DESC', 'lastname', 'firstname'],
    limit: SEARCH_ROW_COUNT,
  };
  return portal.fetchRows(DATASET, query, identityRowSchema);
}
