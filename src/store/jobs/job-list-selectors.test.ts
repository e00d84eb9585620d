import { buildClient, buildJob, buildJobs } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { setStoreTime } from '../../../tests/support/store-time';

import { selectDueSoonCount, selectMatchingJobs, selectPipeline } from './job-list-selectors';

const NOW = '2027-01-10T10:30:00.000Z';

/** The state on 10 January 2027, with one job per entry of `jobFields`, oldest first. */
async function createState(jobFields) {
  const jobs = buildJobs(jobFields.length).map((job, index) => ({ ...job, ...jobFields[index] }));
  const testStore = await createTestStore({ jobs });
  setStoreTime(testStore, NOW);
  return testStore.store.getState();
}

function listJobIds(state) {
  return selectMatchingJobs(state, '').map(({ id }) => id);
}

async function findJobs(query) {
  const { store } = await createTestStore({
    jobs: [
      buildJob({ title: 'Küche', quoteRef: 'Q-0007', scope: 'Move the sink', notes: 'Gate code' }),
    ],
    clients: [buildClient({ name: 'Harbour Bakery', contact: 'Quay Parade' })],
  });
  return selectMatchingJobs(store.getState(), query);
}

test('the pipeline sums the prices of sent and accepted jobs without tax', async () => {
  const state = await createState([
    { status: 'sent', chosenPrice: 1000 },
    { status: 'accepted', chosenPrice: 500 },
    { status: 'draft', chosenPrice: 800 },
    { status: 'completed', chosenPrice: 300 },
  ]);

  expect(selectPipeline(state).value).toBe(1500);
});

test('the pipeline counts the open jobs in other currencies that it leaves out', async () => {
  const state = await createState([
    { status: 'sent', chosenPrice: 1000 },
    { status: 'sent', currency: 'EUR' },
    { status: 'draft', currency: 'EUR' },
  ]);

  expect(selectPipeline(state)).toEqual({ value: 1000, otherCurrencyJobCount: 1 });
});

test.each([
  ['yesterday', { deadline: '2027-01-09' }, 0],
  ['today', { deadline: '2027-01-10' }, 1],
  ['in 7 days', { deadline: '2027-01-17' }, 1],
  ['in 8 days', { deadline: '2027-01-18' }, 0],
  ['today on a completed job', { deadline: '2027-01-10', status: 'completed' }, 0],
  ['today on a declined job', { deadline: '2027-01-10', status: 'sent', declinedAt: NOW }, 0],
])('the due count for a deadline of %s', async (_, fields, expected) => {
  expect(selectDueSoonCount(await createState([fields]))).toBe(expected);
});

test('lists the newest job first', async () => {
  expect(listJobIds(await createState([{}, {}]))).toEqual(['job-2', 'job-1']);
});

test('orders jobs that were created at the same time by quote number', async () => {
  const state = await createState([
    { createdAt: NOW, quoteRef: 'Q-9999' },
    { createdAt: NOW, quoteRef: 'Q-10000' },
  ]);

  expect(listJobIds(state)).toEqual(['job-2', 'job-1']);
});

test('lists overdue and due jobs first, earliest deadline first', async () => {
  const state = await createState([
    { deadline: '2027-01-09' },
    { deadline: '2027-01-12' },
    { deadline: '2027-06-01' },
    {},
  ]);

  expect(listJobIds(state)).toEqual(['job-1', 'job-2', 'job-4', 'job-3']);
});

test.each([
  ['title, ignoring case and accents', 'KUCHE'],
  ['client', 'harb'],
  ['reference', 'q-0007'],
  ['scope', 'sink'],
  ['words from several fields in any order', 'sink bakery küche'],
])('search finds a job by %s', async (_, query) => {
  expect(await findJobs(query)).toHaveLength(1);
});

test.each([
  ['only some of the words', 'harbour garden'],
  ['the notes', 'gate'],
  ['the contact', 'quay'],
])('search does not match %s', async (_, query) => {
  expect(await findJobs(query)).toEqual([]);
});
