import { formatDate, type CalendarDate } from '../../../domain/calendar';
import { formatCount, formatQuantity, formatRate } from '../../../domain/format';
import { listCoverageGaps, type CoverageGap, type Lot } from '../../../domain/lot';
import { hasLapsed, type Ownership } from '../../../domain/owner/ownership';
import { CITY_VIOLATIONS_PER_UNIT, type LinkedLot, type Portfolio } from '../../../domain/owner/portfolio';
import { createFactRow } from '../../../domain/report/fact-row';
import type { Question, ReportRow } from '../../../domain/report/report-model';
import { formatName } from '../../../domain/text/text-case';
import { createPortfolioResource } from '../../landlord/portfolio-resource';
import { getAsOf, type ReadResource } from '../../resources/resource';
import type { SectionContent, SectionDefinition } from '../assemble-report';
import { readLot, type BuildingContext } from '../building-context';
import type { PartContent } from '../section-parts';
import { createOwnershipRows, createPortfolioRows } from './owner-rows';
import { createOwnershipResource } from './ownership-resource';

const MIN_QUESTION_RATIO = 2;
const MIN_QUESTION_VIOLATION_COUNT = 20;

const EXEMPTIONS: Partial<Record<CoverageGap, { label: string; detail: string }>> = {
  publicHousing: {
    label: 'Registration not required',
    detail: 'Public housing doesn’t register with the city’s housing department',
  },
  // The city's data does not say whether the owner lives in the house.
  smallHouse: {
    label: 'Not registered, and may not need to be',
    detail: 'A one- or two-family home must register only if neither the owner nor their family lives in it',
  },
  nonResidential: {
    label: 'Registration not required',
    detail: 'A building with no homes need not register',
  },
};

function createRegistrationQuestion(finding: string): Question {
  const text = 'Who is the legal owner, and is the building’s registration with the city up to date?';
  return { key: 'ownerRegistration', text, finding, priority: 55 };
}

function createTaxOwnerRows(lot: Lot | null): ReportRow[] {
  if (!lot?.ownerName) return [];
  const fields = { icon: 'owner', detail: 'Owner in the city’s tax records' } as const;
  return [createFactRow('taxOwnerName', formatName(lot.ownerName), fields)];
}

function buildUnregisteredContent(lot: Lot | null, today: CalendarDate): Required<PartContent> {
  const [exemption] = listCoverageGaps(lot, today).flatMap((gap) => EXEMPTIONS[gap] ?? []);
  const isRequired = exemption === undefined && Boolean(lot?.unitCount);
  const statusRow =
    exemption === undefined
      ? createFactRow('ownerUnregistered', 'No registration found', {
          icon: 'info',
          detail: 'Buildings with three or more homes must register with the city every year',
        })
      : createFactRow('ownerExempt', exemption.label, { icon: 'info', detail: exemption.detail });
  return {
    rows: [...createTaxOwnerRows(lot), statusRow],
    questions: isRequired
      ? [createRegistrationQuestion('The city lists no registration for this building.')]
      : [],
  };
}

function listRegistrationQuestions(ownership: Ownership, today: CalendarDate): Question[] {
  if (ownership.ownerNames.length === 0)
    return [createRegistrationQuestion('The registration names no owner.')];
  if (ownership.endsOn === null || !hasLapsed(ownership, today)) return [];
  return [
    createRegistrationQuestion(`The latest registration on file ended on ${formatDate(ownership.endsOn)}.`),
  ];
}

function listPortfolioQuestions({ totals }: Portfolio, otherLots: LinkedLot[]): Question[] {
  const ratio = (totals.violationsPerUnit ?? 0) / CITY_VIOLATIONS_PER_UNIT;
  const hasViolationsElsewhere = otherLots.some((lot) => lot.openViolationCount > 0);
  if (!hasViolationsElsewhere || ratio < MIN_QUESTION_RATIO) return [];
  if (totals.openViolationCount < MIN_QUESTION_VIOLATION_COUNT) return [];
  return [
    {
      key: 'ownerPortfolio',
      text: 'Who handles repairs here, and how long do they usually take?',
      finding: `The ${formatCount(totals.lotCount)} buildings linked to this owner have ${formatQuantity(totals.openViolationCount, 'open violation')}, ${formatRate(ratio)}× the city’s rate per home.`,
      priority: 50,
    },
  ];
}

function buildLinkedBuildingsContent(
  context: BuildingContext,
  ownership: Ownership,
  read: ReadResource,
): Required<PartContent> {
  const { landlord } = ownership;
  if (landlord === null) {
    const text = 'This registration has no name and business address that can link other buildings.';
    return { rows: [{ kind: 'note', key: 'linkedBuildings', text }], questions: [] };
  }
  const portfolio = read(createPortfolioResource(landlord));
  if (portfolio.status !== 'ready') {
    const { status } = portfolio;
    return {
      rows: [{ kind: 'unavailable', key: 'linkedBuildings', label: 'Other buildings', status }],
      questions: [],
    };
  }
  const ownBbls = new Set([context.bbl, ...ownership.bbls]);
  const otherLots = portfolio.data.lots.filter((lot) => !ownBbls.has(lot.bbl));
  return {
    rows: createPortfolioRows(landlord, portfolio.data, otherLots),
    questions: listPortfolioQuestions(portfolio.data, otherLots),
  };
}

function buildOwnershipContent(
  context: BuildingContext,
  ownership: Ownership,
  read: ReadResource,
): Required<PartContent> {
  const lot = ownership.ownerNames.length === 0 ? readLot(context, read) : null;
  const linkedBuildings = buildLinkedBuildingsContent(context, ownership, read);
  return {
    rows: [
      ...createOwnershipRows(ownership, 'owner', false),
      ...createTaxOwnerRows(lot?.status === 'ready' ? lot.data : null),
      ...linkedBuildings.rows,
    ],
    questions: [...listRegistrationQuestions(ownership, context.today), ...linkedBuildings.questions],
  };
}

function buildOwnerContent(context: BuildingContext, read: ReadResource): SectionContent {
  const state = read(createOwnershipResource(context.bbl, context.bin));
  if (state.status !== 'ready') return { status: state.status };
  const asOf = getAsOf(state, 'registrations');
  const { ownerships, isOfOtherBuildings } = state.data;
  const [firstOwnership] = ownerships;

  if (firstOwnership === undefined) {
    const lot = readLot(context, read);
    if (lot.status !== 'ready') return { status: lot.status };
    return { status: 'empty', asOf, ...buildUnregisteredContent(lot.data, context.today) };
  }
  if (ownerships.length === 1 && !isOfOtherBuildings)
    return { status: 'ok', asOf, ...buildOwnershipContent(context, firstOwnership, read) };

  const text = isOfOtherBuildings
    ? 'This building has no registration of its own. These are on file for the rest of its tax lot.'
    : 'The buildings on this tax lot are registered separately. Open an owner to see their other buildings.';
  const ownerRows = ownerships.flatMap((ownership, index) =>
    createOwnershipRows(ownership, `owner${index}`, true),
  );
  return { status: 'ok', asOf, rows: [{ kind: 'note', key: 'ownerScope', text }, ...ownerRows] };
}

export const OWNER_SECTION: SectionDefinition<BuildingContext> = {
  name: 'owner',
  buildContent: buildOwnerContent,
};
