export const VIOLATION_TOPIC_KEYS = [
  'heat',
  'pests',
  'bedbugs',
  'mold',
  'lead',
  'leaks',
  'plumbing',
  'fire',
  'utilities',
  'surfaces',
  'paperwork',
] as const;
export type ViolationTopic = (typeof VIOLATION_TOPIC_KEYS)[number];

/** Orders 1507 to 1509 also mention bedbugs, but they are missing paperwork and not findings. */
const BEDBUG_ORDERS = ['570', '870'];

function splitOrders(text: string): string[] {
  return text.split(' ');
}

/**
 * HPD's order numbers by topic, so that the portal can count and filter a topic. An order for a private dwelling
 * is usually 300 above the same order for a multiple dwelling. Bedbugs are also pests.
 */
export const VIOLATION_TOPICS: Record<ViolationTopic, { label: string; orderNumbers: string[] }> = {
  heat: {
    label: 'Heat and hot water',
    orderNumbers: splitOrders('577 664 665 666 669 670 877 964 965 966 969 970'),
  },
  pests: {
    label: 'Pests',
    orderNumbers: [...splitOrders('566 567 568 569 866 867 868 869'), ...BEDBUG_ORDERS],
  },
  bedbugs: { label: 'Bedbugs', orderNumbers: BEDBUG_ORDERS },
  mold: { label: 'Mold', orderNumbers: ['550'] },
  lead: {
    label: 'Lead paint',
    orderNumbers: splitOrders('555 610 611 612 614 616 617 618 619 620 621 622 623 624 625 626'),
  },
  leaks: { label: 'Leaks', orderNumbers: splitOrders('507 578 579 583 594 807 878 879 883 894') },
  plumbing: {
    label: 'Plumbing',
    orderNumbers: splitOrders('576 591 592 593 595 596 598 599 649 876 891 892 893 895 896 898 899 949'),
  },
  fire: {
    label: 'Fire and alarms',
    orderNumbers: splitOrders(
      '51 80 81 106 188 226 512 513 514 521 522 523 524 525 526 530 536 538 539 542 546 693 701 702 ' +
        '812 813 814 821 822 826 838 839 846 1001 1002 1502 1503',
    ),
  },
  utilities: { label: 'Gas and electricity', orderNumbers: splitOrders('688 689 742 988 989 1042') },
  surfaces: {
    label: 'Paint and plaster',
    orderNumbers: splitOrders('508 554 556 557 558 561 562 808 856 857 861 862'),
  },
  paperwork: {
    label: 'Signs and paperwork',
    orderNumbers: splitOrders(
      '484 485 500 573 671 700 703 708 709 722 728 772 778 780 1501 1506 1507 1508 1509 1520',
    ),
  },
};
