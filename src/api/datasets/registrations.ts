import { z } from 'zod';

import { joinBbl, splitBbl, type Bbl, type Bin } from '../../domain/bbl';
import type { Registration } from '../../domain/owner/registration';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAny, soql, type SoqlExpression } from '../soql';
import { numberColumn, optionalBinColumn, optionalDateColumn, optionalTextColumn } from './column-schemas';

const DATASET: Dataset = { id: 'tesw-yqqr', source: 'registrations', portal: 'cityPortal' };

const registrationColumns = z.object({
  registrationid: numberColumn,
  buildingid: numberColumn,
  boroid: numberColumn,
  block: numberColumn,
  lot: numberColumn,
  bin: optionalBinColumn,
  housenumber: optionalTextColumn,
  streetname: optionalTextColumn,
  lastregistrationdate: optionalDateColumn,
  registrationenddate: optionalDateColumn,
});

/** Null for a placeholder block or registration id, which unrelated buildings share. */
const registrationRowSchema = registrationColumns.transform((row): Registration | null => {
  const bbl = joinBbl({ boroughCode: row.boroid, block: row.block, lot: row.lot });
  if (bbl === null || row.registrationid === 0) return null;
  return {
    registrationId: row.registrationid,
    buildingId: row.buildingid,
    bbl,
    bin: row.bin,
    address: [row.housenumber, row.streetname].filter(Boolean).join(' ') || null,
    registeredOn: row.lastregistrationdate,
    endsOn: row.registrationenddate,
  };
});

async function fetchRegistrations(portal: PortalClient, where: SoqlExpression): Promise<Registration[]> {
  const select = Object.keys(registrationColumns.shape);
  const query = { select, where, order: ['buildingid', 'registrationid'] };
  const rows = await portal.fetchAllRows(DATASET, query, registrationRowSchema);
  return rows.filter((row) => row !== null);
}

/** Fetches the registrations on the lot, and those of `bin`, which a renumbered lot files under another BBL. */
export function fetchLotRegistrations(portal: PortalClient, bbl: Bbl, bin: Bin | null) {
  const { boroughCode, block, lot } = splitBbl(bbl);
  const isOnLot = soql`boroid = ${String(boroughCode)} AND block = ${String(block)} AND lot = ${String(lot)}`;
  return fetchRegistrations(portal, matchAny(isOnLot, bin && soql`bin = ${bin}`));
}

export function fetchRegistrationsById(portal: PortalClient, registrationIds: readonly number[]) {
  return fetchRegistrations(portal, soql`registrationid IN ${registrationIds.map(String)}`);
}

export function fetchRegistrationsByBuilding(portal: PortalClient, buildingIds: readonly number[]) {
  return fetchRegistrations(portal, soql`buildingid IN ${buildingIds.map(String)}`);
}
