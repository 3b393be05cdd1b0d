import { NEARBY_RADIUS_TEXT, type Coordinates } from '../../../domain/coordinates';
import { formatCount, formatQuantity } from '../../../domain/format';
import { getRecordsPath } from '../../../domain/links';
import type { PermitKind } from '../../../domain/surroundings/permit';
import { createMetricRow, formatRecordCount } from '../../../domain/report/metric';
import type { ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import { buildPart, type SectionPart } from '../section-parts';
import { readSurroundingsRank, SURROUNDINGS_RANK_METHOD } from '../surroundings-rank';
import { createNearbyPermitsResource } from './nearby-resources';

const PERMIT_TEXT: Record<PermitKind, { label: string; permitName: string; caveat: string }> = {
  sheds: {
    label: 'Sidewalk sheds',
    permitName: 'a sidewalk shed permit',
    caveat: 'A permit doesn’t prove that the shed is standing.',
  },
  construction: {
    label: 'Construction',
    permitName: 'an active construction permit',
    caveat: 'It covers general, structural, foundation and demolition work, some of it indoors.',
  },
};

function createPermitRow(
  context: BuildingContext,
  read: ReadResource,
  kind: PermitKind,
  buildingCount: number,
) {
  const { label, permitName, caveat } = PERMIT_TEXT[kind];
  const buildingsText = buildingCount === 0 ? 'No building' : formatQuantity(buildingCount, 'building');
  return createMetricRow({
    key: kind,
    label,
    value: buildingCount,
    valueText: formatRecordCount(buildingCount),
    detail: `Buildings with a permit within ${NEARBY_RADIUS_TEXT}`,
    direction: 'higherWorse',
    isHazard: false,
    rank: readSurroundingsRank(context, read, { measure: kind, value: buildingCount }),
    standout: {
      topic: 'construction',
      rule: 'count',
      headline: `${buildingsText} nearby ${buildingCount > 1 ? 'have' : 'has'} ${permitName}`,
      badgeText: formatCount(buildingCount),
      canBeFavorable: true,
    },
    explanation: {
      period: 'Permits that have not expired',
      method: `Each building within ${NEARBY_RADIUS_TEXT} that has ${permitName} counts once. ${caveat} ${SURROUNDINGS_RANK_METHOD}`,
      sources: ['permits'],
    },
    link: buildingCount === 0 ? null : { label: `See ${buildingsText}`, href: getRecordsPath(context, kind) },
  });
}

export function buildPermitPart(
  context: BuildingContext,
  read: ReadResource,
  origin: Coordinates,
): SectionPart {
  const subject = { key: 'permits', label: 'Sheds and construction', asOfSource: 'permits' } as const;
  return buildPart(read(createNearbyPermitsResource(origin)), subject, ({ sheds, construction }) => ({
    rows: [
      createPermitRow(context, read, 'sheds', sheds.length),
      createPermitRow(context, read, 'construction', construction.length),
    ],
  }));
}
