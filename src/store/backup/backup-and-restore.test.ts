import * as fc from 'fast-check';

import { applyChanges } from '@/lib/database/apply-changes';
import { MAX_BACKUP_BYTES } from '@/lib/limits';

import { generateDatabase } from '../../../dev/sample-data/generate-database';
import { buildDatabase } from '../../../tests/support/build-database';
import {
  buildBusinessProfile,
  buildClient,
  buildJob,
  buildJobs,
} from '../../../tests/support/builders';
import { createTestStore, launchStore } from '../../../tests/support/create-test-store';
import { buildPickedFile } from '../../../tests/support/device-fakes';
import { deleteClient } from '../clients/client-thunks';

import { createBackup, recordSavedBackup, shareBackup } from './backup-thunks';
import { pickBackup, restoreBackup } from './restore-thunks';

const NOW = new Date('2027-01-10T09:00:00.000Z');
const LATER_TIME = '2027-01-09T09:00:00.000Z';
const LOGO = { id: 'logo-1', dataUri: 'data:image/png;base64,AAAA', updatedAt: LATER_TIME };
const PROPERTY_OPTIONS = { numRuns: 15 };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function ignoreProgress() {}

/** Sample data with a logo, and with arbitrary text in the notes of every job. */
const anyDatabase = fc
  .tuple(fc.nat(1_000), fc.nat(12), fc.string({ unit: 'binary' }))
  .map(([seed, jobCount, notes]) => {
    const database = generateDatabase({ jobCount, now: NOW, seed });
    return applyChanges(database, {
      business: { ...database.business, logoId: LOGO.id },
      upserts: {
        logos: [LOGO],
        jobs: Object.values(database.jobs).map((job) => ({ ...job, notes })),
      },
    });
  });

async function createBackupText(database) {
  const { store, services } = await createTestStore();
  await store.dispatch(shareBackup(database, ignoreProgress));
  return services.files.sharedFiles[0].text;
}

function pickFile({ store, services }, file) {
  services.files.pickedFile = file;
  return store.dispatch(pickBackup(ignoreProgress));
}

async function restoreDatabase(
  app,
  database,
  { usesBackupBusiness = false, onProgress = ignoreProgress } = {},
) {
  const { backup } = await pickFile(app, buildPickedFile(await createBackupText(database)));
  await app.store.dispatch(restoreBackup(backup, { usesBackupBusiness }, onProgress));
}

/** Resolves to the database that a restart finds after restoring `database` onto `localRecords`. */
async function restoreOnto(localRecords, database, options) {
  const app = await createTestStore(localRecords);
  await restoreDatabase(app, database, options);
  return (await launchStore(app.services)).getDatabase();
}

/** Every write after the first `writeCount` fails, until `failsWrites` is reset. */
function failAfterWrites(storage, writeCount) {
  const { multiSet } = storage;
  let remainingCount = writeCount;
  storage.multiSet = (entries) => {
    if (remainingCount === 0) storage.failsWrites = true;
    remainingCount -= 1;
    return multiSet(entries);
  };
}

test('a restore on an empty install reproduces the data', () =>
  fc.assert(
    fc.asyncProperty(anyDatabase, async (database) => {
      const prefs = { ...database.prefs, lastBackupAt: NOW.toISOString() };
      expect(await restoreOnto({ business: null }, database)).toEqual({ ...database, prefs });
    }),
    PROPERTY_OPTIONS,
  ));

