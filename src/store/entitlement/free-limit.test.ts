import { buildCostLine, buildJobs } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import {
  buildEstimateForm,
  editEstimate,
  parseEditorForm,
  saveNewJob,
} from '../../../tests/support/estimate-builders';
import { autosaveEstimate, saveEstimate } from '../estimate/estimate-thunks';
import { copyEstimateToActuals, removeActualLine, saveActualLine } from '../jobs/actuals-thunks';
import { deleteJob, updateJobDetails } from '../jobs/job-thunks';
import { changeJobStatus, setJobDeclined } from '../jobs/status-thunks';
import { selectCurrentQuote } from '../quote/quote-selectors';
import { setQuoteLayout, shareQuote } from '../quote/quote-thunks';
import { completeReminder, deleteReminder } from '../reminders/reminder-thunks';

import { selectCanCreateJob, selectCanExportCsv, selectIsJobLocked } from './entitlement-selectors';
import { refreshEntitlement } from './entitlement-thunks';

function listLockedJobIds({ store, getDatabase }) {
  return Object.keys(getDatabase().jobs).filter((id) => selectIsJobLocked(store.getState(), id));
}

test('the free plan saves a third job', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: buildJobs(2) });

  await saveNewJob(store);

  expect(Object.keys(getDatabase().jobs)).toHaveLength(3);
});

test('the free plan refuses a fourth job and stores nothing of it', async () => {
  const { store, services } = await createTestStore({ jobs: buildJobs(3) });

  await expect(saveNewJob(store)).rejects.toMatchObject({ code: 'jobLimitReached' });

  expect(services.storage.writtenKeys).toEqual([]);
});

test('two saves at once cannot both take the last slot', async () => {
  const { store } = await createTestStore({ jobs: buildJobs(2) });

  const results = await Promise.allSettled(
    ['first', 'second'].map((jobId) =>
      store.dispatch(saveEstimate(parseEditorForm(buildEstimateForm({ jobId })).values)),
    ),
  );

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('Pro saves a fourth job', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: buildJobs(3), isPro: true });

  await saveNewJob(store);

  expect(Object.keys(getDatabase().jobs)).toHaveLength(4);
});

test('deleting a job frees a slot', async () => {
  const { store } = await createTestStore({ jobs: buildJobs(3) });

  await store.dispatch(deleteJob('job-2'));

  expect(selectCanCreateJob(store.getState())).toBe(true);
});

test('an unsaved estimate takes no slot', async () => {
  const { store } = await createTestStore({ jobs: buildJobs(2) });

  await store.dispatch(autosaveEstimate(buildEstimateForm()));

  expect(selectCanCreateJob(store.getState())).toBe(true);
});

test('a lapse locks all but the three newest jobs', async () => {
  const testStore = await createTestStore({ jobs: buildJobs(5), isPro: true });
  testStore.services.billing.expireSubscription();

  await testStore.store.dispatch(refreshEntitlement());

  expect(listLockedJobIds(testStore)).toEqual(['job-1', 'job-2']);
});

test('deleting an editable job unlocks the newest locked one', async () => {
  const testStore = await createTestStore({ jobs: buildJobs(5) });

  await testStore.store.dispatch(deleteJob('job-4'));

  expect(listLockedJobIds(testStore)).toEqual(['job-1']);
});

test('editing a job does not change which jobs are locked', async () => {
  const testStore = await createTestStore({ jobs: buildJobs(4), isPro: true });
  await editEstimate(testStore.store, 'job-1', { title: 'Edited' });
  testStore.services.billing.expireSubscription();

  await testStore.store.dispatch(refreshEntitlement());

  expect(listLockedJobIds(testStore)).toEqual(['job-1']);
});

test('a locked job refuses an estimate change', async () => {
  const { store } = await createTestStore({ jobs: buildJobs(4) });

  await expect(editEstimate(store, 'job-1')).rejects.toMatchObject({ code: 'jobLocked' });
});

test.each([
  ['notes', 'draft', updateJobDetails('job-1', { notes: 'Call first' })],
  ['a deadline', 'draft', updateJobDetails('job-1', { deadline: '2027-02-01' })],
  ['a layout', 'draft', setQuoteLayout('job-1', 'onePrice')],
  ['a status change', 'draft', changeJobStatus('job-1', 'sent')],
  ['a decline', 'sent', setJobDeclined('job-1', true)],
  ['an actual line', 'accepted', saveActualLine('job-1', buildCostLine())],
  ['removing an actual line', 'accepted', removeActualLine('job-1', 'line-1')],
  ['copying its estimate to actuals', 'accepted', copyEstimateToActuals('job-1', 'labour')],
  ['completing its reminder', 'sent', completeReminder('job-1')],
  ['deleting its reminder', 'sent', deleteReminder('job-1')],
])('a locked job refuses %s', async (_, status, thunk) => {
  const { store } = await createTestStore({ jobs: buildJobs(4, { status }) });

  await expect(store.dispatch(thunk)).rejects.toMatchObject({ code: 'jobLocked' });
});

test('a locked job can be shared', async () => {
  const jobs = buildJobs(4);
  const { store, services } = await createTestStore({ jobs });

  await store.dispatch(shareQuote('job-1', selectCurrentQuote(store.getState(), jobs[0])));

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('a locked job can be deleted', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: buildJobs(4) });

  await store.dispatch(deleteJob('job-1'));

  expect(getDatabase().jobs).not.toHaveProperty('job-1');
});

test.each([
  [3, false],
  [4, true],
])('with %d jobs on the free plan, CSV export being allowed is %s', async (jobCount, expected) => {
  const { store } = await createTestStore({ jobs: buildJobs(jobCount) });

  expect(selectCanExportCsv(store.getState())).toBe(expected);
});
