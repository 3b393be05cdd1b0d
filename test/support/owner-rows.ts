import type { FakeCity } from '../fakes/fake-city';
import { createLotRow } from './lot-rows';

type Row = Record<string, string | number>;

export function createCorporateOwner(corporationname: string, contactdescription = 'CORP'): Row {
  return { type: 'CorporateOwner', corporationname, contactdescription, businesszip: '11219' };
}

export function createPersonContact(type: string, fullName: string, overrides: Row = {}): Row {
  const [firstname = '', lastname = ''] = fullName.split(' ');
  return { type, firstname, lastname, contactdescription: 'CORP', businesszip: '11219', ...overrides };
}

export interface RegisteredBuilding {
  /** A lot of Brooklyn's block 5001. It is also the house number on Alder Street and, by default, each id. */
  lot: number;
  contacts: Row[];
  /** One letter for each open violation, such as "BCC". */
  openClasses?: string;
  /** Overrides the PLUTO row. Null inserts none. */
  lotRow?: Row | null;
  registration?: Row;
}

export function getTestBbl(lot: number): string {
  return String(3_050_010_000 + lot);
}

export function getTestBin(lot: number): string {
  return String(3_100_000 + lot);
}

/** Inserts each building's PLUTO row, registration, contacts and open violations. */
export async function insertRegisteredBuildings(city: FakeCity, buildings: RegisteredBuilding[]) {
  const rowSets = buildings.map(({ lot, contacts, openClasses = '', lotRow = {}, registration }) => {
    const bbl = getTestBbl(lot);
    const registrationRow = {
      registrationid: lot,
      buildingid: lot,
      boroid: 3,
      block: 5001,
      lot,
      bin: getTestBin(lot),
      housenumber: String(lot),
      streetname: 'ALDER STREET',
      lastregistrationdate: '2026-08-20T00:00:00.000',
      registrationenddate: '2027-09-01T00:00:00.000',
      ...registration,
    };
    const violation = { bbl, boroid: 3, block: 5001, lot, violationstatus: 'Open' };
    return {
      pluto: lotRow === null ? [] : [createLotRow({ bbl, address: `${lot} ALDER STREET`, ...lotRow })],
      registrations: [registrationRow],
      registrationContacts: contacts.map((row) => ({
        ...row,
        registrationid: registrationRow.registrationid,
      })),
      violations: [...openClasses].map((letter) => ({ ...violation, class: letter })),
    };
  });
  for (const tableName of ['pluto', 'registrations', 'registrationContacts', 'violations'] as const) {
    const rows = rowSets.flatMap((rowSet): Row[] => rowSet[tableName]);
    if (rows.length > 0) await city.insertRows(tableName, rows);
  }
}
