import { listEntriesByDay, listEntriesByType, type ListEntry } from './item-list';

let lastId = 0;

function createItem(title: string, date: string, violationClass: 'A' | 'C' | null = null) {
  const source = violationClass === null ? 'serviceRequests' : 'violations';
  const id = ++lastId;
  return {
    id,
    recordId: String(id),
    source,
    date,
    title,
    violationClass,
    detail: null,
    address: null,
    bbl: null,
  } as const;
}

function describeEntry(entry: ListEntry): string {
  return entry.kind === 'item' ? entry.item.title : `${entry.title} (${entry.itemCount})`;
}

const ITEMS = [
  createItem('Noise', '2027-01-11'),
  createItem('Peeling paint', '2027-01-11', 'A'),
  createItem('No heat', '2027-01-11', 'C'),
  createItem('Rats', '2027-01-10'),
  createItem('Rats', '2027-01-03'),
];

test('by day, the latest day and the most serious item come first', () => {
  expect(listEntriesByDay(ITEMS, '2027-01-11').map(describeEntry)).toEqual([
    ...['Today (3)', 'No heat', 'Peeling paint', 'Noise'],
    ...['Yesterday (1)', 'Rats'],
    ...['Jan 3 (1)', 'Rats'],
  ]);
});

test('by type, violations are counted by class and requests by frequency', () => {
  expect(listEntriesByType(ITEMS, null).map(describeEntry)).toEqual([
    ...['Violations (2)', 'Immediately hazardous (1)', 'Not hazardous (1)'],
    ...['Service requests (3)', 'Rats (2)', 'Noise (1)'],
  ]);
});
