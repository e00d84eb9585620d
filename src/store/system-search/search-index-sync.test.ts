import { buildClient, buildJob, buildJobs } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { commitChanges } from '../database/database-thunks';

import { startSearchIndexSync } from './search-index-sync';

const JOB_TITLE = 'Refit staff washroom · Harbour Bakery · Q-0001';

/** The test clock yields in microtasks, so all queued work ends before the next macrotask. */
function waitUntilIdle() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function setUp(records = { jobs: [buildJob()] }) {
  const { store, services, getDatabase } = await createTestStore(records);
  const search = services.systemSearch;
  return {
    services,
    search,
    getDatabase,
    upsertSpy: jest.spyOn(search, 'upsertRecords'),
    shortcutSpy: jest.spyOn(search, 'replaceShortcuts'),
    getTitles: () => [...search.records.values()].map(({ title }) => title),
    async startSync() {
      const stopSync = startSearchIndexSync(store, services);
      await waitUntilIdle();
      return stopSync;
    },
    async saveChanges(changes) {
      await store.dispatch(commitChanges(() => changes));
      await waitUntilIdle();
    },
    async setForeground(isForeground) {
      services.application.setForeground(isForeground);
      await waitUntilIdle();
    },
  };
}

async function setUpStarted(records) {
  const context = await setUp(records);
  const stopSync = await context.startSync();
  context.upsertSpy.mockClear();
  context.shortcutSpy.mockClear();
  return { ...context, stopSync };
}

function buildTitleChange(title) {
  return { upserts: { jobs: [buildJob({ title })] } };
}

test('replaces the records of an earlier launch with the stored jobs', async () => {
  const { search, startSync, getTitles } = await setUp();
  search.records.set('/jobs/stale', { href: '/jobs/stale', title: 'Stale', description: '' });

  await startSync();

  expect(getTitles()).toEqual([JOB_TITLE]);
});

test('writes nothing before it has yielded to the event loop', async () => {
  const { services, search, startSync } = await setUp();
  services.clock.yieldToEventLoop = () => new Promise(() => {});

  await startSync();

  expect([search.records.size, search.shortcuts]).toEqual([0, null]);
});

test('rebuilds in batches of 100, each after a yield', async () => {
  const { services, upsertSpy, startSync } = await setUp({ jobs: buildJobs(250) });
  const steps = [];
  services.clock.yieldToEventLoop = async () => steps.push('yield');
  upsertSpy.mockImplementation(async (records) => steps.push(records.length));

  await startSync();

  expect(steps.slice(-6)).toEqual(['yield', 100, 'yield', 100, 'yield', 50]);
});

test('indexes a created job', async () => {
  const { saveChanges, getTitles } = await setUpStarted({ clients: [buildClient()] });

  await saveChanges({ upserts: { jobs: [buildJob()] } });

  expect(getTitles()).toEqual([JOB_TITLE]);
});

test('writes only the edited job', async () => {
  const jobs = buildJobs(3);
  const { saveChanges, upsertSpy } = await setUpStarted({ jobs });

  await saveChanges({ upserts: { jobs: [{ ...jobs[1], scope: 'New boiler' }] } });

  expect(upsertSpy.mock.calls).toEqual([
    [
      [
        {
          href: '/jobs/job-2',
          title: 'Job 2 · Harbour Bakery · Q-0002',
          description: 'New boiler',
        },
      ],
    ],
  ]);
});

test('writes nothing for an edit to fields that are not indexed', async () => {
  const { saveChanges, upsertSpy, shortcutSpy } = await setUpStarted();

  await saveChanges({ upserts: { jobs: [buildJob({ notes: 'Side door', chosenPrice: 2000 })] } });

  expect([...upsertSpy.mock.calls, ...shortcutSpy.mock.calls]).toEqual([]);
});

test('writes only the jobs of a renamed client', async () => {
  const { saveChanges, upsertSpy } = await setUpStarted({
    clients: [buildClient(), buildClient({ id: 'client-2', name: 'Ada Okafor' })],
    jobs: [buildJob(), buildJob({ id: 'job-2', clientId: 'client-2', quoteRef: 'Q-0002' })],
  });

  await saveChanges({ upserts: { clients: [buildClient({ name: 'Quay Bakery' })] } });

  expect(upsertSpy.mock.calls).toMatchObject([
    [[{ title: 'Refit staff washroom · Quay Bakery · Q-0001' }]],
  ]);
});

