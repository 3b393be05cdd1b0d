import type { ZipArea } from '../../../domain/geo/areas';
import { formatDate } from '../../../domain/calendar';
import type { DataSourceKey } from '../../../domain/data-sources';
import { LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import { VIOLATION_BASELINES } from '../../../domain/housing/violation-baselines';
import type { AreaCounts } from '../../area-statistics/area-counts';
import { getViolationTotals, selectPerZipHome, selectViolations } from '../../area-statistics/area-figures';
import { ZIP_TOTALS } from '../../baselines/zip-totals';
import type { ReadResource, Resource } from '../../resources/resource';
import type { SectionDefinition } from '../assemble-report';
import { buildPart, combineParts, createReadyPart, type SectionPart } from '../section-parts';
import { createZipMetricRow, type ZipContext } from './zip-metric';

const MAX_HOUSE_UNIT_COUNT = 2;

/** Few houses are inspected or taken to housing court, so low figures in such an area prove little. */
export function isMostlyHouses({ zip }: ZipArea): boolean {
  const { unitCount, lotCount } = getViolationTotals('zip', zip);
  return unitCount <= lotCount * MAX_HOUSE_UNIT_COUNT;
}

interface RecordKind {
  key: string;
  label: string;
  subject: string;
  resource: Resource<AreaCounts>;
  source: DataSourceKey;
  period: string;
  method: string;
}

const BEDBUG_FINDINGS: RecordKind = {
  key: 'bedbugFindings',
  label: 'Bedbug findings',
  subject: 'bedbug findings in 5 years',
  resource: ZIP_TOTALS.bedbugFindings,
  source: 'violations',
  period: 'Past 5 years',
  method: 'Violations in which a city inspector confirmed bedbugs.',
};

const COURT_RECORD_KINDS: RecordKind[] = [
  {
    key: 'courtCases',
    label: 'Housing court cases',
    subject: 'housing court cases in 5 years',
    resource: ZIP_TOTALS.courtCases,
    source: 'litigations',
    period: 'Past 5 years',
    method: 'Cases that the city or tenants brought against owners, mostly over repairs, heat or harassment.',
  },
  {
    key: 'harassmentFindings',
    label: 'Harassment findings',
    subject: 'harassment findings',
    resource: ZIP_TOTALS.harassmentFindings,
    source: 'litigations',
    period: 'All years',
    method: 'Cases in which a court found that an owner harassed tenants. Allegations aren’t counted.',
  },
  {
    key: 'evictions',
    label: 'Evictions',
    subject: 'evictions in 5 years',
    resource: ZIP_TOTALS.evictions,
    source: 'evictions',
    period: 'Past 5 years',
    method: 'Residential evictions that a city marshal carried out.',
  },
];

function buildRecordPart(context: ZipContext, read: ReadResource, kind: RecordKind): SectionPart {
  const { key, label, subject, source, period } = kind;
  const records = read(kind.resource);
  const homes = read(ZIP_TOTALS.homes);
  if (homes.status !== 'ready') return { status: homes.status, key, label };
  return buildPart(records, { key, label, asOfSource: source }, (totals) => ({
    rows: [
      createZipMetricRow(context, {
        key,
        label,
        measure: MEASURES.perThousandHomes,
        getFigure: selectPerZipHome(totals, homes.data),
        describeFigure: () => period,
        standout: { topic: key, subject, canBeFavorable: !isMostlyHouses(context.area) },
        explanation: {
          period,
          method: `${kind.method} ZIP codes are ranked per 1,000 homes.`,
          sources: [source, 'pluto'],
        },
      }),
    ],
  }));
}

function buildViolationPart(context: ZipContext): SectionPart {
  const { asOf } = VIOLATION_BASELINES;
  const standout = { topic: 'violations', canBeFavorable: !isMostlyHouses(context.area) };
  const explanation = {
    period: `Open on ${formatDate(asOf)}`,
    sources: LAYER_DEFINITIONS.violations.sources,
  };
  const rows = [
    createZipMetricRow(context, {
      key: 'openViolations',
      label: 'Open violations',
      measure: MEASURES.perHome,
      getFigure: selectViolations('zip', 'openViolations'),
      layer: 'violations',
      standout: { ...standout, subject: 'open violations' },
      explanation: { ...explanation, method: LAYER_DEFINITIONS.violations.describeMethod('zip') },
    }),
    createZipMetricRow(context, {
      key: 'openClassCViolations',
      label: 'Immediately hazardous',
      measure: MEASURES.perHome,
      getFigure: selectViolations('zip', 'openClassCViolations'),
      isHazard: true,
      standout: { ...standout, subject: 'open class C violations' },
      explanation: {
        ...explanation,
        method:
          'Open class C violations, the most hazardous kind, such as no heat, lead paint or rodents. ZIP codes are ranked per home.',
      },
    }),
  ];
  return createReadyPart({ rows }, asOf);
}

export const ZIP_HOUSING_SECTION: SectionDefinition<ZipContext> = {
  name: 'housing',
  buildContent: (context, read) => ({
    ...combineParts(
      [buildViolationPart(context), buildRecordPart(context, read, BEDBUG_FINDINGS)],
      context.today,
    ),
    bundledSources: [{ source: 'violations', asOf: VIOLATION_BASELINES.asOf }],
  }),
};

export const ZIP_COURT_SECTION: SectionDefinition<ZipContext> = {
  name: 'court',
  buildContent: (context, read) =>
    combineParts(
      COURT_RECORD_KINDS.map((kind) => buildRecordPart(context, read, kind)),
      context.today,
    ),
};
