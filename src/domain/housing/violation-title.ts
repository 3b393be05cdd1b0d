import { formatSentenceCase } from '../text/text-case';
import { VIOLATION_TOPICS } from './violation-topics';
import type { Violation } from './violations';

type ViolationText = Pick<Violation, 'orderNumber' | 'description'>;

/** A title, then the order numbers that state that condition. */
const ORDER_TITLES: [title: string, orderNumbers: string][] = [
  ['Not enough heat', '664 665 666 964 965 966'],
  ['No hot water', '669 670 969 970'],
  ['Not enough hot water', '577 877'],
  ['Not enough cold water', '576 876'],
  ['No access to the boiler room', '672'],
  ['No cooking gas', '742 1042'],
  ['No electricity to fixtures', '688 988'],
  ['Faulty electrical wiring', '689 989'],
  ['Roaches', '568 868'],
  ['Mice', '569 869'],
  ['Rats or mice', '567 867'],
  ['Insects or other vermin', '566 866'],
  ['Bedbugs', VIOLATION_TOPICS.bedbugs.orderNumbers.join(' ')],
  ['Mold', '550'],
  ['Peeling lead paint', '555 617'],
  ['Peeling paint, presumed to contain lead', '616'],
  ['Peeling paint that may contain lead', '624'],
  ['Lead paint violation', '610 611 612 614'],
  ['Lead paint checks or records missing', '618 619 620 621 622 623 625 626'],
  ['Leaking roof', '507 807'],
  ['Water leak', '583 883'],
  ['Leaking faucet', '579 879'],
  ['Leaking pipe', '578 594 878 894'],
  ['Broken plumbing connection', '598 599 898 899'],
  ['Blocked drain', '649 949'],
  ['Broken toilet', '591 592 593 595 891 892 893 895'],
  ['Broken sink, tub or toilet', '596 896'],
  ['Damaged plaster', '508 808'],
  ['Needs painting', '556 557 558 562 856 857 862'],
  ['Metal needs painting', '554 561 861'],
  ['Structural defect', '503 803'],
  ['Broken paving', '658 958'],
  ['Smoke detector missing or broken', '701 702 1001 1002'],
  ['Carbon monoxide detector missing or broken', '1502 1503'],
  ['Door doesn’t close by itself', '530 536 693 697'],
  ['Door or window doesn’t fit', '529 829'],
  ['Defective fire escape', '106 512 513 514 812 813 814'],
  ['Bars or gate blocking a window', '521 522 821 822'],
  ['Fire exit blocked', '524 539 839'],
  ['Objects blocking the way out', '538 838'],
  ['Illegal lock', '526 546 826 846'],
  ['Apartment door lock or chain missing', '692 992'],
  ['Peephole missing', '690 990'],
  ['Window guards missing or broken', '790 791'],
  ['Not enough lighting', '682 683 684 686 687 982'],
  ['Garbage buildup', '551 552 851 852'],
  ['Not enough garbage cans', '571 871'],
  ['Needs cleaning', '553 853'],
  ['No janitor', '721'],
  ['Alteration without a permit', '491 495 1492 1493'],
  ['Room not legal to live in', '726 751 753 761 762 1051 1061 1062'],
  ['Illegal cooking space', '741 1041'],
  ['Inspection log not posted', '484 485'],
  ['Housing guide notice not posted', '500'],
  ['Boiler room key notice not posted', '671'],
  ['Smoke detector notice not posted', '700 1000'],
  ['Carbon monoxide notice not posted', '1501'],
  ['Gas leak notice not posted', '1506'],
  ['Superintendent’s contact not posted', '722'],
  ['Registration number not posted', '778'],
  ['Required sign not posted', '573 708 709 728 1009 1520'],
  ['Yearly bedbug report not filed', '1507'],
  ['Bedbug notice not posted', '1508 1509'],
  ['Building not registered', '772 780 1072'],
  ['Vacate order', '765 767 1067'],
  ['Placed in the Alternative Enforcement Program', '729'],
];

const TITLE_BY_ORDER = new Map(
  ORDER_TITLES.flatMap(([title, orderNumbers]) =>
    orderNumbers.split(' ').map((orderNumber) => [orderNumber, title]),
  ),
);

