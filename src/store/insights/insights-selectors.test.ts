import * as actuals from '@/lib/pricing/actuals';

import { buildJobs } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { updateJobDetails } from '../jobs/job-thunks';

import { selectInsights } from './insights-selectors';
import { prepareInsights } from './insights-thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function createStoreWithCompletedJobs() {
  return createTestStore({ isPro: true, jobs: buildJobs(20, { status: 'completed' }) });
}

test('saving a job recalculates the costs of no other job', async () => {
  const { store } = await createStoreWithCompletedJobs();
  selectInsights(store.getState(), 'allTime');
  const calculateActuals = jest.spyOn(actuals, 'calculateActuals');

  await store.dispatch(updateJobDetails('job-7', { notes: 'Paid' }));
  selectInsights(store.getState(), 'allTime');

  expect(calculateActuals.mock.calls.map(([job]) => job.id)).toEqual(['job-7']);
});

test('selecting prepared insights calculates the costs of no job', async () => {
  const { store } = await createStoreWithCompletedJobs();
  await store.dispatch(prepareInsights(() => {}));
  const calculateActuals = jest.spyOn(actuals, 'calculateActuals');

  selectInsights(store.getState(), 'allTime');

  expect(calculateActuals).not.toHaveBeenCalled();
});
