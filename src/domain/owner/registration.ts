import { greatest, group } from 'd3-array';

import type { Bbl, Bin } from '../bbl';
import type { CalendarDate } from '../calendar';
import { deduplicateBy } from '../collections';
import { formatName } from '../text/text-case';
import { toNameKey } from './owner-name';

/** One building of a registration. A registration can cover many buildings. */
export interface Registration {
  registrationId: number;
  buildingId: number;
  bbl: Bbl;
  bin: Bin | null;
  /** In the city's capitals. */
  address: string | null;
  registeredOn: CalendarDate | null;
  endsOn: CalendarDate | null;
}

export type ContactRole = 'owner' | 'headOfficer' | 'agent';

export interface ContactIdentity {
  role: ContactRole;
  corporationName: string | null;
  firstName: string | null;
  lastName: string | null;
  businessZip: string | null;
  /** The officers of such a building are often employees of its management company. */
  isCondoOrCoop: boolean;
}

export interface Contact extends ContactIdentity {
  registrationId: number;
}

/** Keeps each building's registration with the latest end date. Expired rows stay in the city's table. */
export function selectLatestRegistrations(registrations: readonly Registration[]): Registration[] {
  const registrationsByBuilding = group(registrations, (registration) => registration.buildingId);
  return [...registrationsByBuilding.values()].flatMap(
    (candidates) => greatest(candidates, (row) => `${row.endsOn ?? '0'} ${row.registeredOn ?? '0'}`) ?? [],
  );
}

function getContactName({ role, corporationName, firstName, lastName }: Contact): string {
  const personName = [firstName, lastName].filter(Boolean).join(' ');
  return role === 'headOfficer' ? personName || (corporationName ?? '') : (corporationName ?? personName);
}

/** Lists the distinct names that have `role`, in title case. */
export function listContactNames(contacts: readonly Contact[], role: ContactRole): string[] {
  const names = contacts.filter((contact) => contact.role === role).map(getContactName);
  return deduplicateBy(names.filter(Boolean), toNameKey).map(formatName);
}
