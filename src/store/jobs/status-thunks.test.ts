import { buildJob, buildSentJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { setStoreTime } from '../../../tests/support/store-time';

import { selectPipeline } from './job-list-selectors';
import { changeJobStatus, setJobDeclined } from './status-thunks';

const NOW = '2027-01-10T12:00:00.000Z';
const REFUSAL = { code: 'invalidStatusChange' };

test.each([
  ['draft', 'sent'],
  ['sent', 'accepted'],
  ['accepted', 'completed'],
  ['completed', 'accepted'],
  ['accepted', 'sent'],
  ['sent', 'draft'],
])('moves a job from %s to %s and records the event', async (from, to) => {
  const testStore = await createTestStore({ jobs: [buildJob({ status: from })] });
  setStoreTime(testStore, NOW);

  await testStore.store.dispatch(changeJobStatus('job-1', to));

  expect(testStore.getDatabase().jobs['job-1']).toMatchObject({
    status: to,
    statusEvents: [{ from, to, at: NOW }],
  });
});

test.each([
  ['draft', 'accepted'],
  ['draft', 'completed'],
  ['sent', 'completed'],
  ['completed', 'sent'],
  ['completed', 'draft'],
  ['accepted', 'draft'],
])('refuses to skip from %s to %s', async (from, to) => {
  const { store } = await createTestStore({ jobs: [buildJob({ status: from })] });

  await expect(store.dispatch(changeJobStatus('job-1', to))).rejects.toMatchObject(REFUSAL);
});

test('a status change that is requested twice at once acts once', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });
  const thunk = changeJobStatus('job-1', 'sent');

  await Promise.allSettled([store.dispatch(thunk), store.dispatch(thunk)]);

  expect(getDatabase().jobs['job-1'].statusEvents).toHaveLength(1);
});

test('refuses a status change on a deleted job', async () => {
  const { store } = await createTestStore();

  await expect(store.dispatch(changeJobStatus('job-1', 'sent'))).rejects.toMatchObject({
    code: 'jobNotFound',
  });
});

test('marking as sent records the time', async () => {
  const testStore = await createTestStore({ jobs: [buildJob()] });
  setStoreTime(testStore, NOW);

  await testStore.store.dispatch(changeJobStatus('job-1', 'sent'));

  expect(testStore.getDatabase().jobs['job-1'].sentAt).toBe(NOW);
});

test('moving back from accepted keeps the time of sending', async () => {
  const job = buildSentJob({ status: 'accepted' });
  const { store, getDatabase } = await createTestStore({ jobs: [job] });

  await store.dispatch(changeJobStatus('job-1', 'sent'));

  expect(getDatabase().jobs['job-1'].sentAt).toBe(job.sentAt);
});

test('moving back to draft clears the time of sending', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildSentJob()] });

  await store.dispatch(changeJobStatus('job-1', 'draft'));

  expect(getDatabase().jobs['job-1'].sentAt).toBeNull();
});

test('a declined job keeps its status and leaves the pipeline', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildSentJob()] });

  await store.dispatch(setJobDeclined('job-1', true));

  expect(getDatabase().jobs['job-1'].status).toBe('sent');
  expect(selectPipeline(store.getState()).value).toBe(0);
});

test('a reopened job returns to the pipeline', async () => {
  const { store } = await createTestStore({ jobs: [buildSentJob({ declinedAt: NOW })] });

  await store.dispatch(setJobDeclined('job-1', false));

  expect(selectPipeline(store.getState()).value).toBe(1333.33);
});

test.each(['draft', 'accepted', 'completed'])(
  'refuses to decline a job in status %s',
  async (status) => {
    const { store } = await createTestStore({ jobs: [buildJob({ status })] });

    await expect(store.dispatch(setJobDeclined('job-1', true))).rejects.toMatchObject(REFUSAL);
  },
);

test.each(['draft', 'accepted'])('a declined job cannot move to %s', async (status) => {
  const { store } = await createTestStore({ jobs: [buildSentJob({ declinedAt: NOW })] });

  await expect(store.dispatch(changeJobStatus('job-1', status))).rejects.toMatchObject(REFUSAL);
});
