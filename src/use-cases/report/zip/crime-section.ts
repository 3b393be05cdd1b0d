import { findPrecinct, type ZipArea } from '../../../domain/geo/areas';
import { describeCrimePeriod, describeMissingComplaints } from '../../../domain/surroundings/crime';
import { formatCount, formatShare } from '../../../domain/format';
import { getMapPath } from '../../../domain/links';
import { describeResidents, LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import { createFactRow } from '../../../domain/report/fact-row';
import type { ReportRow } from '../../../domain/report/report-model';
import { describeYear } from '../../../domain/reporting-period';
import { selectPerResident } from '../../area-statistics/area-figures';
import { ZIP_CRIME_RESOURCE, type AreaCrime } from '../../area-statistics/area-resources';
import { ZIP_CRASHES_RESOURCE, type ZipCrashes } from '../../area-statistics/zip-resources';
import type { SectionDefinition } from '../assemble-report';
import { buildPart, combineParts } from '../section-parts';
import { createZipMetricRow, type ZipContext } from './zip-metric';

const CRIME_SUBJECT = { key: 'majorFelonies', label: 'Major felonies (estimate)' };
const CRASH_SUBJECT = { key: 'crashes', label: 'Traffic crashes' };
const MIN_LISTED_PRECINCT_SHARE = 0.1;

function createPrecinctRows(area: ZipArea): ReportRow[] {
  return area.precincts.flatMap(({ precinct, share }) => {
    const name = findPrecinct(precinct)?.name;
    if (name === undefined || share < MIN_LISTED_PRECINCT_SHARE) return [];
    return createFactRow(`precinct${precinct}`, name, {
      detail: `Covers ${formatShare(share)} of the homes in ${area.zip}`,
      href: getMapPath({ layer: 'crime', geography: 'precinct', area: String(precinct) }),
    });
  });
}

function createCrimeRows(context: ZipContext, { period, majorFelonyCounts }: AreaCrime): ReportRow[] {
  const { sources, describeMethod } = LAYER_DEFINITIONS.crime;
  const periodText = describeCrimePeriod(period);
  const metricRow = createZipMetricRow(context, {
    ...CRIME_SUBJECT,
    measure: MEASURES.perThousandResidents,
    getFigure: selectPerResident(majorFelonyCounts),
    describeFigure: () => periodText,
    isEstimate: true,
    layer: 'crime',
    standout: { topic: 'crime', subject: 'major felonies reported', canBeFavorable: true },
    explanation: { period: periodText, method: describeMethod('zip'), sources },
  });
  const missingText = describeMissingComplaints(period);
  const noteRows: ReportRow[] = missingText ? [{ kind: 'note', key: 'crimeNote', text: missingText }] : [];
  return [metricRow, ...noteRows, ...createPrecinctRows(context.area)];
}

function createCrashRows(context: ZipContext, crashes: ZipCrashes): ReportRow[] {
  const { zip } = context.area;
  const period = describeYear(crashes.period);
  const killedCount = crashes.killedCount[zip] ?? 0;
  const createExplanation = (method: string) => ({
    period,
    method: `${method} Highways count toward the ZIP codes that they cross. ${describeResidents('zip')}`,
    sources: ['crashes' as const],
  });
  return [
    createZipMetricRow(context, {
      ...CRASH_SUBJECT,
      measure: MEASURES.perThousandResidents,
      getFigure: selectPerResident(crashes.crashCount),
      describeFigure: () => period,
      standout: { topic: 'crashes', subject: 'traffic crashes', canBeFavorable: true },
      explanation: createExplanation('Crashes reported to the police.'),
    }),
    createZipMetricRow(context, {
      key: 'crashInjuries',
      label: 'People injured in crashes',
      measure: MEASURES.perThousandResidents,
      getFigure: selectPerResident(crashes.injuredCount),
      describeFigure: () => (killedCount > 0 ? `${formatCount(killedCount)} killed` : 'No one killed'),
      standout: { topic: 'crashes', subject: 'people injured in crashes', canBeFavorable: true },
      explanation: createExplanation(
        'Drivers, passengers, cyclists and pedestrians injured in reported crashes.',
      ),
    }),
  ];
}

export const ZIP_CRIME_SECTION: SectionDefinition<ZipContext> = {
  name: 'crime',
  buildContent: (context, read) =>
    combineParts(
      [
        buildPart(
          read(ZIP_CRIME_RESOURCE),
          { ...CRIME_SUBJECT, asOfSource: 'currentComplaints' },
          (crime) => ({ rows: createCrimeRows(context, crime) }),
        ),
        buildPart(read(ZIP_CRASHES_RESOURCE), { ...CRASH_SUBJECT, asOfSource: 'crashes' }, (crashes) => ({
          rows: createCrashRows(context, crashes),
        })),
      ],
      context.today,
    ),
};
