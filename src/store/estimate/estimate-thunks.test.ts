import { createDuplicateForm } from '@/lib/estimate/create-estimate-form';

import {
  buildClient,
  buildCostLine,
  buildJob,
  buildJobs,
  buildSentJob,
  buildWashroomCostLines,
} from '../../../tests/support/builders';
import { createTestStore, launchStore } from '../../../tests/support/create-test-store';
import {
  buildEstimateForm,
  editBusiness,
  editEstimate,
  saveNewJob,
} from '../../../tests/support/estimate-builders';
import { UK_LOCALE } from '../../../tests/support/locales';
import { deleteJob, updateJobDetails } from '../jobs/job-thunks';
import { changeJobStatus } from '../jobs/status-thunks';

import { selectUnsavedEstimates, selectUnsavedForm } from './estimate-selectors';
import { autosaveEstimate, discardUnsavedEstimate } from './estimate-thunks';

const HIGHER_COST_LINES = [buildCostLine({ unitCost: 1500 })];

test('numbers quotes in order from Q-0001', async () => {
  const { store, getDatabase } = await createTestStore();

  await saveNewJob(store, { jobId: 'first' });
  await saveNewJob(store, { jobId: 'second' });

  expect(Object.values(getDatabase().jobs).map((job) => job.quoteRef)).toEqual([
    'Q-0001',
    'Q-0002',
  ]);
});

test('does not reuse the reference of a deleted job after a restart', async () => {
  const { store, services } = await createTestStore();
  await saveNewJob(store, { jobId: 'first' });
  await store.dispatch(deleteJob('first'));
  const restarted = await launchStore(services);

  await saveNewJob(restarted.store);

  expect(restarted.getDatabase().jobs['new-job'].quoteRef).toBe('Q-0002');
});

test('continues from a quote number that was raised to 15422', async () => {
  const { store, getDatabase } = await createTestStore();
  await editBusiness(store, { nextQuoteNumber: 15422 });

  await saveNewJob(store);

  expect(getDatabase().jobs['new-job'].quoteRef).toBe('Q-15422');
});

test('an edit takes no quote number', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });

  await editEstimate(store, 'job-1', { title: 'Edited' });

  expect(getDatabase().nextQuoteNumber).toBe(2);
});

test('two new jobs saved at once are both stored, each with its own reference', async () => {
  const { store, services } = await createTestStore();

  await Promise.all([
    saveNewJob(store, { jobId: 'first' }),
    saveNewJob(store, { jobId: 'second' }),
  ]);

  const { jobs } = (await launchStore(services)).getDatabase();
  expect([jobs.first.quoteRef, jobs.second.quoteRef]).toEqual(['Q-0001', 'Q-0002']);
});

test('two changes to one job at once are both stored', async () => {
  const { store, services } = await createTestStore({ jobs: [buildJob()] });

  await Promise.all([
    store.dispatch(updateJobDetails('job-1', { notes: 'Call first' })),
    editEstimate(store, 'job-1', { title: 'Edited' }),
  ]);

  const { jobs } = (await launchStore(services)).getDatabase();
  expect(jobs['job-1']).toMatchObject({ notes: 'Call first', title: 'Edited' });
});

test('a double save of a new job takes one quote number', async () => {
  const { store, getDatabase } = await createTestStore();

  await Promise.all([saveNewJob(store), saveNewJob(store)]);

  expect(getDatabase().nextQuoteNumber).toBe(2);
});

test('a failed write creates no job', async () => {
  const { store, services, getDatabase } = await createTestStore();
  services.storage.failsWrites = true;

  await expect(saveNewJob(store)).rejects.toMatchObject({ code: 'storageWriteFailed' });

  expect(getDatabase().jobs).toEqual({});
});

test('the price of a draft follows the suggested price', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });

  await editEstimate(store, 'job-1', { costLines: HIGHER_COST_LINES });

  expect(getDatabase().jobs['job-1'].chosenPrice).toBe(2000);
});

test('a typed price stays when a cost changes', async () => {
  const { store, getDatabase } = await createTestStore();
  await saveNewJob(store, { priceEntry: { source: 'price', text: '1400' } });

  await editEstimate(store, 'new-job', { costLines: HIGHER_COST_LINES });

  expect(getDatabase().jobs['new-job'].chosenPrice).toBe(1400);
});

