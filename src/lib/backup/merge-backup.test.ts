import { buildDatabase } from '../../../tests/support/build-database';
import { buildBusinessProfile, buildJob, buildJobs } from '../../../tests/support/builders';

import { mergePrefs, previewRestore } from './merge-backup';

const BACKUP_TIME = '2027-01-10T09:00:00.000Z';
const LATER_TIME = '2027-02-01T09:00:00.000Z';

function buildBackup(records) {
  return { ...buildDatabase(records), createdAt: BACKUP_TIME };
}

test('the preview counts added and updated jobs, and leaves out unchanged ones', () => {
  const [unchangedJob, editedJob, newJob] = buildJobs(3);
  const backup = buildBackup({
    jobs: [unchangedJob, { ...editedJob, updatedAt: LATER_TIME }, newJob],
  });
  const { jobs } = previewRestore(backup, buildDatabase({ jobs: [unchangedJob, editedJob] }));
  expect(jobs).toEqual({ addedCount: 1, updatedCount: 1 });
});

test('the preview lists a reference that two different jobs carry', () => {
  const database = buildDatabase({ jobs: [buildJob({ id: 'other', quoteRef: 'Q-0002' })] });
  expect(previewRestore(buildBackup({ jobs: buildJobs(3) }), database).collidingRefs).toEqual([
    'Q-0002',
  ]);
});

test('the preview lists no collision for the same job on both sides', () => {
  const jobs = buildJobs(2);
  expect(previewRestore(buildBackup({ jobs }), buildDatabase({ jobs })).collidingRefs).toEqual([]);
});

test.each([
  ['a different name', true, buildBusinessProfile({ name: 'Southside' })],
  ['only a different id and date', false, buildBusinessProfile({ id: 'b', updatedAt: LATER_TIME })],
  ['no profile', false, null],
])('a phone with %s has a business conflict: %s', (_description, expected, business) => {
  expect(previewRestore(buildBackup(), buildDatabase({ business })).hasBusinessConflict).toBe(
    expected,
  );
});

test('the later preferences win', () => {
  const backup = buildBackup({ prefs: { defaultQuoteLayout: 'onePrice', updatedAt: LATER_TIME } });
  expect(mergePrefs(backup, buildDatabase()).defaultQuoteLayout).toBe('onePrice');
});

test('a later backup does not turn analytics back on', () => {
  const backup = buildBackup({ prefs: { analyticsEnabled: true, updatedAt: LATER_TIME } });
  const database = buildDatabase({ prefs: { analyticsEnabled: false } });
  expect(mergePrefs(backup, database).analyticsEnabled).toBe(false);
});

test('a backup that holds every job counts as the last backup', () => {
  const records = { jobs: buildJobs(2) };
  expect(mergePrefs(buildBackup(records), buildDatabase(records)).lastBackupAt).toBe(BACKUP_TIME);
});

test('a backup that lacks a job does not count as the last backup', () => {
  const database = buildDatabase({ jobs: buildJobs(2) });
  expect(mergePrefs(buildBackup({ jobs: buildJobs(1) }), database).lastBackupAt).toBeNull();
});

test('an older backup does not move the date of the last backup back', () => {
  const database = buildDatabase({ prefs: { lastBackupAt: LATER_TIME } });
  expect(mergePrefs(buildBackup(), database).lastBackupAt).toBe(LATER_TIME);
});
