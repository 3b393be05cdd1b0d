import { setImmediate } from 'node:timers/promises';

const createEntry = (title) => ({ url: `cityaddress://zip/${title}`, title, subtitle: 'Brooklyn' });

function loadAdapter(nativeModule) {
  jest.resetModules();
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => nativeModule }));
  return jest.requireActual('../../src/adapters/device-module');
}

test('overlapping replacements leave only the last entries in the index', async () => {
  let indexedEntries = [];
  const { replaceSearchIndex } = loadAdapter({
    async replaceSearchIndex(entries) {
      indexedEntries = [];
      await setImmediate();
      indexedEntries.push(...entries);
    },
  });

  await Promise.all([replaceSearchIndex([createEntry('11215')]), replaceSearchIndex([createEntry('11226')])]);

  expect(indexedEntries).toEqual([createEntry('11226')]);
});

test('without the native module, both functions do nothing', async () => {
  const { replaceSearchIndex, excludeFromBackup } = loadAdapter(null);

  await expect(replaceSearchIndex([createEntry('11215')])).resolves.toBeUndefined();
  expect(() => excludeFromBackup('/data/database')).not.toThrow();
});
