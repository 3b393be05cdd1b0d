import { findZipArea } from '../../domain/geo/areas';
import { formatQuantity } from '../../domain/format';
import { listOfficialLinks } from '../../domain/housing/official-links';
import { getZipPath } from '../../domain/links';
import { formatLotLabel, listCoverageNotes, type Lot } from '../../domain/lot';
import { describePlace, type BuildingPlace } from '../../domain/place';
import { formatSizeClass, getSizeClass } from '../../domain/size-class';
import type { ReadResource } from '../resources/resource';
import { assembleReport, type AssembledReport, type ReportHeader } from './assemble-report';
import { getPostalZip, readIsLotMissing, readLot, type BuildingContext } from './building-context';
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
  const zipArea = findZipArea(zip);
  const coordinates = searchedPlace?.coordinates ?? lot?.coordinates ?? null;
  const neighborhood = searchedPlace?.neighborhood;
  const place: BuildingPlace = { kind: 'building', bbl, bin, label, zip, neighborhood, coordinates };

  return {
    place,
    title: label,
    isTitleLoading: searchedPlace === null && lotState.status === 'loading',
    subtitle: describePlace(place),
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
  if (readIsLotMissing(context, read)) return { status: 'notFound' };
  return {
    status: 'found',
    ...assembleReport(buildBuildingHeader(context, read), BUILDING_SECTIONS, context, read),
  };
}
