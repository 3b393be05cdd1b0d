import { mapInSlices } from './collections';

afterEach(() => jest.restoreAllMocks());

/** Maps three items that each take `itemDurationMs`, and logs them beside a timer that was already due. */
async function logItemsAndTimer(itemDurationMs) {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const log = [];
  const timerFired = new Promise((resolve) => setTimeout(() => resolve(log.push('timer')), 0));
  await mapInSlices(['a', 'b', 'c'], (item) => {
    now += itemDurationMs;
    log.push(item);
  });
  await timerFired;
  return log;
}

test('slow items let other tasks run between them', async () => {
  expect(await logItemsAndTimer(20)).toEqual(['a', 'timer', 'b', 'c']);
});

test('fast items are mapped in one task', async () => {
  expect(await logItemsAndTimer(1)).toEqual(['a', 'b', 'c', 'timer']);
});
