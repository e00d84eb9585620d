import { COST_KINDS, filterByPhase } from '@/lib/jobs/cost-line';

import { buildCostLine, buildSentJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';

import { copyEstimateToActuals, removeActualLine, saveActualLine } from './actuals-thunks';
import { changeJobStatus } from './status-thunks';

const ACTUAL_LINE = buildCostLine({ phase: 'actual', unitCost: 350 });

async function createJobStore(status = 'accepted') {
  const job = buildSentJob({ status });
  const { store, getDatabase } = await createTestStore({ jobs: [job] });
  const getJob = () => getDatabase().jobs['job-1'];
  return { store, job, getJob, getActualLines: () => filterByPhase(getJob().costLines, 'actual') };
}

test.each(['accepted', 'completed'])(
  'a job in status %s takes actuals on the free plan',
  async (status) => {
    const { store, getActualLines } = await createJobStore(status);

    await store.dispatch(saveActualLine('job-1', ACTUAL_LINE));

    expect(getActualLines()).toEqual([ACTUAL_LINE]);
  },
);

test.each(['draft', 'sent'])('a job in status %s refuses actuals', async (status) => {
  const { store } = await createJobStore(status);

  await expect(store.dispatch(saveActualLine('job-1', ACTUAL_LINE))).rejects.toMatchObject({
    code: 'actualsUnavailable',
  });
});

test('an actual line changes neither the estimate, the price nor the quote', async () => {
  const { store, job, getJob } = await createJobStore();

  await store.dispatch(saveActualLine('job-1', ACTUAL_LINE));

  expect(getJob()).toEqual({
    ...job,
    costLines: [...job.costLines, ACTUAL_LINE],
    updatedAt: expect.any(String),
  });
});

test('saving an actual line again replaces it', async () => {
  const { store, getActualLines } = await createJobStore();
  await store.dispatch(saveActualLine('job-1', ACTUAL_LINE));

  await store.dispatch(saveActualLine('job-1', { ...ACTUAL_LINE, unitCost: 360 }));

  expect(getActualLines()).toMatchObject([{ unitCost: 360 }]);
});

test('removes an actual line', async () => {
  const { store, getActualLines } = await createJobStore();
  await store.dispatch(saveActualLine('job-1', ACTUAL_LINE));

  await store.dispatch(removeActualLine('job-1', ACTUAL_LINE.id));

  expect(getActualLines()).toEqual([]);
});

test.each(COST_KINDS)('copies the %s estimate to the actuals', async (kind) => {
  const { store, job, getActualLines } = await createJobStore();
  const estimateLine = job.costLines.find((line) => line.kind === kind);

  await store.dispatch(copyEstimateToActuals('job-1', kind));

  expect(getActualLines()).toEqual([
    { ...estimateLine, phase: 'actual', id: expect.not.stringMatching(estimateLine.id) },
  ]);
});

test('copying an estimate twice at once records it once', async () => {
  const { store, getActualLines } = await createJobStore();
  const thunk = copyEstimateToActuals('job-1', 'labour');

  await Promise.all([store.dispatch(thunk), store.dispatch(thunk)]);

  expect(getActualLines()).toHaveLength(1);
});

test('moving a job back to sent keeps its actuals', async () => {
  const { store, getActualLines } = await createJobStore();
  await store.dispatch(saveActualLine('job-1', ACTUAL_LINE));

  await store.dispatch(changeJobStatus('job-1', 'sent'));

  expect(getActualLines()).toEqual([ACTUAL_LINE]);
});
