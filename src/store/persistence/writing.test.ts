import {
  createDisk,
  openDeviceStorage,
  readDisk,
} from '../../../tests/faults/support/device-storage';
import { findBrokenReferences, parseDisk } from '../../../tests/faults/support/storage-invariants';
import { buildClient, buildJob, buildJobs } from '../../../tests/support/builders';
import { createTestServices } from '../../../tests/support/create-test-services';
import { createTestStore, launchStore } from '../../../tests/support/create-test-store';
import { buildEstimateForm, saveNewJob } from '../../../tests/support/estimate-builders';
import { commitChanges } from '../database/database-thunks';
import { autosaveEstimate } from '../estimate/estimate-thunks';
import { deleteJob, updateJobDetails } from '../jobs/job-thunks';
import { updatePrefs } from '../prefs/prefs-thunks';

import { encodeRecord } from './record-codec';

const MAX_VALUE_BYTES = 1_900_000;

beforeEach(() => jest.useFakeTimers());

/** Returns a form whose stored value has exactly `byteCount` bytes. */
function buildFormOfSize(byteCount) {
  const form = buildEstimateForm({ scope: 'x'.repeat(1_000), costLines: [] });
  const record = { id: form.jobId, form, updatedAt: new Date().toISOString() };
  const missingByteCount = byteCount - encodeRecord('unsavedEstimates', record).length;
  return { ...form, scope: form.scope + 'x'.repeat(missingByteCount) };
}

/** The first write to a key of `table` takes effect but rejects. */
function failAfterWriting(storage, table) {
  const { multiSet } = storage;
  storage.multiSet = async (entries) => {
    await multiSet(entries);
    if (!entries.some(([key]) => key.includes(table))) return;
    storage.multiSet = multiSet;
    throw new Error('Simulated write failure');
  };
}

async function launchOnDevice(options) {
  const services = createTestServices(options);
  const disk = createDisk([...services.storage.values]);
  const storage = openDeviceStorage(disk);
  return { ...(await launchStore({ ...services, storage })), disk, storage };
}

test('a change is not shown until its write has succeeded', async () => {
  const { store, services, getDatabase } = await createTestStore({ jobs: buildJobs(1) });
  services.storage.multiSet = () => new Promise(() => {});
  void store.dispatch(updateJobDetails('job-1', { notes: 'Paid' }));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getDatabase().jobs['job-1'].notes).toBe('');
});

test('a save whose write fails rejects with the cause', async () => {
  const { store, services } = await createTestStore();
  services.storage.failsWrites = true;
  await expect(saveNewJob(store)).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });
});

test('a failed change is not stored by the next save', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(1) });
  services.storage.failsWrites = true;
  await expect(store.dispatch(updateJobDetails('job-1', { notes: 'Paid' }))).rejects.toThrow();
  services.storage.failsWrites = false;
  await store.dispatch(updatePrefs({ analyticsEnabled: false }));
  expect((await launchStore(services)).getDatabase().jobs['job-1'].notes).toBe('');
});

test('the records of a partly written save are removed again', async () => {
  const { store, services } = await createTestStore();
  failAfterWriting(services.storage, 'jobs');
  await expect(saveNewJob(store)).rejects.toThrow();
  const { jobs, clients } = (await launchStore(services)).getDatabase();
  expect([jobs, clients]).toEqual([{}, {}]);
});

test('two saves at once are both stored, with different references', async () => {
  const { store, services } = await createTestStore();
  await Promise.all(['a', 'b'].map((id) => saveNewJob(store, { jobId: id })));
  const { jobs } = (await launchStore(services)).getDatabase();
  expect([jobs.a.quoteRef, jobs.b.quoteRef]).toEqual(['Q-0001', 'Q-0002']);
});

test('the same new job saved twice at once takes one quote number', async () => {
  const { store, getDatabase } = await createTestStore();
  await Promise.all([saveNewJob(store), saveNewJob(store)]);
  expect(getDatabase().nextQuoteNumber).toBe(2);
});

test('an edit writes only the key of its job', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(3) });
  await store.dispatch(updateJobDetails('job-2', { notes: 'Paid' }));
  expect(services.storage.writtenKeys).toEqual(['quotewright/jobs/job-2']);
});

test('a value of exactly the size limit is stored', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(autosaveEstimate(buildFormOfSize(MAX_VALUE_BYTES)));
  const value = services.storage.values.get('quotewright/unsavedEstimates/new-job');
  expect(value).toHaveLength(MAX_VALUE_BYTES);
});

