import { groups, max } from 'd3-array';

import type { Bbl, Bin } from '../bbl';
import { addCalendarYears, type CalendarDate } from '../calendar';
import { formatStreetAddress } from '../text/text-case';
import { getLandlordId, identifyLandlord, type Landlord } from './landlord';
import { toNameKey } from './owner-name';
import { listContactNames, selectLatestRegistrations, type Contact, type Registration } from './registration';

/** What the city has on file for the buildings of one lot that share an owner. Names are in title case. */
export interface Ownership {
  addresses: string[];
  /** The lots under which the buildings are registered. They differ from the report's for a renumbered lot. */
  bbls: Bbl[];
  /** Empty when the registration is incomplete. */
  ownerNames: string[];
  headOfficerNames: string[];
  agentNames: string[];
  isCondoOrCoop: boolean;
  registeredOn: CalendarDate | null;
  endsOn: CalendarDate | null;
  /** Null when no name can link other buildings. */
  landlord: Landlord | null;
}

/** Selects the latest registration of the building `bin` or, when it has none, of each building on the lot. */
export function selectBuildingRegistrations(lotRegistrations: readonly Registration[], bin: Bin | null) {
  const latestRegistrations = selectLatestRegistrations(lotRegistrations);
  // One BIN can have several building ids, so the BIN identifies the building here.
  const ownRegistrations = selectLatestRegistrations(
    latestRegistrations.flatMap((row) =>
      bin !== null && row.bin === bin ? [{ ...row, buildingId: 0 }] : [],
    ),
  );
  if (ownRegistrations.length > 0) return { registrations: ownRegistrations, isOfOtherBuildings: false };
  // A registration without a BIN can be that of the searched building.
  const isOfOtherBuildings =
    bin !== null && latestRegistrations.length > 0 && latestRegistrations.every((row) => row.bin !== null);
  return { registrations: latestRegistrations, isOfOtherBuildings };
}

function getOwnerKey(contacts: readonly Contact[]): string {
  const landlord = identifyLandlord(contacts);
  return [landlord && getLandlordId(landlord), ...listContactNames(contacts, 'owner').map(toNameKey)].join(
    '/',
  );
}

/** Merges the registrations that name the same owner and head officer. */
export function groupOwnerships(
  registrations: readonly Registration[],
  contacts: readonly Contact[],
): Ownership[] {
  const contactsByRegistration = new Map(groups(contacts, (contact) => contact.registrationId));
  const getContacts = (row: Registration) => contactsByRegistration.get(row.registrationId) ?? [];

  return groups(registrations, (row) => getOwnerKey(getContacts(row))).map(([, rows]) => {
    const ownContacts = [...new Set(rows.flatMap(getContacts))];
    return {
      addresses: [...new Set(rows.flatMap((row) => (row.address ? formatStreetAddress(row.address) : [])))],
      bbls: [...new Set(rows.map((row) => row.bbl))],
      ownerNames: listContactNames(ownContacts, 'owner'),
      headOfficerNames: listContactNames(ownContacts, 'headOfficer'),
      agentNames: listContactNames(ownContacts, 'agent'),
      isCondoOrCoop: ownContacts.some((contact) => contact.isCondoOrCoop),
      registeredOn: max(rows, (row) => row.registeredOn) ?? null,
      endsOn: max(rows, (row) => row.endsOn) ?? null,
      landlord: identifyLandlord(ownContacts),
    };
  });
}

/** Renewals are published months late, so a registration counts as lapsed only a year after its end date. */
export function hasLapsed({ endsOn }: Ownership, today: CalendarDate): boolean {
  return endsOn !== null && addCalendarYears(endsOn, 1) < today;
}