test('a second restore writes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      anyDatabase,
      fc.nat(3),
      fc.boolean(),
      async (database, jobCount, usesBackupBusiness) => {
        const app = await createTestStore({ jobs: buildJobs(jobCount) });
        await restoreDatabase(app, database, { usesBackupBusiness });
        app.services.storage.writtenKeys = [];
        await restoreDatabase(app, database, { usesBackupBusiness });
        expect(app.services.storage.writtenKeys).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a restore that stops after %i writes and is repeated equals an uninterrupted one',
  async (writeCount) => {
    const [database] = fc.sample(
      anyDatabase.filter(({ nextQuoteNumber }) => nextQuoteNumber > 3),
      1,
    );
    const app = await createTestStore({ business: null });
    failAfterWrites(app.services.storage, writeCount);
    await expect(restoreDatabase(app, database)).rejects.toThrow('storageWriteFailed');
    app.services.storage.failsWrites = false;

    const restartedApp = await launchStore(app.services);
    await restoreDatabase(restartedApp, database);
    expect(restartedApp.getDatabase()).toEqual(await restoreOnto({ business: null }, database));
  },
);

test('a restore spans several batches and ignores the free limit', async () => {
  const { jobs } = await restoreOnto(
    {},
    buildDatabase({ jobs: buildJobs(600, { costLines: [] }) }),
  );
  expect(Object.keys(jobs)).toHaveLength(600);
});

test('a client that is deleted during a restore is restored with its job', async () => {
  const app = await createTestStore({ clients: [buildClient()] });
  await restoreDatabase(app, buildDatabase({ jobs: buildJobs(1) }), {
    onProgress: () => void Promise.allSettled([app.store.dispatch(deleteClient('client-1'))]),
  });
  expect(app.getDatabase().clients['client-1']).toEqual(buildClient());
});

test('a later edit in the backup replaces the job on the phone', async () => {
  const database = buildDatabase({ jobs: [buildJob({ title: 'Backup', updatedAt: LATER_TIME })] });
  const { jobs } = await restoreOnto({ jobs: [buildJob({ title: 'Phone' })] }, database);
  expect(jobs['job-1'].title).toBe('Backup');
});

test('a later edit on the phone is kept', async () => {
  const database = buildDatabase({ jobs: [buildJob({ title: 'Backup' })] });
  const { jobs } = await restoreOnto(
    { jobs: [buildJob({ title: 'Phone', updatedAt: LATER_TIME })] },
    database,
  );
  expect(jobs['job-1'].title).toBe('Phone');
});

test('two jobs with one reference are both kept, and neither is renumbered', async () => {
  const database = buildDatabase({ jobs: [buildJob({ id: 'other' })] });
  const { jobs } = await restoreOnto({ jobs: [buildJob()] }, database);
  expect(Object.values(jobs).map(({ quoteRef }) => quoteRef)).toEqual(['Q-0001', 'Q-0001']);
});

test.each([
  [40, 7],
  [7, 40],
])(
  'the counter is the higher of %i on the phone and %i in the backup',
  async (phoneNumber, backupNumber) => {
    const database = buildDatabase({ nextQuoteNumber: backupNumber });
    expect((await restoreOnto({ nextQuoteNumber: phoneNumber }, database)).nextQuoteNumber).toBe(
      40,
    );
  },
);

test.each([
  [false, 'Northside Plumbing'],
  [true, 'Southside Heating'],
])('with usesBackupBusiness %s the business is %s', async (usesBackupBusiness, expectedName) => {
  const database = buildDatabase({ business: buildBusinessProfile({ name: 'Southside Heating' }) });
  expect((await restoreOnto({}, database, { usesBackupBusiness })).business.name).toBe(
    expectedName,
  );
});

test('a backup holds neither the entitlement nor an unsaved estimate', async () => {
  const text = await createBackupText(buildDatabase({ unsavedEstimates: { a: { id: 'a' } } }));
  expect(text).not.toMatch(/"table":"(entitlement|unsavedEstimates)"/);
});

test.each([
  ['notBackup', (text) => buildPickedFile(`Notes\n${text}`)],
  [
    'newerVersion',
    (text) => buildPickedFile(text.replace('"schemaVersion":1', '"schemaVersion":2')),
  ],
  ['truncated', (text) => buildPickedFile(text.slice(0, -20))],
  ['damaged', (text) => buildPickedFile(text.replace('"status":"draft"', '"status":"lost"'))],
  ['tooLarge', (text) => buildPickedFile(text, { sizeBytes: MAX_BACKUP_BYTES + 1 })],
])('a file that is refused as %s changes nothing', async (refusal, buildFile) => {
  const app = await createTestStore();
  const text = await createBackupText(buildDatabase({ jobs: buildJobs(2) }));
  expect(await pickFile(app, buildFile(text))).toEqual({ refusal });
  expect(app.services.storage.writtenKeys).toEqual([]);
});

test('a file of exactly the size limit is read', async () => {
  const text = (await createBackupText(buildDatabase())).padEnd(MAX_BACKUP_BYTES, '\n');
  expect(await pickFile(await createTestStore(), buildPickedFile(text))).toHaveProperty('backup');
});

test('a file that cannot be read is reported', async () => {
  const file = buildPickedFile('', { readText: () => Promise.reject(new Error('Not UTF-8')) });
  await expect(pickFile(await createTestStore(), file)).rejects.toThrow('fileUnreadable');
});

/** Returns a database whose backup has exactly `byteCount` bytes. */
async function buildDatabaseOfSize(byteCount) {
  const buildWithNotes = (notes) => buildDatabase({ jobs: [buildJob({ notes, costLines: [] })] });
  const emptyByteCount = (await createBackupText(buildWithNotes(''))).length;
  return buildWithNotes('x'.repeat(byteCount - emptyByteCount));
}

test('a backup of exactly the size limit is shared', async () => {
  const text = await createBackupText(await buildDatabaseOfSize(MAX_BACKUP_BYTES));
  expect(text.length).toBe(MAX_BACKUP_BYTES);
});

test('a backup one byte over the size limit, which could not be restored, is refused', async () => {
  const database = await buildDatabaseOfSize(MAX_BACKUP_BYTES + 1);
  await expect(createBackupText(database)).rejects.toThrow('backupTooLarge');
});

test('a backup records its date', async () => {
  const { store, getDatabase } = await createTestStore();
  await store.dispatch(recordSavedBackup(await store.dispatch(createBackup(ignoreProgress))));
  expect(getDatabase().prefs.lastBackupAt).toBe(NOW.toISOString());
});

test('a backup whose file cannot be written records no date', async () => {
  const { store, services, getDatabase } = await createTestStore();
  services.files.failsWrites = true;
  await expect(store.dispatch(createBackup(ignoreProgress))).rejects.toThrow('exportFailed');
  expect(getDatabase().prefs.lastBackupAt).toBeNull();
});
