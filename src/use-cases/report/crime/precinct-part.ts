import { findPrecinct } from '../../../domain/geo/areas';
import {
  computePrecinctRate,
  describeCrimePeriod,
  describeMissingComplaints,
  describeVisitorEffect,
  MAJOR_FELONIES,
  type CrimeCounts,
} from '../../../domain/surroundings/crime';
import { formatCount, formatOrdinal, formatQuantity, formatRate, joinDetails } from '../../../domain/format';
import { createFactRow } from '../../../domain/report/fact-row';
import {
  createMetricRow,
  describeRank,
  formatRecordCount,
  type Metric,
  type Rank,
} from '../../../domain/report/metric';
import { computeRanking, sortAscending } from '../../../domain/report/ranking';
import type { ReportRow, RowVisual } from '../../../domain/report/report-model';
import { PRECINCT_CRIME_RESOURCE, type CityCrime, type PrecinctCrime } from '../../citywide/precinct-crime';
import { getAsOf, type ReadResource } from '../../resources/resource';
import { readLot, type BuildingContext } from '../building-context';
import { createNotePart, type SectionPart } from '../section-parts';

const SUBJECT = { key: 'majorFelonies', label: 'Crime in the precinct' };

function getPrecinctName(precinct: number): string {
  return findPrecinct(precinct)?.name ?? `${formatOrdinal(precinct)} Precinct`;
}

function rankPrecinct(
  crime: PrecinctCrime,
  city: CityCrime,
  countName: 'majorFelonyCount' | 'complaintCount',
): Rank {
  const computeRate = (counts: PrecinctCrime) => computePrecinctRate(counts.precinct, counts[countName]);
  const rate = computeRate(crime);
  if (rate === null) {
    return { status: 'withheld', reason: 'Not ranked: the census counts too few residents here for a rate' };
  }
  return computeRanking({
    value: rate,
    sortedValues: sortAscending(city.precincts.flatMap((counts) => computeRate(counts) ?? [])),
    comparisonSet: 'NYC precincts',
  });
}

function createMajorFelonyMetric(crime: PrecinctCrime, city: CityCrime): Metric {
  const { precinct, majorFelonyCount, majorFelonyRate: rate } = crime;
  const name = getPrecinctName(precinct);
  const period = describeCrimePeriod(city.period);
  const visitorClause = describeVisitorEffect(precinct) === null ? '' : ', which has many visitors';
  return {
    key: SUBJECT.key,
    label: 'Major felonies in the precinct',
    value: majorFelonyCount,
    valueText: formatRecordCount(majorFelonyCount),
    detail: joinDetails(name, rate !== null && `${formatRate(rate)} per 1,000 residents`, period),
    direction: 'higherWorse',
    isHazard: false,
    rank: rankPrecinct(crime, city, 'majorFelonyCount'),
    standout:
      rate === null
        ? null
        : {
            topic: 'crime',
            rule: 'rate',
            headline: `${formatRate(rate)} major felonies per 1,000 residents in the ${name}${visitorClause}`,
            badgeText: formatRate(rate),
            canBeFavorable: true,
          },
    explanation: {
      period,
      method:
        'Complaints of the seven major felonies reported to the police in the whole precinct, which is much larger than a block. Precincts are ranked per 1,000 residents. The police publish once a quarter, so the period ends at their newest record.',
      sources: ['currentComplaints', 'historicComplaints'],
    },
    link: null,
  };
}

function createMajorFelonyBreakdown({ majorFelonyCounts }: CrimeCounts): RowVisual {
  const counts = MAJOR_FELONIES.map(({ label }, index) => ({ label, count: majorFelonyCounts[index] ?? 0 }));
  return { kind: 'breakdown', counts: counts.sort((first, second) => second.count - first.count) };
}

function createAllComplaintsRow(crime: PrecinctCrime, city: CityCrime): ReportRow {
  const { complaintCount, countByLevel } = crime;
  return createFactRow('allComplaints', 'All reported crime', {
    detail: joinDetails(
      formatQuantity(countByLevel.felony, 'felony', 'felonies'),
      formatQuantity(countByLevel.misdemeanor, 'misdemeanor'),
      formatQuantity(countByLevel.violation, 'lesser offense'),
      describeRank(rankPrecinct(crime, city, 'complaintCount')),
    ),
    valueText: formatCount(complaintCount),
  });
}

export function buildPrecinctPart(context: BuildingContext, read: ReadResource): SectionPart {
  // Both load at once: the citywide counts do not depend on the lot.
  const lot = readLot(context, read);
  const city = read(PRECINCT_CRIME_RESOURCE);
  if (lot.status !== 'ready') return { status: lot.status, ...SUBJECT };
  const precinct = lot.data?.precinct ?? null;
  if (precinct === null) {
    return createNotePart(
      SUBJECT.key,
      'The city lists no police precinct for this lot, so crime isn’t shown.',
    );
  }
  if (city.status !== 'ready') return { status: city.status, ...SUBJECT };

  const crime = city.data.precincts.find((candidate) => candidate.precinct === precinct);
  if (crime === undefined) {
    return createNotePart(
      SUBJECT.key,
      `The police have published no figures for the ${getPrecinctName(precinct)}.`,
    );
  }
  const noteText = [describeMissingComplaints(city.data.period), describeVisitorEffect(precinct)]
    .filter(Boolean)
    .join(' ');
  const rows = [
    createMetricRow(createMajorFelonyMetric(crime, city.data), createMajorFelonyBreakdown(crime)),
    createAllComplaintsRow(crime, city.data),
  ];
  if (noteText) rows.push({ kind: 'note', key: 'crimeNote', text: noteText });
  return { status: 'ready', asOf: getAsOf(city, 'currentComplaints'), rows };
}
