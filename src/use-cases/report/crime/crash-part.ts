import { fetchNearbyCrashCounts, type CrashCounts } from '../../../api/datasets/crashes';
import { NEARBY_RADIUS_TEXT, type Coordinates } from '../../../domain/coordinates';
import { formatCount, joinDetails } from '../../../domain/format';
import { createMetricRow, formatRecordCount } from '../../../domain/report/metric';
import { describeYear } from '../../../domain/reporting-period';
import { CRASH_PERIOD_RESOURCE } from '../../citywide/crash-period';
import { getAsOf, type ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import { describeCount } from '../count-metric';
import { createPointResource } from '../place-resources';
import type { SectionPart } from '../section-parts';
import { readSurroundingsRank, SURROUNDINGS_RANK_METHOD } from '../surroundings-rank';

export const CRASH_SUBJECT = { key: 'crashes', label: 'Traffic crashes nearby' };

function createNearbyCrashesResource(origin: Coordinates) {
  return createPointResource('nearby-crashes', origin, async ({ portal, load }) => {
    const period = await load(CRASH_PERIOD_RESOURCE);
    return { ...(await fetchNearbyCrashCounts(portal, origin, period)), period };
  });
}

function describeCasualties({ crashCount, injuredCount, killedCount }: CrashCounts): string | null {
  if (crashCount === 0) return null;
  if (injuredCount + killedCount === 0) return 'No one injured or killed';
  const formatPeople = (count: number) => (count === 0 ? 'no one' : formatCount(count));
  return `${formatCount(injuredCount)} injured, ${formatPeople(killedCount)} killed`;
}

export function buildCrashPart(
  context: BuildingContext,
  read: ReadResource,
  origin: Coordinates,
): SectionPart {
  const crashes = read(createNearbyCrashesResource(origin));
  if (crashes.status !== 'ready') return { status: crashes.status, ...CRASH_SUBJECT };

  const { crashCount } = crashes.data;
  const period = describeYear(crashes.data.period);
  const countText = describeCount(crashCount, 'traffic crash', 'traffic crashes');
  const row = createMetricRow({
    ...CRASH_SUBJECT,
    value: crashCount,
    valueText: formatRecordCount(crashCount),
    detail: joinDetails(describeCasualties(crashes.data), `Within ${NEARBY_RADIUS_TEXT}`, period),
    direction: 'higherWorse',
    isHazard: false,
    rank: readSurroundingsRank(context, read, { measure: 'crashes', value: crashCount }),
    standout: {
      topic: 'crashes',
      rule: 'count',
      headline: `${countText} reported within about 3 blocks in a year`,
      badgeText: formatCount(crashCount),
      canBeFavorable: true,
    },
    explanation: {
      period,
      method: `Crashes reported to the police within ${NEARBY_RADIUS_TEXT}. About one report in ten has no position and can’t be counted. ${SURROUNDINGS_RANK_METHOD}`,
      sources: ['crashes'],
    },
    link: null,
  });
  return { status: 'ready', asOf: getAsOf(crashes, 'crashes'), rows: [row] };
}