/** General orders, such as "repair" and "replace", name their object in the text. The first match wins. */
const OBJECT_NAMES: [pattern: RegExp, name: string][] = [
  // A part comes before its whole, so that a missing handle does not read as a missing door.
  [/ESCUTCHEON/, 'pipe collar'],
  [/\bCOVER\b/, 'cover plate'],
  [/GLASS|\bPANE\b|\bLITES?\b/, 'glass'],
  [/GASKET/, 'door seal'],
  [/KNOB|HAND?LE\b/, 'knob or handle'],
  [/\bHINGES?$/, 'hinge'],
  [/PEEP ?HOLE/, 'peephole'],
  [/SADDLE/, 'threshold'],
  [/SHOWER ?HEAD/, 'shower head'],
  [/VALVE/, 'valve'],
  [/ENAMEL|GLAZ(E|ING)/, 'tub or sink enamel'],
  [/FIRE ESCAPE|DROP ?LADDER/, 'fire escape'],
  [/FIRE ?RETARD/, 'fireproofing'],
  [/INTERCOM|BELL|BUZZER/, 'intercom or bell'],
  [/MAIL ?BOX/, 'mailbox'],
  [/CABINET|COUNTER ?TOP|VANITY|DRAWER/, 'cabinet or counter'],
  [/SKYLIGHT/, 'skylight'],
  [/WINDOW|SASH|BALANCE/, 'window'],
  [/\bLOCK|LATCH|STRIKE/, 'lock or latch'],
  [/STOVE|\bRANGE|OVEN|BURNER/, 'stove'],
  [/REFRIGERATOR/, 'refrigerator'],
  [/\bDOOR/, 'door'],
  [/\bLIGHT/, 'light fixture'],
  [/OUTLET|SWITCH|ELECTRIC|\bWIR(E|ING)/, 'outlet, switch or wiring'],
  [/RADIATOR|(HEAT|STEAM) RISER/, 'radiator or heating pipe'],
  [/CAULK|GROUT/, 'caulking or grout'],
  [/CERAMIC|(WALL|VINYL) TILE/, 'tile'],
  [/HAND ?RAIL|BALUST|RAILING/, 'railing'],
  [/STAIR|TREAD|\bSTEPS?\b/, 'step'],
  [/FLOOR/, 'flooring'],
  [/SINK|BASIN|\bTUB|BATHTUB|SHOWER|FAUCET|TOILET|WATER CLOSET/, 'sink, tub or toilet'],
  [/\bVENT|EXHAUST/, 'vent'],
  [/BASEBOARD|MOU?LDING/, 'baseboard or molding'],
  [/BRICK|MASONRY|MORTAR|CONCRETE/, 'masonry'],
];

const DEFECT_NAMES: [pattern: RegExp, name: string][] = [
  [/BROKEN|DEFECTIVE|INOPERATIVE/, 'Broken'],
  [/LOOSE/, 'Loose'],
  [/MISSING/, 'Missing'],
];

/** The order's first verb, which follows its legal citations. */
const INSTRUCTION_PATTERN =
  /\b(PROPERLY|REPAIR|REPLACE|PROVIDE|REMOVE|ABATE|POST|PAINT|INSTALL|DISCONTINUE|FILE|CORRECT|ARRANGE|MAKE|MAINTAIN|CLEANSE|CERTIFY)\b/;
const LOCATION_PATTERN = / (IN THE|LOCATED AT|AT PUBLIC HALL) .*$/;
const NUISANCE_PATTERN = /^ABATE THE NUISANCE CONSISTING OF /;
const MAX_TITLE_LENGTH = 90;

/** Returns the order without its legal citations and its location. */
function extractInstruction(description: string): string {
  const text = description.toUpperCase().replaceAll('*', ' ');
  return text.slice(Math.max(0, text.search(INSTRUCTION_PATTERN))).replace(LOCATION_PATTERN, '');
}

/** Returns null when neither the order number nor a general rule identifies the condition. */
export function findSpecificTitle({ orderNumber, description }: ViolationText): string | null {
  const orderTitle = TITLE_BY_ORDER.get(orderNumber ?? '');
  if (orderTitle !== undefined) return orderTitle;
  const instruction = extractInstruction(description ?? '');
  // What follows "AT" is usually where the object is: "outlet at window wall".
  const [subject = ''] = instruction.split(' AT ');
  const findName = (names: [RegExp, string][], text: string) =>
    names.find(([pattern]) => pattern.test(text))?.[1];
  const defectName = findName(DEFECT_NAMES, instruction);
  const objectName = findName(OBJECT_NAMES, subject);
  return defectName && objectName ? `${defectName} ${objectName}` : null;
}

/** Returns a plain-language title, or else the start of the city's text in sentence case. */
export function getViolationTitle(violation: ViolationText): string {
  const specificTitle = findSpecificTitle(violation);
  if (specificTitle !== null) return specificTitle;
  const text = formatSentenceCase(
    extractInstruction(violation.description ?? '').replace(NUISANCE_PATTERN, ''),
  );
  if (text.length <= MAX_TITLE_LENGTH) return text || 'Housing code violation';
  return `${text.slice(0, MAX_TITLE_LENGTH).replace(/\W+\w*$/, '')}…`;
}
