import { updatePrefs } from '@/store/prefs/prefs-thunks';

import { createRandom } from '../../dev/sample-data/random';
import { createTestServices } from '../support/create-test-services';
import { launchStore } from '../support/create-test-store';

import { launchCheckedApp } from './support/checked-app';
import { copyDisk, createDisk, FAULT_KINDS, openDeviceStorage } from './support/device-storage';
import { findUnexpectedKeys } from './support/storage-invariants';
import { generateOperation, OPERATION_GENERATORS } from './support/user-operations';

const SEEDS = [1, 2, 3];
const ROUND_COUNT = 2;
const PRO_ENTRY = [
  'quotewright/entitlement',
  '{"schemaVersion":1,"record":{"isPro":true,"expiresAt":null,"lastCheckedAt":null}}',
];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T09:00:00Z') }));

function shuffleItems(items, random) {
  const remainingItems = [...items];
  return items.map(
    () => remainingItems.splice(random.getInteger(0, remainingItems.length - 1), 1)[0],
  );
}

/**
 * Runs each kind of operation `ROUND_COUNT` times in random order, from a fresh install and with
 * no fault. Resolves to the operations, each with the disk before it.
 */
async function runScenario(seed, violations = []) {
  const random = createRandom(seed);
  const disk = createDisk([PRO_ENTRY]);
  const jobIdsByRef = new Map();
  const app = await launchCheckedApp(disk, { jobIdsByRef, violations });
  const generators = Array.from({ length: ROUND_COUNT }).flatMap(() =>
    shuffleItems(OPERATION_GENERATORS, random),
  );

  const operations = [];
  for (const [index, generator] of generators.entries()) {
    const database = app.getDatabase();
    const operation = generateOperation(database, random, `operation-${index}`, generator);
    const initialState = { disk: copyDisk(disk), jobIdsByRef: new Map(jobIdsByRef) };
    const initialStepCount = app.storage.stepCount;
    await app.runCommands(operation.commands);
    operations.push({
      ...operation,
      ...initialState,
      stepCount: app.storage.stepCount - initialStepCount,
      writtenKeys: app.storage.writtenKeys,
      changedKeys: findUnexpectedKeys(app.getDatabase(), [database]),
    });
  }
  return operations;
}

/** Injects `fault`, then retries or moves on as a user would, restarts, and saves a new job. */
async function runWithFault(operation, fault, { isRetried, random }) {
  const disk = copyDisk(operation.disk);
  const history = { jobIdsByRef: new Map(operation.jobIdsByRef), violations: [] };
  const app = await launchCheckedApp(disk, history);
  const failedCommands = await app.runCommands(operation.commands, fault);

  if (failedCommands !== null) {
    const generator = random.pickItem(OPERATION_GENERATORS);
    const nextOperation = generateOperation(app.getDatabase(), random, 'next', generator);
    await app.runCommands(
      isRetried && failedCommands.length > 0 ? failedCommands : nextOperation.commands,
    );
  }
  const restartedApp = await launchCheckedApp(disk, history);
  const lastOperation = generateOperation(restartedApp.getDatabase(), random, 'last');
  await restartedApp.runCommands(lastOperation.commands);
  return history.violations.map(
    (violation) => `${operation.name}, ${fault.kind} at step ${fault.stepIndex}: ${violation}`,
  );
}

test.each(SEEDS)('operations without a fault keep every invariant (seed %i)', async (seed) => {
  const violations = [];
  await runScenario(seed, violations);
  expect(violations).toEqual([]);
});

test.each(SEEDS)('an operation writes only the records it changes (seed %i)', async (seed) => {
  const unchangedKeys = (await runScenario(seed)).flatMap(({ writtenKeys, changedKeys }) =>
    writtenKeys.filter((key) => !changedKeys.includes(key) && !key.endsWith('/nextQuoteNumber')),
  );
  expect(unchangedKeys).toEqual([]);
});

test.each(SEEDS.flatMap((seed) => FAULT_KINDS.map((kind) => [kind, seed])))(
  'a %s fault at any step of any operation keeps every invariant (seed %i)',
  async (kind, seed) => {
    const random = createRandom(seed);
    const violations = [];
    for (const operation of await runScenario(seed)) {
      for (let stepIndex = 0; stepIndex < operation.stepCount; stepIndex += 1) {
        const options = { isRetried: random.getBoolean(0.5), random };
        violations.push(...(await runWithFault(operation, { kind, stepIndex }, options)));
      }
    }
    expect(violations.slice(0, 10)).toEqual([]);
  },
);

test.each([
  ['the first read fails', ({ storage }) => (storage.failedReadIndex = 0)],
  ['the second read fails', ({ storage }) => (storage.failedReadIndex = 1)],
  ['a value is corrupt', ({ disk, key }) => disk.files.set(key, '{"schemaVersion":1,"rec')],
  ['a value has a newer version', ({ disk, key }) => disk.files.set(key, '{"schemaVersion":2}')],
])('nothing is written after a launch in which %s', async (_description, injectFault) => {
  const random = createRandom(SEEDS[0]);
  const writtenKeys = [];
  for (const { disk, commands } of await runScenario(SEEDS[0])) {
    const storage = openDeviceStorage(disk);
    injectFault({ storage, disk, key: random.pickItem([...disk.files.keys()]) });
    const { store } = await launchStore({ ...createTestServices(), storage });
    const thunks = [...commands.map(({ thunk }) => thunk), updatePrefs({ onboarded: true })];
    await Promise.allSettled(thunks.map(async (thunk) => store.dispatch(thunk)));
    await jest.advanceTimersByTimeAsync(100);
    writtenKeys.push(...storage.writtenKeys);
  }
  expect(writtenKeys).toEqual([]);
});
