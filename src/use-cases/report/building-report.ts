import { findSoleNeighborhood, findZipArea } from '../../domain/areas';
import { getBorough } from '../../domain/bbl';
import { formatQuantity } from '../../domain/format';
import { listOfficialLinks } from '../../domain/housing/official-links';
import { getZipPath } from '../../domain/links';
import { formatLotLabel, listCoverageNotes, type Lot } from '../../domain/lot';
import { formatSizeClass, getSizeClass } from '../../domain/size-class';
import type { ReadResource } from '../resources/resource';
import { assembleReport, type AssembledReport, type ReportHeader } from './assemble-report';
import { getPostalZip, readLot, type BuildingContext } from './building-context';
import { BUILDING_SECTIONS } from './building-sections';

export type ReportResult = ({ status: 'found' } & AssembledReport) | { status: 'notFound' };

function describeUnits({ unitCount, hasResidentialUse }: Lot): string {
  if (unitCount === null) return hasResidentialUse ? 'Number of homes unknown' : 'No homes listed';
  return `${formatQuantity(unitCount, 'home')} (size ${formatSizeClass(getSizeClass(unitCount))})`;
}

/** The header's `place` has the address and position that starring and record lists use. */
export function buildBuildingHeader(context: BuildingContext, read: ReadResource): ReportHeader {
  const { bbl, bin, searchedPlace, today } = context;
  const lotState = readLot(context, read);
  const lot = lotState.status === 'ready' ? lotState.data : null;
  const label = searchedPlace?.label ?? formatLotLabel(bbl, lot?.address ?? null);
  const zip = searchedPlace?.zip ?? getPostalZip(context, lot);
  const zipArea = zip === null ? null : findZipArea(zip);
  const coordinates = searchedPlace?.coordinates ?? lot?.coordinates ?? null;
  const boroughAndZip = [getBorough(bbl), zip].filter(Boolean).join(' ');

  return {
    place: { kind: 'building', bbl, bin, label, zip, coordinates },
    title: label,
    isTitleLoading: searchedPlace === null && lotState.status === 'loading',
    subtitle: [findSoleNeighborhood(zip), boroughAndZip].filter(Boolean).join(', '),
    headerFacts:
      lot === null ? [] : [describeUnits(lot), ...(lot.yearBuilt ? [`Built ${lot.yearBuilt}`] : [])],
    coverageNotes: lotState.status === 'ready' ? listCoverageNotes(lot, today) : [],
    relatedLinks: zipArea
      ? [{ label: `See the report for ZIP ${zipArea.zip}`, href: getZipPath(zipArea.zip) }]
      : [],
    officialLinks: listOfficialLinks(bbl, bin),
  };
}

export function buildBuildingReport(context: BuildingContext, read: ReadResource): ReportResult {
  const lot = readLot(context, read);
  // Nothing shows that such a lot exists, and a report of zeros would read as a clean record.
  if (lot.status === 'ready' && lot.data === null && context.searchedPlace === null)
    return { status: 'notFound' };
  return {
    status: 'found',
    ...assembleReport(buildBuildingHeader(context, read), BUILDING_SECTIONS, context, read),
  };
}