test.each([
  ['one byte over the size limit', () => buildFormOfSize(MAX_VALUE_BYTES + 1)],
  [
    'over the size limit in bytes but not in characters',
    () => buildEstimateForm({ scope: '漢'.repeat(700_000) }),
  ],
])('a value %s is refused before any write', async (_description, createForm) => {
  const { store, services } = await createTestStore();
  await expect(store.dispatch(autosaveEstimate(createForm()))).rejects.toMatchObject({
    code: 'recordTooLarge',
  });
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a new record that violates its schema is refused before any write', async () => {
  const { store, services } = await createTestStore();
  const upserts = { clients: [buildClient({ name: '' })] };
  await expect(store.dispatch(commitChanges(() => ({ upserts })))).rejects.toThrow();
  expect(services.storage.writtenKeys).toEqual([]);
});

test('an edit that violates its schema is refused before any write', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(1) });
  await expect(store.dispatch(updateJobDetails('job-1', { deadline: 'soon' }))).rejects.toThrow();
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a new job is written after the quote counter and its client', async () => {
  const { store, services } = await createTestStore();
  await saveNewJob(store, { costLines: [] });
  const tables = services.storage.writtenKeys.map((key) => key.split('/')[1]);
  expect(tables).toEqual(['nextQuoteNumber', 'clients', 'jobs']);
});

test('a job is removed before its client', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(1) });
  await store.dispatch(
    commitChanges(() => ({ deletedIds: { clients: ['client-1'], jobs: ['job-1'] } })),
  );
  expect(services.storage.writtenKeys).toEqual([
    'quotewright/jobs/job-1',
    'quotewright/clients/client-1',
  ]);
});

test('a job that shrinks below the iOS manifest threshold survives a kill', async () => {
  const { store, storage, disk } = await launchOnDevice({ jobs: buildJobs(1) });
  storage.fault = { kind: 'kill', stepIndex: 1 };
  const save = store.dispatch(
    commitChanges(() => ({ upserts: { jobs: buildJobs(1, { costLines: [] }) } })),
  );
  await Promise.race([save, storage.killed]);
  expect(readDisk(disk).has('quotewright/jobs/job-1')).toBe(true);
});

test('a save retried after a failed iOS manifest write survives a restart', async () => {
  const [storedJob, newJob] = buildJobs(2);
  const { store, storage, disk } = await launchOnDevice({ jobs: [storedJob] });
  const saveJobs = commitChanges(() => ({ upserts: { jobs: [{ ...storedJob }, newJob] } }));
  // Steps 0 and 1 write the two files, and step 2 writes the manifest.
  storage.fault = { kind: 'fullDisk', stepIndex: 2 };
  await expect(store.dispatch(saveJobs)).rejects.toThrow();
  storage.fault = null;
  await store.dispatch(saveJobs);
  expect(readDisk(disk).has('quotewright/jobs/job-2')).toBe(true);
});

test('a kill during a retry on iOS leaves no job whose client is unlisted', async () => {
  const { store, storage, disk } = await launchOnDevice({ jobs: buildJobs(1) });
  const upserts = {
    clients: [buildClient({ id: 'other' })],
    jobs: [buildJob({ clientId: 'other' })],
  };
  const changeClient = commitChanges(() => ({ upserts }));
  // Step 0 writes the file of the client, and step 1 writes the manifest.
  storage.fault = { kind: 'fullDisk', stepIndex: 1 };
  await expect(store.dispatch(changeClient)).rejects.toThrow();
  storage.fault = { kind: 'kill', stepIndex: storage.stepCount + 2 };
  await Promise.race([store.dispatch(changeClient), storage.killed]);
  expect(findBrokenReferences(parseDisk(disk))).toEqual([]);
});

test('the quote number of a failed save that reached storage is not issued again', async () => {
  const { store, services, getDatabase } = await createTestStore();
  failAfterWriting(services.storage, 'jobs');
  await expect(saveNewJob(store, { jobId: 'a' })).rejects.toThrow();
  await saveNewJob(store, { jobId: 'b' });
  expect(getDatabase().jobs.b.quoteRef).toBe('Q-0002');
});

test('the quote number of a deleted job is not issued again after a restart', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(1) });
  await store.dispatch(deleteJob('job-1'));
  const restartedApp = await launchStore(services);
  await saveNewJob(restartedApp.store, { jobId: 'a' });
  expect(restartedApp.getDatabase().jobs.a.quoteRef).toBe('Q-0002');
});

test('a launch that repairs the quote counter writes nothing', async () => {
  const { services } = await createTestStore({ jobs: buildJobs(3), nextQuoteNumber: 2 });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(services.storage.writtenKeys).toEqual([]);
});

test('the first commit stores a repaired quote counter', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(3), nextQuoteNumber: 2 });
  await store.dispatch(deleteJob('job-3'));
  expect((await launchStore(services)).getDatabase().nextQuoteNumber).toBe(4);
});

test('every stored value carries the schema version', async () => {
  const { store, services } = await createTestStore();
  await saveNewJob(store);
  const versions = [...services.storage.values.values()].map(
    (value) => JSON.parse(value).schemaVersion,
  );
  expect(new Set(versions)).toEqual(new Set([1]));
});
