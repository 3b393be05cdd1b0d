import { fetchLotSummaries } from '../../api/datasets/pluto';
import { fetchRegistrationContacts, fetchSimilarContacts } from '../../api/datasets/registration-contacts';
import { fetchRegistrationsByBuilding, fetchRegistrationsById } from '../../api/datasets/registrations';
import { fetchOpenViolationCountsByLot } from '../../api/datasets/violations';
import type { PortalClient } from '../../api/portal-client';
import type { Bbl } from '../../domain/bbl';
import { deduplicateBy, mapInSlices, yieldToEventLoop } from '../../domain/collections';
import { formatLotLabel } from '../../domain/lot';
import {
  createLinkMatcher,
  getLandlordId,
  identifyLandlord,
  type Landlord,
  type LinkReason,
  type Person,
} from '../../domain/owner/landlord';
import {
  compareLinkedLots,
  computePortfolioTotals,
  type LinkedLot,
  type Portfolio,
} from '../../domain/owner/portfolio';
import { selectLatestRegistrations, type Contact, type Registration } from '../../domain/owner/registration';
import { fetchInBatches } from '../fetch-in-batches';
import type { Resource } from '../resources/resource';

/** Keeps the longest URL, that of the violation counts, near the 6 KB that the portal is known to accept. */
const BATCH_ID_COUNT = 200;
const BATCH_PERSON_COUNT = 20;

type LinkedRegistration = Registration & { reason: LinkReason };

async function fetchLinks(portal: PortalClient, landlord: Landlord) {
  const getReason = createLinkMatcher(landlord);
  const links = await mapInSlices(await fetchSimilarContacts(portal, landlord), (contact) => {
    const reason = getReason(contact);
    return reason && { contact, reason };
  });
  return links.filter((link) => link !== null);
}

async function fetchHeadOfficers(
  portal: PortalClient,
  corporateOwners: readonly Contact[],
): Promise<Person[]> {
  const registrationIds = corporateOwners.flatMap((owner) =>
    owner.isCondoOrCoop ? [] : owner.registrationId,
  );
  const officersByBatch = await fetchInBatches(registrationIds, BATCH_ID_COUNT, async (ids) => {
    const officers = await fetchRegistrationContacts(portal, ids, ['headOfficer']);
    // One contact for each person keeps the final merge small.
    return deduplicateBy(officers, (officer) => JSON.stringify({ ...officer, registrationId: 0 }));
  });
  return identifyLandlord(officersByBatch)?.people ?? [];
}

/** A corporation given alone also links the buildings of its head officers, as it does from a report. */
async function fetchLinkReasons(portal: PortalClient, givenLandlord: Landlord) {
  const links = await fetchLinks(portal, givenLandlord);
  const addedPeople =
    givenLandlord.people.length > 0
      ? []
      : await fetchHeadOfficers(
          portal,
          links.map((link) => link.contact),
        );
  const addedLinks = await fetchInBatches(addedPeople, BATCH_PERSON_COUNT, (people) =>
    fetchLinks(portal, { corporationNames: [], people }),
  );

  const reasonsByRegistration = new Map<number, LinkReason>();
  for (const { contact, reason } of [...links, ...addedLinks]) {
    if (reason === 'corporation' || !reasonsByRegistration.has(contact.registrationId))
      reasonsByRegistration.set(contact.registrationId, reason);
  }
  const landlord = { ...givenLandlord, people: [...givenLandlord.people, ...addedPeople] };
  return { landlord, reasonsByRegistration };
}

/** Fetches the figures of the lots of one batch of buildings. A lot can recur in another batch. */
async function fetchLinkedLots(portal: PortalClient, buildings: LinkedRegistration[]): Promise<LinkedLot[]> {
  const bbls = [...new Set(buildings.map((building) => building.bbl))];
  const buildingIds = buildings.map((building) => building.buildingId);
  const [allRegistrations, lots, countsByBbl] = await Promise.all([
    fetchRegistrationsByBuilding(portal, buildingIds),
    fetchLotSummaries(portal, bbls),
    fetchOpenViolationCountsByLot(portal, bbls),
  ]);
  await yieldToEventLoop();
  const latestIdsByBuilding = new Map(
    selectLatestRegistrations(allRegistrations).map((row) => [row.buildingId, row.registrationId]),
  );
  const lotsByBbl = new Map(lots.map((lot) => [lot.bbl, lot]));

  return (
    buildings
      // A later registration means that the building has a new owner.
      .filter((building) => latestIdsByBuilding.get(building.buildingId) === building.registrationId)
      .map(({ bbl, bin, address, reason }) => ({
        bbl,
        bin,
        label: formatLotLabel(bbl, lotsByBbl.get(bbl)?.address ?? address),
        isListed: lotsByBbl.has(bbl),
        unitCount: lotsByBbl.get(bbl)?.unitCount ?? null,
        openViolationCount: countsByBbl.get(bbl)?.openCount ?? 0,
        openClassCCount: countsByBbl.get(bbl)?.openClassCCount ?? 0,
        reason,
      }))
  );
}

async function fetchPortfolio(portal: PortalClient, givenLandlord: Landlord): Promise<Portfolio> {
  const { landlord, reasonsByRegistration } = await fetchLinkReasons(portal, givenLandlord);
  const linkedIds = [...reasonsByRegistration.keys()];
  const linkedLots = await fetchInBatches(linkedIds, BATCH_ID_COUNT, async (registrationIds) => {
    const buildings = (await fetchRegistrationsById(portal, registrationIds)).flatMap((registration) => {
      const reason = reasonsByRegistration.get(registration.registrationId);
      return reason ? [{ ...registration, reason }] : [];
    });
    return fetchInBatches(buildings, BATCH_ID_COUNT, (batch) => fetchLinkedLots(portal, batch));
  });

  await yieldToEventLoop();
  const lotsByBbl = new Map<Bbl, LinkedLot>();
  for (const lot of linkedLots) {
    if (lotsByBbl.get(lot.bbl)?.reason !== 'corporation') lotsByBbl.set(lot.bbl, lot);
  }
  await yieldToEventLoop();
  const lots = [...lotsByBbl.values()].sort(compareLinkedLots);
  await yieldToEventLoop();
  return { landlord, lots, totals: computePortfolioTotals(lots) };
}

/** The Owner section and the Landlord screen read this one resource, so their figures agree. */
export function createPortfolioResource(landlord: Landlord): Resource<Portfolio> {
  return {
    key: `portfolio:${getLandlordId(landlord)}`,
    version: 1,
    scope: 'place',
    fetch: ({ portal }) => fetchPortfolio(portal, landlord),
  };
}
