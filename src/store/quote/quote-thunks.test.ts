import { hasPendingRevision } from '@/lib/quote/quote-revisions';

import { buildCostLine, buildJob, buildJobs, buildSentJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { editBusiness, editEstimate, saveNewJob } from '../../../tests/support/estimate-builders';
import { UK_LOCALE, US_LOCALE } from '../../../tests/support/locales';
import { setStoreTime } from '../../../tests/support/store-time';
import { updateClient } from '../clients/client-thunks';
import { updateJobDetails } from '../jobs/job-thunks';
import { changeJobStatus } from '../jobs/status-thunks';

import { selectCurrentQuote } from './quote-selectors';
import { printQuote, setQuoteLayout, shareQuote } from './quote-thunks';

const NEW_PRICE = { priceEntry: { source: 'price', text: '1500' } };

/** A store whose today is 10 January 2027 in every time zone from UTC−10 to UTC+13. */
async function createQuoteStore(job, options) {
  const testStore = await createTestStore({ jobs: [job], ...options });
  setStoreTime(testStore, '2027-01-10T10:30:00.000Z');
  const getJob = () => testStore.getDatabase().jobs['job-1'];
  const getQuote = () => selectCurrentQuote(testStore.store.getState(), getJob());
  const shareCurrentQuote = () => testStore.store.dispatch(shareQuote('job-1', getQuote()));
  return { ...testStore, getJob, getQuote, shareCurrentQuote };
}

test('a draft is dated today', async () => {
  const { getQuote } = await createQuoteStore(buildJob());

  expect(getQuote()).toMatchObject({
    revision: 1,
    issuedOn: '2027-01-10',
    validUntil: '2027-02-09',
  });
});

test('a draft follows an edit of the business', async () => {
  const { store, getQuote } = await createQuoteStore(buildJob());

  await editBusiness(store, { name: 'Southside Plumbing' });

  expect(getQuote().businessName).toBe('Southside Plumbing');
});

test('marking as sent stores the quote that the preview showed', async () => {
  const { store, getJob, getQuote } = await createQuoteStore(buildJob());
  const quote = getQuote();

  await store.dispatch(changeJobStatus('job-1', 'sent'));

  expect(getJob().quoteRevisions).toMatchObject([{ quote }]);
});

test('a sent quote keeps its dates on a later day', async () => {
  const { getQuote } = await createQuoteStore(buildSentJob());

  expect(getQuote()).toMatchObject({ issuedOn: '2027-01-04', validUntil: '2027-02-03' });
});

test.each([
  [
    'an edit of the business',
    (store) => editBusiness(store, { name: 'Other', currency: 'EUR', quoteValidityDays: 5 }),
  ],
  [
    'an edit of the client',
    (store) => store.dispatch(updateClient('client-1', { name: 'Other', contact: '' })),
  ],
  ['new notes', (store) => store.dispatch(updateJobDetails('job-1', { notes: 'Call first' }))],
  ['a new deadline', (store) => editEstimate(store, 'job-1', { deadline: '2027-03-01' })],
  ['a save without edits', (store) => editEstimate(store, 'job-1')],
  [
    'retyping the same client',
    (store) =>
      editEstimate(store, 'job-1', { client: { id: null, name: 'Harbour Bakery', contact: '' } }),
  ],
  ['acceptance', (store) => store.dispatch(changeJobStatus('job-1', 'accepted'))],
])('a sent quote stays as sent after %s', async (_, performAction) => {
  const job = buildSentJob();
  const { store, getQuote } = await createQuoteStore(job);

  await performAction(store);

  expect(getQuote()).toEqual(job.quoteRevisions[0].quote);
});

test.each([
  ['title', { title: 'Edited' }],
  ['scope', { scope: 'Edited' }],
  ['terms', { terms: 'Edited' }],
  ['price', NEW_PRICE],
  ['tax rate', { taxRateText: '5' }],
  ['deposit', { depositText: '30' }],
  ['costs', { costLines: [buildCostLine()] }],
  ['client', { client: { id: null, name: 'Quay Cafe', contact: '' } }],
  ['contact', { client: { id: 'client-1', name: 'Harbour Bakery', contact: 'Moved' } }],
])('changing the %s of a sent job prompts a re-share', async (_, changes) => {
  const { store, getJob } = await createQuoteStore(buildSentJob());

  await editEstimate(store, 'job-1', changes);

  expect(hasPendingRevision(getJob())).toBe(true);
});

test.each(['accepted', 'completed'])(
  'changing a job in status %s prompts a re-share',
  async (status) => {
    const { store, getJob } = await createQuoteStore(buildSentJob({ status }));

    await editEstimate(store, 'job-1', NEW_PRICE);

    expect(hasPendingRevision(getJob())).toBe(true);
  },
);

test('the re-share prompt survives a later save without edits', async () => {
  const { store, getJob } = await createQuoteStore(buildSentJob({ hasUnsharedChanges: true }));

  await editEstimate(store, 'job-1');

  expect(hasPendingRevision(getJob())).toBe(true);
});

test.each([
  ['sharing', shareQuote],
  ['printing', printQuote],
])('%s after a change adds revision 2 with its own dates', async (_, deliverQuote) => {
  const { store, getJob, getQuote } = await createQuoteStore(buildSentJob());
  await editEstimate(store, 'job-1', NEW_PRICE);

  await store.dispatch(deliverQuote('job-1', getQuote()));

  expect(getJob().quoteRevisions.map(({ quote }) => quote)).toMatchObject([
    { revision: 1, issuedOn: '2027-01-04', validUntil: '2027-02-03', total: 1600 },
    { revision: 2, issuedOn: '2027-01-10', validUntil: '2027-02-09', total: 1800 },
  ]);
});

test('sharing the new revision ends the re-share prompt', async () => {
  const { getJob, shareCurrentQuote } = await createQuoteStore(
    buildSentJob({ hasUnsharedChanges: true }),
  );

  await shareCurrentQuote();

  expect(hasPendingRevision(getJob())).toBe(false);
});

test('sharing an earlier revision keeps the re-share prompt', async () => {
  const job = buildSentJob({ hasUnsharedChanges: true });
  const { store, getJob } = await createQuoteStore(job);

  await store.dispatch(shareQuote('job-1', job.quoteRevisions[0].quote));

  expect(getJob()).toEqual(job);
});

test('sharing a quote that a later change has outdated keeps the re-share prompt', async () => {
  const { store, getJob, getQuote } = await createQuoteStore(
    buildSentJob({ hasUnsharedChanges: true }),
  );
  const outdatedQuote = getQuote();
  await store.dispatch(setQuoteLayout('job-1', 'onePrice'));

  await store.dispatch(shareQuote('job-1', outdatedQuote));

  expect(hasPendingRevision(getJob())).toBe(true);
});

test('sharing a draft changes nothing but its shared copy', async () => {
  const job = buildJob();
  const { getJob, shareCurrentQuote } = await createQuoteStore(job);

  await shareCurrentQuote();

  expect({ ...getJob(), sharedDraftQuote: null }).toEqual(job);
});

test('sharing an unchanged sent quote leaves the job as it is', async () => {
  const job = buildSentJob();
  const { getJob, shareCurrentQuote } = await createQuoteStore(job);

  await shareCurrentQuote();

  expect(getJob()).toEqual(job);
});

test('a failed PDF records no revision', async () => {
  const job = buildSentJob({ hasUnsharedChanges: true });
  const { services, getJob, shareCurrentQuote } = await createQuoteStore(job);
  services.printer.failsRendering = true;

  await expect(shareCurrentQuote()).rejects.toThrow();

  expect(getJob()).toEqual(job);
});

test('a revision that cannot be stored is not shared', async () => {
  const { services, shareCurrentQuote } = await createQuoteStore(
    buildSentJob({ hasUnsharedChanges: true }),
  );
  services.storage.failsWrites = true;

  await expect(shareCurrentQuote()).rejects.toMatchObject({ code: 'storageWriteFailed' });

  expect(services.files.sharedFiles).toEqual([]);
});

test('a locked job records the revision that it shares', async () => {
  const job = buildSentJob({ hasUnsharedChanges: true });
  const { getJob, shareCurrentQuote } = await createQuoteStore(job, {
    jobs: [job, ...buildJobs(4).slice(1)],
  });

  await shareCurrentQuote();

  expect(getJob().quoteRevisions).toHaveLength(2);
});

test('sending again on the same day without a change keeps revision 1', async () => {
  const { store, getJob } = await createQuoteStore(buildJob());

  for (const status of ['sent', 'draft', 'sent'])
    await store.dispatch(changeJobStatus('job-1', status));

  expect(getJob().quoteRevisions).toMatchObject([{ quote: { revision: 1 } }]);
});

test('sending again on a later day renews the quote as revision 2', async () => {
  const { store, getQuote } = await createQuoteStore(buildSentJob());

  for (const status of ['draft', 'sent']) await store.dispatch(changeJobStatus('job-1', status));

  expect(getQuote()).toMatchObject({ revision: 2, validUntil: '2027-02-09' });
});

test('another layout for a sent quote is a new revision', async () => {
  const { store, getQuote } = await createQuoteStore(buildSentJob());

  await store.dispatch(setQuoteLayout('job-1', 'onePrice'));

  expect(getQuote()).toMatchObject({ revision: 2, lines: [{ amount: 1333.33 }] });
});

test('returning to the sent layout restores the sent quote', async () => {
  const job = buildSentJob();
  const { store, getQuote } = await createQuoteStore(job);

  for (const layout of ['onePrice', 'byCategory'])
    await store.dispatch(setQuoteLayout('job-1', layout));

  expect(getQuote()).toEqual(job.quoteRevisions[0].quote);
});

test('the first job is laid out by category', async () => {
  const { store, getDatabase } = await createTestStore();

  await saveNewJob(store);

  expect(getDatabase().jobs['new-job'].quoteLayout).toBe('byCategory');
});

test('the chosen layout is the default of the next job', async () => {
  const { store, getDatabase } = await createQuoteStore(buildJob());
  await store.dispatch(setQuoteLayout('job-1', 'eachItem'));

  await saveNewJob(store);

  expect(getDatabase().jobs['new-job'].quoteLayout).toBe('eachItem');
});

test.each([
  ['a4', UK_LOCALE],
  ['letter', US_LOCALE],
])('shares a PDF on %s paper, named for the reference and client', async (paperSize, locale) => {
  const { services, shareCurrentQuote } = await createQuoteStore(buildJob(), { locale });

  await shareCurrentQuote();

  expect(services.printer.createdPdfs).toMatchObject([
    { paperSize, fileName: 'Q-0001 Harbour Bakery.pdf' },
  ]);
});
