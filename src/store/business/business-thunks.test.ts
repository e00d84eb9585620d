import { buildJob, buildJobs, buildSentJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import {
  buildEstimateForm,
  editBusiness,
  editEstimate,
  saveNewJob,
} from '../../../tests/support/estimate-builders';
import { UK_LOCALE } from '../../../tests/support/locales';
import { selectUnsavedForm } from '../estimate/estimate-selectors';
import { autosaveEstimate } from '../estimate/estimate-thunks';
import { deleteJob } from '../jobs/job-thunks';
import { changeJobStatus } from '../jobs/status-thunks';
import { selectIsOnboarded } from '../prefs/prefs-selectors';
import { selectCurrentQuote, selectQuoteHtml } from '../quote/quote-selectors';

import { selectBusinessValues } from './business-selectors';
import { saveBusiness } from './business-thunks';

const FIRST_LOGO = 'data:image/png;base64,AAAA';
const SECOND_LOGO = 'data:image/png;base64,BBBB';
const SWITCH_DRAFTS = { appliesCurrencyToDrafts: true };

function listLogos({ logos }) {
  return Object.values(logos).map(({ dataUri }) => dataUri);
}

/** `job-1` was sent with `FIRST_LOGO`, which `SECOND_LOGO` has since replaced. */
async function createReplacedLogoStore() {
  const testStore = await createTestStore({ jobs: buildJobs(2) });
  await editBusiness(testStore.store, { logoDataUri: FIRST_LOGO });
  await testStore.store.dispatch(changeJobStatus('job-1', 'sent'));
  await editBusiness(testStore.store, { logoDataUri: SECOND_LOGO });
  return testStore;
}

test('the first save completes setup', async () => {
  const { store } = await createTestStore({ business: null });

  await editBusiness(store, { name: 'Northside Plumbing' });

  expect(selectIsOnboarded(store.getState())).toBe(true);
});

test('never lowers the next quote number', async () => {
  const { store, getDatabase } = await createTestStore({ nextQuoteNumber: 15422 });

  await editBusiness(store, { nextQuoteNumber: 15421 });

  expect(getDatabase().nextQuoteNumber).toBe(15422);
});

test('saves a form that was opened before a job took the next quote number', async () => {
  const { store, getDatabase } = await createTestStore();
  const values = selectBusinessValues(store.getState(), UK_LOCALE);
  await saveNewJob(store);

  await store.dispatch(saveBusiness({ ...values, name: 'Southside Plumbing' }));

  expect(getDatabase()).toMatchObject({
    nextQuoteNumber: 2,
    business: { name: 'Southside Plumbing' },
  });
});

test('an edited job keeps its currency and tax label after the business has changed them', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });
  await editBusiness(store, { currency: 'EUR', taxLabel: 'MwSt.' });

  await editEstimate(store, 'job-1', { title: 'Edited' });

  expect(getDatabase().jobs['job-1']).toMatchObject({ currency: 'GBP', taxLabel: 'VAT' });
});

test('switches a draft to the new currency without converting it', async () => {
  const job = buildJob();
  const { store, getDatabase } = await createTestStore({ jobs: [job] });

  await editBusiness(store, { currency: 'EUR' }, SWITCH_DRAFTS);

  expect(getDatabase().jobs['job-1']).toEqual({
    ...job,
    currency: 'EUR',
    updatedAt: expect.any(String),
  });
});

test.each([
  ['suggested', {}, 1333],
  ['typed', { chosenPrice: 1400.5, isPriceFixed: true }, 1401],
])('rounds the %s price of a draft that is switched to yen', async (_, fields, expected) => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob(fields)] });

  await editBusiness(store, { currency: 'JPY' }, SWITCH_DRAFTS);

  expect(getDatabase().jobs['job-1'].chosenPrice).toBe(expected);
});

test.each([
  ['a sent job', [buildSentJob()]],
  ['a locked draft', buildJobs(4)],
])('does not switch the currency of %s', async (_, jobs) => {
  const { store, getDatabase } = await createTestStore({ jobs });

  await editBusiness(store, { currency: 'EUR' }, SWITCH_DRAFTS);

  expect(getDatabase().jobs['job-1'].currency).toBe('GBP');
});

test('switches the unsaved changes of a draft together with it', async () => {
  const { store } = await createTestStore({ jobs: [buildJob()] });
  await store.dispatch(autosaveEstimate(buildEstimateForm({ jobId: 'job-1' })));

  await editBusiness(store, { currency: 'EUR' }, SWITCH_DRAFTS);

  expect(selectUnsavedForm(store.getState(), 'job-1').currency).toBe('EUR');
});

test('stores a logo once, however often the profile is saved', async () => {
  const { store, getDatabase } = await createTestStore();
  await editBusiness(store, { logoDataUri: FIRST_LOGO });
  const { logos } = getDatabase();

  await editBusiness(store, { name: 'Southside Plumbing' });

  expect(getDatabase().logos).toEqual(logos);
});

test('a sent quote does not hold its own copy of the logo', async () => {
  const { services } = await createReplacedLogoStore();

  const copies = [...services.storage.values.values()].filter((value) =>
    value.includes(FIRST_LOGO),
  );

  expect(copies).toHaveLength(1);
});

test.each([
  ['replaced', SECOND_LOGO, [SECOND_LOGO]],
  ['removed', '', []],
])('deletes a %s logo that no sent quote uses', async (_, logoDataUri, expected) => {
  const { store, getDatabase } = await createTestStore();
  await editBusiness(store, { logoDataUri: FIRST_LOGO });

  await editBusiness(store, { logoDataUri });

  expect(listLogos(getDatabase())).toEqual(expected);
});

test('a sent quote still shows a logo that has been replaced', async () => {
  const { store, getDatabase } = await createReplacedLogoStore();

  const quote = selectCurrentQuote(store.getState(), getDatabase().jobs['job-1']);

  expect(selectQuoteHtml(store.getState(), quote, UK_LOCALE)).toContain(FIRST_LOGO);
});

test('deleting another job keeps the logo of a sent quote', async () => {
  const { store, getDatabase } = await createReplacedLogoStore();

  await store.dispatch(deleteJob('job-2'));

  expect(listLogos(getDatabase())).toEqual([FIRST_LOGO, SECOND_LOGO]);
});

test('deleting the last job that used a replaced logo deletes the logo', async () => {
  const { store, getDatabase } = await createReplacedLogoStore();

  await store.dispatch(deleteJob('job-1'));

  expect(listLogos(getDatabase())).toEqual([SECOND_LOGO]);
});
