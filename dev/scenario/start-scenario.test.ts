import AsyncStorage from '@react-native-async-storage/async-storage';

import { readDatabase } from '@/store/persistence/read-database';

import { createFakeStorage } from '../storage.fake';
import { createFakeSystemSearch } from '../system-search.fake';

import { startScenario } from './start-scenario';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

/** Applies `changes` during one launch, and returns the next launch. */
async function restartWith(changes) {
  const platform = {
    application: { subscribeToForeground: () => () => {} },
    clock: { getCurrentTime: () => new Date('2027-01-10T09:00:00Z') },
    files: {},
    printer: {},
    storage: createFakeStorage(),
    systemSearch: createFakeSystemSearch(),
  };
  await (await startScenario(platform)).controller.updateScenario(changes);
  return { ...(await startScenario(platform)), restart: () => startScenario(platform) };
}

test('keeps a purchase across a restart', async () => {
  const { services, restart } = await restartWith({ plan: 'free' });
  await services.billing.purchase();

  const { billing } = (await restart()).services;

  expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
});

test('loads sample data only once, so that later edits survive a restart', async () => {
  const { services, restart } = await restartWith({ sampleData: 'threeJobs' });
  await services.storage.multiSet([['edit', 'value']]);

  const { storage } = (await restart()).services;

  expect(await storage.getAllKeys()).toContain('edit');
});

test('corrupts exactly one job', async () => {
  const { services } = await restartWith({ sampleData: 'fiveJobs', storageFault: 'corruptRecord' });

  expect(
    (await readDatabase(services.storage, { logError: jest.fn() })).corruptEntries,
  ).toHaveLength(1);
});

test('stores a job that the app reads as a newer version', async () => {
  const { services } = await restartWith({
    sampleData: 'fiveJobs',
    storageFault: 'newerVersionRecord',
  });

  expect((await readDatabase(services.storage, { logError: jest.fn() })).hasNewerVersion).toBe(
    true,
  );
});

test('rejects a write as soon as the fault is selected', async () => {
  const { services, controller } = await restartWith({});

  await controller.updateScenario({ storageFault: 'writesFail' });

  await expect(services.storage.multiSet([['key', 'value']])).rejects.toThrow('writesFail');
});

test('reports a return to the foreground after a change, so that the app reads it', async () => {
  const { services, controller } = await restartWith({});
  const listener = jest.fn();
  services.application.subscribeToForeground(listener);

  await controller.updateScenario({ plan: 'expired' });

  expect(listener).toHaveBeenCalledWith(true);
});