test('removes a deleted job', async () => {
  const { search, saveChanges } = await setUpStarted({ jobs: buildJobs(2) });

  await saveChanges({ deletedIds: { jobs: ['job-1'] } });

  expect([...search.records.keys()]).toEqual(['/jobs/job-2']);
});

test('follows a restore that replaces every job', async () => {
  const { saveChanges, getTitles } = await setUpStarted({ jobs: buildJobs(2) });

  await saveChanges({
    deletedIds: { jobs: ['job-1', 'job-2'] },
    upserts: { jobs: [buildJob({ id: 'restored-job' })] },
  });

  expect(getTitles()).toEqual([JOB_TITLE]);
});

test('removes a job that is deleted while its record is being written', async () => {
  const { search, upsertSpy, startSync, saveChanges, getTitles } = await setUp();
  let finishWrite;
  upsertSpy.mockImplementationOnce(async ([record]) => {
    await new Promise((resolve) => (finishWrite = resolve));
    search.records.set(record.href, record);
  });
  await startSync();

  await saveChanges({ deletedIds: { jobs: ['job-1'] } });
  finishWrite();
  await waitUntilIdle();

  expect(getTitles()).toEqual([]);
});

test('saves a job although indexing fails', async () => {
  const { search, saveChanges, getDatabase } = await setUpStarted();
  search.isFailing = true;

  await saveChanges(buildTitleChange('Boiler'));

  expect(getDatabase().jobs['job-1'].title).toBe('Boiler');
});

test('logs each failed operation', async () => {
  const { services, search, startSync } = await setUp();
  search.isFailing = true;

  await startSync();

  expect(services.logger.loggedErrors).toMatchObject([
    { operation: 'replaceShortcuts' },
    { operation: 'indexJobs' },
  ]);
});

test('retries a failed rebuild on foreground', async () => {
  const { search, startSync, setForeground, getTitles } = await setUp();
  search.isFailing = true;
  await startSync();

  search.isFailing = false;
  await setForeground(true);

  expect(getTitles()).toEqual([JOB_TITLE]);
});

test('retries a failed delete on the next change', async () => {
  const { search, saveChanges, getTitles } = await setUpStarted({ jobs: buildJobs(2) });
  search.isFailing = true;
  await saveChanges({ deletedIds: { jobs: ['job-2'] } });

  search.isFailing = false;
  await saveChanges(buildTitleChange('Boiler'));

  expect(getTitles()).toEqual(['Boiler · Harbour Bakery · Q-0001']);
});

test('builds no index on a platform without system search', async () => {
  const { search, startSync, getTitles } = await setUp();
  search.capabilities.systemSearch = false;

  await startSync();

  expect(getTitles()).toEqual([]);
});

test('publishes the 12 most relevant jobs as shortcuts', async () => {
  const jobs = buildJobs(20, { status: 'completed' });
  jobs[7].status = 'accepted';

  const { search } = await setUpStarted({ jobs });

  expect([search.shortcuts.length, search.shortcuts[0].href]).toEqual([12, '/jobs/job-8']);
});

test('publishes the quick actions alone on a platform without job shortcuts', async () => {
  const { search, startSync } = await setUp();
  search.capabilities.jobShortcuts = false;

  await startSync();

  expect(search.shortcuts).toEqual([]);
});

test('publishes no shortcuts in the background', async () => {
  const { shortcutSpy, saveChanges, setForeground } = await setUpStarted();
  await setForeground(false);

  await saveChanges(buildTitleChange('Boiler'));

  expect(shortcutSpy).not.toHaveBeenCalled();
});

test('publishes a background change to the shortcuts on foreground', async () => {
  const { search, saveChanges, setForeground } = await setUpStarted();
  await setForeground(false);
  await saveChanges(buildTitleChange('Boiler'));

  await setForeground(true);

  expect(search.shortcuts).toMatchObject([{ title: 'Boiler · Harbour Bakery · Q-0001' }]);
});

test('ignores changes after it is stopped', async () => {
  const { stopSync, saveChanges, getTitles } = await setUpStarted();

  stopSync();
  await saveChanges(buildTitleChange('Boiler'));

  expect(getTitles()).toEqual([JOB_TITLE]);
});
