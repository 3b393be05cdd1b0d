import { fetchRegistrationContacts } from '../../../api/datasets/registration-contacts';
import { fetchLotRegistrations } from '../../../api/datasets/registrations';
import type { Bbl, Bin } from '../../../domain/bbl';
import {
  groupOwnerships,
  selectBuildingRegistrations,
  type Ownership,
} from '../../../domain/owner/ownership';
import type { Resource } from '../../resources/resource';

export interface BuildingOwnership {
  /** Empty when nothing on the lot is registered. */
  ownerships: Ownership[];
  /** True when the searched building has no registration, so that `ownerships` are those of its neighbors on the lot. */
  isOfOtherBuildings: boolean;
}

/** Without `bin`, the resource holds every registration of the lot. */
export function createOwnershipResource(bbl: Bbl, bin: Bin | null): Resource<BuildingOwnership> {
  return {
    key: `ownership:${bbl}:${bin ?? ''}`,
    version: 1,
    scope: 'place',
    async fetch({ portal }) {
      const lotRegistrations = await fetchLotRegistrations(portal, bbl, bin);
      const { registrations, isOfOtherBuildings } = selectBuildingRegistrations(lotRegistrations, bin);
      const registrationIds = [...new Set(registrations.map((registration) => registration.registrationId))];
      const contacts =
        registrationIds.length > 0 ? await fetchRegistrationContacts(portal, registrationIds) : [];
      return { ownerships: groupOwnerships(registrations, contacts), isOfOtherBuildings };
    },
  };
}
