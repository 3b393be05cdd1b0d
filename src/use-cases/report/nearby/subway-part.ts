import type { Coordinates } from '../../../domain/coordinates';
import { formatDistance } from '../../../domain/format';
import { createMetricRow, type Rank } from '../../../domain/report/metric';
import type { RankWording } from '../../../domain/report/ranking';
import type { ReportRow } from '../../../domain/report/report-model';
import { findNearestComplexes, type StationComplex } from '../../../domain/surroundings/subway';
import { STATIONS_RESOURCE } from '../../citywide/stations';
import type { ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import type { SectionPart } from '../section-parts';
import { readSurroundingsRank, SURROUNDINGS_RANK_METHOD } from '../surroundings-rank';

const SUBJECT = { key: 'subwayDistance', label: 'Distance to the subway' };
const NEAREST_COMPLEX_COUNT = 3;
const DISTANCE_WORDING: RankWording = { higher: 'Farther than', lowest: 'Among the closest of', zero: null };

/** Restates "Farther than 20%" as "Closer than 80%". */
function restateAsCloseness(rank: Rank): Rank {
  if (rank.status !== 'ranked' || rank.percentAtOrBelow >= 50) return rank;
  const fartherPercent = Math.min(100 - rank.percentAtOrBelow, 99);
  return { ...rank, sentence: `Closer than ${fartherPercent}% of ${rank.comparisonSet}` };
}

function createStationRow({ complexId, distanceMeters, ...station }: StationComplex): ReportRow {
  return {
    kind: 'station',
    key: `station:${complexId}`,
    distanceText: formatDistance(distanceMeters),
    ...station,
  };
}

export function buildSubwayPart(
  context: BuildingContext,
  read: ReadResource,
  origin: Coordinates,
): SectionPart {
  const stations = read(STATIONS_RESOURCE);
  if (stations.status !== 'ready')
    return { status: stations.status, key: SUBJECT.key, label: 'Subway stations' };
  const complexes = findNearestComplexes(stations.data, origin, NEAREST_COMPLEX_COUNT);
  const distanceRows = complexes.slice(0, 1).map(({ distanceMeters }) => {
    const value = Math.round(distanceMeters);
    const valueText = formatDistance(distanceMeters);
    return createMetricRow({
      ...SUBJECT,
      value,
      valueText,
      detail: 'In a straight line to the nearest station',
      direction: 'higherWorse',
      isHazard: false,
      rank: restateAsCloseness(
        readSurroundingsRank(context, read, { measure: 'subwayDistance', value, wording: DISTANCE_WORDING }),
      ),
      standout: {
        topic: 'subway',
        rule: 'rate',
        headline: `The nearest subway station is ${valueText} away`,
        badgeText: valueText,
        canBeFavorable: true,
      },
      explanation: {
        period: 'Current stations',
        method: `The straight-line distance to the middle of the nearest subway or Staten Island Railway station. The walk is usually longer. “Accessible” describes the station, not whether its elevators work today. ${SURROUNDINGS_RANK_METHOD}`,
        sources: ['subwayStations'],
      },
      link: null,
    });
  });
  return { status: 'ready', asOf: null, rows: [...distanceRows, ...complexes.map(createStationRow)] };
}