test('the price of a sent job stays when a cost changes', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });
  await store.dispatch(changeJobStatus('job-1', 'sent'));

  await editEstimate(store, 'job-1', { costLines: HIGHER_COST_LINES });

  expect(getDatabase().jobs['job-1'].chosenPrice).toBe(1333.33);
});

test('using the suggested price makes a draft follow its costs again', async () => {
  const { store, getDatabase } = await createTestStore({
    jobs: [buildJob({ chosenPrice: 1400, isPriceFixed: true })],
  });
  await editEstimate(store, 'job-1', { priceEntry: { source: 'suggested' } });

  await editEstimate(store, 'job-1', { costLines: HIGHER_COST_LINES });

  expect(getDatabase().jobs['job-1'].chosenPrice).toBe(2000);
});

test('using the suggested price on a sent job fixes the new price', async () => {
  const { store, getDatabase } = await createTestStore({
    jobs: [buildSentJob({ chosenPrice: 1400 })],
  });
  await editEstimate(store, 'job-1', { priceEntry: { source: 'suggested' } });

  await editEstimate(store, 'job-1', { costLines: HIGHER_COST_LINES });

  expect(getDatabase().jobs['job-1'].chosenPrice).toBe(1333.33);
});

test('an estimate change keeps the actuals', async () => {
  const actualLine = buildCostLine({ phase: 'actual' });
  const job = buildSentJob({
    status: 'accepted',
    costLines: [...buildWashroomCostLines(), actualLine],
  });
  const { store, getDatabase } = await createTestStore({ jobs: [job] });

  await editEstimate(store, 'job-1', { costLines: [] });

  expect(getDatabase().jobs['job-1'].costLines).toEqual([actualLine]);
});

test('a duplicate is a draft with a new reference and none of the history', async () => {
  const job = buildSentJob({
    status: 'accepted',
    deadline: '2027-02-01',
    notes: 'Key under the mat',
    costLines: [buildCostLine(), buildCostLine({ phase: 'actual' })],
    statusEvents: [{ id: 'event-1', from: 'sent', to: 'accepted', at: '2027-01-05T09:00:00.000Z' }],
    reminders: [{ id: 'reminder-1', fireAt: '2027-02-01T09:00:00.000Z', message: '', done: false }],
  });
  const { store, services, getDatabase } = await createTestStore({ jobs: [job] });
  const form = createDuplicateForm(job, buildClient(), { ...services, locale: UK_LOCALE });

  await saveNewJob(store, form);

  expect(getDatabase().jobs[form.jobId]).toMatchObject({
    quoteRef: 'Q-0002',
    status: 'draft',
    deadline: null,
    notes: '',
    costLines: [{ phase: 'estimate' }],
    statusEvents: [],
    quoteRevisions: [],
    reminders: [],
  });
});

test('a new job for a typed name reuses that client', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: buildJobs(1) });

  await saveNewJob(store);

  expect(getDatabase().jobs['new-job'].clientId).toBe('client-1');
});

test('retyping the client of a job corrects the spelling', async () => {
  const { store, getDatabase } = await createTestStore({
    jobs: [buildJob()],
    clients: [buildClient({ name: 'Mcdonald' })],
  });

  await editEstimate(store, 'job-1', { client: { id: null, name: 'McDonald', contact: '' } });

  expect(getDatabase().clients['client-1'].name).toBe('McDonald');
});

test('an unsaved estimate survives a restart', async () => {
  const { store, services } = await createTestStore();
  const form = buildEstimateForm({ marginText: 'not a number' });
  await store.dispatch(autosaveEstimate(form));

  const restarted = await launchStore(services);

  expect(selectUnsavedForm(restarted.store.getState(), 'new-job')).toEqual(form);
});

test('an unsaved estimate takes no quote number', async () => {
  const { store, getDatabase } = await createTestStore();

  await store.dispatch(autosaveEstimate(buildEstimateForm()));

  expect(getDatabase().nextQuoteNumber).toBe(1);
});

test.each([
  ['saving the job', (store) => editEstimate(store, 'job-1')],
  ['discarding', (store) => store.dispatch(discardUnsavedEstimate('job-1'))],
  ['deleting the job', (store) => store.dispatch(deleteJob('job-1'))],
])('%s removes the unsaved estimate', async (_, performAction) => {
  const { store } = await createTestStore({ jobs: [buildJob()] });
  await store.dispatch(autosaveEstimate(buildEstimateForm({ jobId: 'job-1' })));

  await performAction(store);

  expect(selectUnsavedEstimates(store.getState())).toEqual([]);
});
