import { findAddress } from '../address/parse-address';
import { BOROUGHS, joinBbl, parseBbl } from '../bbl';
import { type Link, isOnDomain } from './link';
import { type SharedLocation, createBblLocation, selectLocation } from './shared-location';

type LotPart = string | null | undefined;

function parseLotParts(boroughCode: LotPart, block: LotPart, lot: LotPart): SharedLocation | null {
  if (!boroughCode || !block || !lot) return null;
  return createBblLocation(
    joinBbl({ boroughCode: Number(boroughCode), block: Number(block), lot: Number(lot) }),
  );
}

/** Reads the `boroId=1&block=1928&lot=48` of HPD Online and the similar parameters of other city sites. */
function parseLotParameters({ parameters }: Link): SharedLocation | null {
  const boroughCode = parameters.get('boroId') ?? parameters.get('boro') ?? parameters.get('borough');
  return (
    parseLotParts(boroughCode, parameters.get('block'), parameters.get('lot')) ??
    createBblLocation(parseBbl(parameters.get('bbl')))
  );
}

/** Reads "/bbl/<bbl>", "/parcel/<bbl>" and "/lot/<borough>/<block>/<lot>". */
function parseLotPath({ path }: Link): SharedLocation | null {
  const [, boroughCode, block, lot] = /\/(?:lot|bbl)\/(\d)\/(\d{1,5})\/(\d{1,4})(?:\/|$)/.exec(path) ?? [];
  return (
    parseLotParts(boroughCode, block, lot) ??
    createBblLocation(parseBbl(/\/(?:bbl|parcel)\/(\d{10})(?:\/|$)/.exec(path)?.[1]))
  );
}

/** Reads the `boro=3&houseno=12&street=ELM+STREET` of the Department of Buildings. */
function parseAddressParameters({ parameters }: Link): SharedLocation | null {
  const houseNumber = parameters.get('houseno');
  const borough = BOROUGHS[Number(parameters.get('boro')) - 1] ?? '';
  return houseNumber ? findAddress(`${houseNumber} ${parameters.get('street') ?? ''}, ${borough}`) : null;
}

function parseWhoOwnsWhatAddress({ segments }: Link): SharedLocation | null {
  const addressIndex = segments.indexOf('address');
  const [borough, houseNumber, street] = segments.slice(addressIndex + 1);
  return addressIndex >= 0 && street ? findAddress(`${houseNumber} ${street}, ${borough}`) : null;
}

/** Parses links to sites that publish property records. Returns null for any other site. */
export function parsePropertyRecordLink(link: Link): SharedLocation | null {
  if (isOnDomain(link, 'justfix.org') || isOnDomain(link, 'justfix.nyc')) {
    return selectLocation([parseLotPath(link), parseWhoOwnsWhatAddress(link)]);
  }
  if (isOnDomain(link, 'nyc.gov') || isOnDomain(link, 'planninglabs.nyc')) {
    // This id is HPD's own building id, not a BBL.
    const hasBuildingId = /^\/hpdonline\/building\/\d+(\/|$)/.test(link.path);
    return selectLocation([
      parseLotPath(link),
      parseLotParameters(link),
      parseAddressParameters(link),
      hasBuildingId ? { kind: 'needsPage' } : null,
    ]);
  }
  if (isOnDomain(link, 'openigloo.com')) {
    return createBblLocation(parseBbl(/\/\d{7,10}-(\d{10})(?:\/|$)/.exec(link.path)?.[1]));
  }
  return null;
}
