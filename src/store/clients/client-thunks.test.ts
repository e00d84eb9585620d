import { buildClient, buildJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { selectMatchingJobs } from '../jobs/job-list-selectors';
import { deleteJob } from '../jobs/job-thunks';

import { deleteClient, updateClient } from './client-thunks';

const NEW_DETAILS = { name: 'Quay Cafe', contact: '' };

test('search finds a job by the new name of its client', async () => {
  const { store } = await createTestStore({ jobs: [buildJob()] });
  expect(selectMatchingJobs(store.getState(), 'cafe')).toHaveLength(0);

  await store.dispatch(updateClient('client-1', NEW_DETAILS));

  expect(selectMatchingJobs(store.getState(), 'cafe')).toHaveLength(1);
});

test('refuses to update a deleted client', async () => {
  const { store } = await createTestStore();

  await expect(store.dispatch(updateClient('client-1', NEW_DETAILS))).rejects.toMatchObject({
    code: 'clientNotFound',
  });
});

test('deletes a client who has no jobs', async () => {
  const { store, getDatabase } = await createTestStore({ clients: [buildClient()] });

  await store.dispatch(deleteClient('client-1'));

  expect(getDatabase().clients).toEqual({});
});

test('refuses to delete a client who has a job', async () => {
  const { store } = await createTestStore({ jobs: [buildJob()] });

  await expect(store.dispatch(deleteClient('client-1'))).rejects.toMatchObject({
    code: 'clientHasJobs',
  });
});

test('a client outlives their last job', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });

  await store.dispatch(deleteJob('job-1'));

  expect(getDatabase().clients).toHaveProperty('client-1');
});
