import { formatDate } from '../../../domain/calendar';
import { formatCount, formatList, formatQuantity, formatRate, joinDetails } from '../../../domain/format';
import { getBuildingPath, getLandlordPath } from '../../../domain/links';
import type { Landlord } from '../../../domain/owner/landlord';
import type { Ownership } from '../../../domain/owner/ownership';
import {
  compareWithCityRate,
  describeLinkedLot,
  type LinkedLot,
  type Portfolio,
} from '../../../domain/owner/portfolio';
import { createFactRow } from '../../../domain/report/fact-row';
import type { ReportRow } from '../../../domain/report/report-model';

const LISTED_LOT_COUNT = 3;
const LISTED_ADDRESS_COUNT = 2;

function describeAddresses(addresses: readonly string[]): string {
  const hiddenCount = addresses.length - LISTED_ADDRESS_COUNT;
  const listedAddresses = addresses.slice(0, LISTED_ADDRESS_COUNT);
  return formatList(hiddenCount > 0 ? [...listedAddresses, `${formatCount(hiddenCount)} more`] : addresses);
}

/** `keyPrefix` keeps row keys unique on a lot with several owners. */
export function createOwnershipRows(ownership: Ownership, keyPrefix: string, hasAddressHeading: boolean) {
  const { ownerNames, headOfficerNames, agentNames, registeredOn, landlord } = ownership;
  const dateText = registeredOn && `Last registered on ${formatDate(registeredOn)}`;
  const rows: ReportRow[] = [];
  if (hasAddressHeading && ownership.addresses.length > 0)
    rows.push({
      kind: 'heading',
      key: `${keyPrefix}Addresses`,
      text: describeAddresses(ownership.addresses),
    });
  rows.push(
    ownerNames.length > 0
      ? createFactRow(`${keyPrefix}Name`, formatList(ownerNames), {
          icon: 'owner',
          detail: joinDetails(ownership.isCondoOrCoop ? 'Condo or co-op' : 'Owner', dateText),
          href: landlord && getLandlordPath(landlord),
        })
      : createFactRow(`${keyPrefix}Incomplete`, 'Registration incomplete', {
          icon: 'info',
          detail: joinDetails('It names no owner', dateText),
        }),
  );
  if (headOfficerNames.length > 0) {
    const href = ownerNames.length === 0 && landlord ? getLandlordPath(landlord) : null;
    rows.push(
      createFactRow(`${keyPrefix}HeadOfficer`, formatList(headOfficerNames), {
        detail: 'Head officer',
        href,
      }),
    );
  }
  if (agentNames.length > 0)
    rows.push(createFactRow(`${keyPrefix}Agent`, formatList(agentNames), { detail: 'Managing agent' }));
  return rows;
}

function createLinkedLotRow(lot: LinkedLot): ReportRow {
  return createFactRow(`linkedLot${lot.bbl}`, lot.label, {
    detail: describeLinkedLot(lot),
    valueText: lot.openViolationCount > 0 ? `${formatCount(lot.openViolationCount)} open` : 'None open',
    href: lot.isListed ? getBuildingPath(lot.bbl, lot.bin) : null,
  });
}

/** `otherLots` are the portfolio's lots without the report's own. */
export function createPortfolioRows(
  landlord: Landlord,
  { totals }: Portfolio,
  otherLots: LinkedLot[],
): ReportRow[] {
  if (otherLots.length === 0) {
    const detail = 'An owner can hold other buildings under other names';
    return [createFactRow('linkedBuildings', 'No other buildings linked', { detail })];
  }
  const { violationsPerUnit, lotCount, openViolationCount } = totals;
  const violationText =
    openViolationCount > 0 ? formatQuantity(openViolationCount, 'open violation') : 'no open violations';
  const rateText = violationsPerUnit
    ? `, or ${formatRate(violationsPerUnit)} per home. ${compareWithCityRate(violationsPerUnit)}. Not ranked, because owners hold buildings of mixed sizes`
    : '';
  return [
    createFactRow('linkedBuildings', `Linked to ${formatQuantity(otherLots.length, 'other building')}`, {
      detail: `Including this one: ${violationText}${rateText}`,
    }),
    ...otherLots.slice(0, LISTED_LOT_COUNT).map(createLinkedLotRow),
    {
      kind: 'link',
      key: 'landlordLink',
      label: lotCount > 1 ? `See all ${formatCount(lotCount)} buildings` : 'See this landlord',
      href: getLandlordPath(landlord),
    },
  ];
}
