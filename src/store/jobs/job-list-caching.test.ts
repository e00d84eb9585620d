import * as searchText from '@/lib/search/search-text';

import { buildJobs } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { updateClient } from '../clients/client-thunks';

import { selectMatchingJobs } from './job-list-selectors';
import { updateJobDetails } from './job-thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function createSearchedStore() {
  const { store } = await createTestStore({ isPro: true, jobs: buildJobs(20) });
  selectMatchingJobs(store.getState(), 'job');
  return store;
}

test('saving a job prepares the search text of no other job', async () => {
  const store = await createSearchedStore();
  const normalizeSearchText = jest.spyOn(searchText, 'normalizeSearchText');

  await store.dispatch(updateJobDetails('job-7', { notes: 'Paid' }));
  selectMatchingJobs(store.getState(), 'job');

  expect(normalizeSearchText.mock.calls).toEqual([[expect.stringContaining('Q-0007')]]);
});

test('saving a job keeps the identity of the other jobs, so their rows do not render', async () => {
  const store = await createSearchedStore();
  const previousJobs = selectMatchingJobs(store.getState(), '');

  await store.dispatch(updateJobDetails('job-7', { notes: 'Paid' }));

  const jobs = selectMatchingJobs(store.getState(), '');
  expect(jobs.filter((job) => !previousJobs.includes(job)).map(({ id }) => id)).toEqual(['job-7']);
});

test('a search finds the jobs of a renamed client by the new name', async () => {
  const store = await createSearchedStore();
  await store.dispatch(updateClient('client-1', { name: 'Zinc Café', contact: '' }));
  expect(selectMatchingJobs(store.getState(), 'zinc')).toHaveLength(20);
});
