import { buildJobs } from '../../../tests/support/builders';
import { createTestServices } from '../../../tests/support/create-test-services';
import { launchStore } from '../../../tests/support/create-test-store';
import { createStore } from '../create-store';
import { selectIsDatabaseLoaded, selectLoadFailure } from '../database/database-selectors';
import { continueWithReadableRecords } from '../database/database-thunks';
import { updatePrefs } from '../prefs/prefs-thunks';

const JOB_KEY = 'quotewright/jobs/job-1';
const TRUNCATED_VALUE = '{"schemaVersion":1,"record":{"id":"jo';

beforeEach(() => jest.useFakeTimers());

function createServicesWithValue(key, value) {
  const services = createTestServices({ jobs: buildJobs(2) });
  services.storage.values.set(key, value);
  return services;
}

async function launchUntilIdle(services) {
  const app = await launchStore(services);
  await jest.advanceTimersByTimeAsync(60_000);
  return app;
}

test('a launch loads the stored jobs', async () => {
  const jobs = buildJobs(2);
  const { getDatabase } = await launchStore(createTestServices({ jobs }));
  expect(Object.values(getDatabase().jobs)).toEqual(jobs);
});

test('a launch loads more records than one read batch holds', async () => {
  const jobs = buildJobs(600, { costLines: [] });
  const { getDatabase } = await launchStore(createTestServices({ jobs }));
  expect(Object.keys(getDatabase().jobs)).toHaveLength(600);
});

test('a launch writes nothing', async () => {
  const { services } = await launchUntilIdle(createTestServices({ jobs: buildJobs(2) }));
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a failed read is reported and writes nothing', async () => {
  const services = createTestServices({ jobs: buildJobs(2) });
  services.storage.failsReads = true;
  const { store } = await launchUntilIdle(services);
  expect(selectLoadFailure(store.getState())).toEqual({ status: 'readFailed' });
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a read that takes a minute still loads, and writes nothing', async () => {
  const services = createTestServices({ jobs: buildJobs(2) });
  const { multiGet } = services.storage;
  services.storage.multiGet = (keys) =>
    new Promise((resolve) => setTimeout(() => resolve(multiGet(keys)), 60_000));
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(selectIsDatabaseLoaded(store.getState())).toBe(true);
  expect(services.storage.writtenKeys).toEqual([]);
});

test.each([
  ['truncated JSON', TRUNCATED_VALUE],
  ['no schema version', '{"record":{}}'],
  ['a null record', '{"schemaVersion":1,"record":null}'],
  [
    'an unknown status',
    JSON.stringify({ schemaVersion: 1, record: buildJobs(1, { status: 'lost' })[0] }),
  ],
  ['missing fields', '{"schemaVersion":1,"record":{"id":"job-1"}}'],
  [
    'a field of the wrong type',
    JSON.stringify({ schemaVersion: 1, record: { ...buildJobs(1)[0], costLines: 'none' } }),
  ],
])('a value with %s is reported as corrupt and writes nothing', async (_description, value) => {
  const { store, services } = await launchUntilIdle(createServicesWithValue(JOB_KEY, value));
  expect(selectLoadFailure(store.getState())).toMatchObject({ status: 'corrupt', corruptCount: 1 });
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a value from a newer schema version is reported and writes nothing', async () => {
  const value = '{"schemaVersion":2,"record":{}}';
  const { store, services } = await launchUntilIdle(createServicesWithValue(JOB_KEY, value));
  expect(selectLoadFailure(store.getState()).status).toBe('newerVersion');
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a commit after a failed load is refused', async () => {
  const { store } = await launchStore(createServicesWithValue(JOB_KEY, TRUNCATED_VALUE));
  await expect(store.dispatch(updatePrefs({ analyticsEnabled: false }))).rejects.toThrow(
    'has not been loaded',
  );
});

test('continuing after corruption loads the readable jobs', async () => {
  const app = await launchStore(createServicesWithValue(JOB_KEY, TRUNCATED_VALUE));
  await app.store.dispatch(continueWithReadableRecords());
  expect(Object.keys(app.getDatabase().jobs)).toEqual(['job-2']);
});

test('continuing after corruption keeps the corrupt bytes under another key', async () => {
  const { store, services } = await launchStore(createServicesWithValue(JOB_KEY, TRUNCATED_VALUE));
  await store.dispatch(continueWithReadableRecords());
  const keys = [...services.storage.values].filter(([, value]) => value === TRUNCATED_VALUE);
  expect(keys).toEqual([[expect.stringMatching(/^quotewright-quarantine\//), TRUNCATED_VALUE]]);
});

test('a job whose client is corrupt gets a placeholder client', async () => {
  const app = await launchStore(createServicesWithValue('quotewright/clients/client-1', '{'));
  await app.store.dispatch(continueWithReadableRecords());
  expect(app.getDatabase().clients['client-1'].name).toBe('Unknown client');
});

test('a corrupt quote counter resumes after the highest readable reference', async () => {
  const app = await launchStore(createServicesWithValue('quotewright/nextQuoteNumber', '{'));
  await app.store.dispatch(continueWithReadableRecords());
  expect(app.getDatabase().nextQuoteNumber).toBe(3);
});

test('corrupt values stay in place when another value has a newer schema version', async () => {
  const services = createServicesWithValue(JOB_KEY, TRUNCATED_VALUE);
  services.storage.values.set('quotewright/prefs', '{"schemaVersion":2,"record":{}}');
  const { store } = await launchStore(services);
  await store.dispatch(continueWithReadableRecords());
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a corrupt value stays in place when its copy cannot be written', async () => {
  const { store, services } = await launchStore(createServicesWithValue(JOB_KEY, TRUNCATED_VALUE));
  services.storage.multiSet = () => Promise.reject(new Error('Simulated write failure'));
  await expect(store.dispatch(continueWithReadableRecords())).rejects.toThrow('storageWriteFailed');
  expect(services.storage.values.get(JOB_KEY)).toBe(TRUNCATED_VALUE);
});
