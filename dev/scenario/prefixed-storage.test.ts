import { createFakeStorage } from '../storage.fake';

import { createPrefixedStorage } from './prefixed-storage';

function createStorages() {
  const deviceStorage = createFakeStorage([
    ['job', 'production'],
    ['dev:job', 'sample'],
  ]);
  return { deviceStorage, storage: createPrefixedStorage(deviceStorage, 'dev:') };
}

test('reads only the keys under the prefix', async () => {
  const { storage } = createStorages();

  expect(await storage.multiGet([...(await storage.getAllKeys())])).toEqual([['job', 'sample']]);
});

test('leaves a production value unchanged by a write to the same key', async () => {
  const { deviceStorage, storage } = createStorages();

  await storage.multiSet([['job', 'edited']]);

  expect(deviceStorage.values.get('job')).toBe('production');
});

test('leaves a production value in place when all keys are removed', async () => {
  const { deviceStorage, storage } = createStorages();

  await storage.multiRemove([...(await storage.getAllKeys())]);

  expect([...deviceStorage.values]).toEqual([['job', 'production']]);
});
