import { z } from 'zod';

import type { Bbl, Bin } from '../../domain/bbl';
import type { CalendarDate } from '../../domain/calendar';
import type { Dataset, PortalClient } from '../portal-client';
import { soql } from '../soql';
import { optionalBinColumn, optionalDateColumn } from './column-schemas';

const DATASET: Dataset = { id: 'hcir-3275', source: 'alternativeEnforcement', portal: 'cityPortal' };

export interface EnforcementEnrollment {
  bin: Bin | null;
  startedOn: CalendarDate | null;
}

const enrollmentRowSchema = z
  .object({ bin: optionalBinColumn, aep_start_date: optionalDateColumn })
  .transform((row): EnforcementEnrollment => ({ bin: row.bin, startedOn: row.aep_start_date }));

/** Fetches the lot's current enrollments in the Alternative Enforcement Program, newest first. */
export function fetchActiveEnrollments(portal: PortalClient, bbl: Bbl): Promise<EnforcementEnrollment[]> {
  const query = {
    select: ['bin', 'aep_start_date'],
    where: soql`bbl = ${bbl} AND current_status = 'AEP Active'`,
    order: ['aep_start_date DESC', ':id'],
  };
  return portal.fetchAllRows(DATASET, query, enrollmentRowSchema);
}
